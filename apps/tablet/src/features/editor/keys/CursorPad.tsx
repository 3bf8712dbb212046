import Move from 'lucide-react-native/icons/move';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { radius, size, space, themedStyles, useTheme } from '../../../theme';
import { haptic } from '../../settings';
import { useDrag } from '../use-drag';

export type Direction = 'left' | 'right' | 'up' | 'down';

/** Points of drag for one character. A line takes more, so that a sideways drag keeps to its line. */
const POINTS_PER_COLUMN = 10;
const POINTS_PER_LINE = 28;

/** Moves the cursor as a finger that starts on it travels, anywhere in the window. */
export function CursorPad({ onStep }: { onStep(direction: Direction): void }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const moved = useRef({ columns: 0, lines: 0 });
  const step = (count: number, back: Direction, forward: Direction): void => {
    for (let left = Math.abs(count); left > 0; left--) onStep(count < 0 ? back : forward);
    if (count !== 0) haptic('selection');
  };
  const { dragging, handlers } = useDrag({
    onStart: () => {
      moved.current = { columns: 0, lines: 0 };
    },
    onMove: (across, down) => {
      const columns = Math.trunc(across / POINTS_PER_COLUMN);
      const lines = Math.trunc(down / POINTS_PER_LINE);
      step(lines - moved.current.lines, 'up', 'down');
      step(columns - moved.current.columns, 'left', 'right');
      moved.current = { columns, lines };
    },
  });
  return (
    <View
      accessible
      role="img"
      aria-label="Drag to move the cursor"
      style={styles.target}
      {...handlers}
    >
      <View style={[styles.pad, dragging && styles.dragging]}>
        <Move color={colors.accent} size={18} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, tints }) => ({
  target: { justifyContent: 'center', minHeight: size.target, paddingHorizontal: space.xs },
  pad: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 64,
    height: 38,
    borderRadius: radius.round,
    backgroundColor: tints.accent,
  },
  dragging: { backgroundColor: colors.pressed },
}));
