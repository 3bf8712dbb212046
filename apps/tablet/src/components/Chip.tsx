import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { maxFontScale, radius, space, useTheme, type Signal } from '../theme';
import { Text } from './Text';

interface ChipProps extends ViewProps {
  label: string;
  /** Neutral when left out. */
  tone?: Signal;
  /** Marks something that is live. */
  dot?: boolean;
}

/** A small tinted pill that states a status. It is not a control. */
export function Chip({ label, tone, dot, style, ...props }: ChipProps): ReactNode {
  const { colors, tints } = useTheme();
  return (
    <View
      {...props}
      style={[styles.chip, { backgroundColor: tone ? tints[tone] : colors.code }, style]}
    >
      {dot && <View style={[styles.dot, { backgroundColor: colors[tone ?? 'detail'] }]} />}
      <Text
        variant="badge"
        tone={tone ?? 'supporting'}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale.bar}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.round,
  },
  dot: { width: 6, height: 6, borderRadius: radius.round },
});
