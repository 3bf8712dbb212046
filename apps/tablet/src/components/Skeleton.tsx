import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radius, space, themedStyles } from '../theme';

interface SkeletonProps {
  rows?: number;
  rowHeight?: number;
}

/** Pulsing rows where a list will be. Reanimated holds them still under reduced motion. */
export function Skeleton({ rows = 4, rowHeight = 36 }: SkeletonProps): ReactNode {
  const styles = useStyles();
  const opacity = useSharedValue(0.4);
  useEffect(() => opacity.set(withRepeat(withTiming(0.9, { duration: 700 }), -1, true)), [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.rows, pulse]}>
      {Array.from({ length: rows }, (_, index) => (
        <View key={index} style={[styles.row, { height: rowHeight }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  rows: { gap: space.sm, padding: space.gutter },
  row: { borderRadius: radius.control, backgroundColor: colors.code },
}));
