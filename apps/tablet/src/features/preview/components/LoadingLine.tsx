import { useEffect, type ReactNode } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { themedStyles } from '../../../theme';

/** A page's files are found as it loads, so the line only slows as it nears the end. */
const FURTHEST = 0.9;
const TRAVEL = { duration: 2500, easing: Easing.out(Easing.exp) };

/** Runs along the bottom edge of its parent for as long as it is mounted. */
export function LoadingLine(): ReactNode {
  const styles = useStyles();
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(FURTHEST, TRAVEL)), [progress]);
  const stretch = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  return (
    <Animated.View
      role="progressbar"
      aria-label="Loading the page"
      style={[styles.line, stretch]}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -1,
    height: 2,
    transformOrigin: 'left',
    backgroundColor: colors.accentFill,
  },
}));
