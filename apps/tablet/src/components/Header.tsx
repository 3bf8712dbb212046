import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { size, space, themedStyles } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  /** Monospaced, after the title. */
  subtitle?: string;
  /** Shows a Back button. */
  onBack?(): void;
  /** Actions, at the end. */
  children?: ReactNode;
}

/** The bar at the top of a pushed screen or a pane. */
export function Header({ title, subtitle, onBack, children }: HeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {onBack && <IconButton label="Back" icon={ChevronLeft} iconSize={22} onPress={onBack} />}
      <View style={[styles.words, !onBack && styles.indented]}>
        <Text role="heading" variant="heading" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="mono" tone="detail" numberOfLines={1} style={styles.subtitle}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.target + 1,
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  words: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  indented: { paddingLeft: space.md },
  title: { flexShrink: 1 },
  subtitle: { flex: 1 },
}));
