import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { useWindowLayout } from '../hooks';
import { radius, size, space, themedStyles, useTheme, type Signal } from '../theme';
import { Text } from './Text';
import { reportingErrors } from './toast';

interface CardProps {
  title: string;
  /** The accessible name, where the title alone is not enough. */
  label?: string;
  /** A monospaced second line. */
  detail: string;
  /** Small text at the end, such as a time. */
  aside?: string;
  icon: LucideIcon;
  tone?: Signal;
  /** A `Chip`, shown after the title, or on the last line in a compact window. */
  badge?: ReactNode;
  /** Draws a green edge, for something that is running or open. */
  live?: boolean;
  onPress(): unknown;
  onLongPress?(): unknown;
}

/** A list's card. It uses gesture-handler's `Pressable`, so that a swipe does not also press. */
export function Card({
  title,
  label,
  detail,
  aside,
  icon: Icon,
  tone = 'accent',
  badge,
  live,
  onPress,
  onLongPress,
}: CardProps): ReactNode {
  const styles = useStyles();
  const { colors, tints } = useTheme();
  const { compact } = useWindowLayout();
  const asideText = !!aside && (
    <Text variant="detail" tone="detail">
      {aside}
    </Text>
  );
  return (
    <Pressable
      role="button"
      // gesture-handler's native button ignores `aria-label`.
      accessibilityLabel={label ?? title}
      accessibilityHint={[detail, aside].filter(Boolean).join(', ')}
      style={({ pressed }) => [styles.card, pressed && styles.pressed]}
      onPress={() => reportingErrors(onPress)}
      onLongPress={onLongPress && (() => reportingErrors(onLongPress))}
    >
      {live && <View style={styles.edge} />}
      <View style={[styles.tile, { backgroundColor: tints[tone] }]}>
        <Icon color={colors[tone]} size={20} />
      </View>
      <View style={styles.content}>
        <View style={styles.line}>
          <Text variant="heading" numberOfLines={compact ? 2 : 1} style={styles.title}>
            {title}
          </Text>
          {!compact && badge}
        </View>
        <Text variant="mono" tone="detail" numberOfLines={2}>
          {detail}
        </Text>
        {compact && (
          <View style={[styles.line, styles.footer]}>
            {badge}
            {asideText}
          </View>
        )}
      </View>
      {!compact && asideText}
    </Pressable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 88,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  pressed: { backgroundColor: colors.pressed },
  edge: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 3,
    backgroundColor: colors.success,
  },
  tile: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  content: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flexShrink: 1 },
  footer: { flexWrap: 'wrap' },
}));
