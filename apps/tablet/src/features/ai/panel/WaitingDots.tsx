import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { radius, space, themedStyles } from '../../../theme';

const DELAYS_MS = [0, 160, 320];

const PULSE = {
  animationName: { from: { opacity: 0.3 }, to: { opacity: 1 } },
  animationDuration: 500,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export function WaitingDots(): ReactNode {
  const styles = useStyles();
  const still = useReducedMotion();
  return (
    <View accessible role="progressbar" aria-label="Thinking" style={styles.dots}>
      {DELAYS_MS.map((delay) => (
        <Animated.View
          key={delay}
          style={[styles.dot, !still && { ...PULSE, animationDelay: delay }]}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  dots: { flexDirection: 'row', gap: 5, paddingVertical: space.xs },
  dot: { width: 7, height: 7, borderRadius: radius.round, backgroundColor: colors.accent },
}));
