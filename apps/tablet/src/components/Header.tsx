import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { size, space, themedStyles } from '../theme';
import { Bar } from './Bar';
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
    <Bar style={styles.header}>
      {onBack && <IconButton label="Back" icon={ChevronLeft} iconSize={22} onPress={onBack} />}
      <View style={[styles.titles, !onBack && styles.leftInset, !children && styles.rightInset]}>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.title}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text
            variant="mono"
            tone="detail"
            numberOfLines={1}
            ellipsizeMode="middle"
            style={styles.subtitle}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </Bar>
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
  titles: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  leftInset: { paddingLeft: space.md },
  rightInset: { paddingRight: space.md },
  title: { flexShrink: 1 },
  subtitle: { flex: 1 },
}));
