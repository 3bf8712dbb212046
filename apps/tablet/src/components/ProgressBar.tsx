import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from '../theme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  value: number;
  height?: number;
}

export function ProgressBar({ label, value, height = 4 }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { height, width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { overflow: 'hidden', borderRadius: radius.round, backgroundColor: colors.code },
  fill: { backgroundColor: colors.accentFill },
}));
