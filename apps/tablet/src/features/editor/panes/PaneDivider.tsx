import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, themedStyles } from '../../../theme';
import { MIN_COLUMN_WIDTH, paneWidthWithin } from '../layout';
import { useDrag } from '../use-drag';
import { resizePane } from './panes-store';

/** Points for one step of a screen reader's adjust gesture. */
const STEP = 60;

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface PaneDividerProps {
  paneId: string;
  width: number;
  /** What the code and the pane share. */
  room: number;
}

/** A short grip on the pane's edge. A full-height one would take taps from both sides. */
export function PaneDivider({ paneId, width, room }: PaneDividerProps): ReactNode {
  const styles = useStyles();
  const widthAtStart = useRef(width);
  const resize = (wanted: number): void => resizePane(paneId, paneWidthWithin(room, wanted));
  const { dragging, handlers } = useDrag({
    onStart: () => {
      widthAtStart.current = width;
    },
    onMove: (across) => resize(widthAtStart.current - across),
  });
  return (
    <>
      {/* A web view under the pointer would take the rest of the drag. */}
      {dragging && <View style={StyleSheet.absoluteFill} />}
      <View
        accessible
        role="slider"
        aria-label="Pane width"
        aria-valuemin={MIN_COLUMN_WIDTH}
        aria-valuemax={Math.round(room - MIN_COLUMN_WIDTH)}
        aria-valuenow={width}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          resize(width + (nativeEvent.actionName === 'increment' ? STEP : -STEP))
        }
        style={[styles.target, { right: width - size.target / 2 }]}
        {...handlers}
      >
        <View style={[styles.grip, dragging && styles.held]} />
      </View>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: {
    position: 'absolute',
    top: '42%',
    alignItems: 'center',
    justifyContent: 'center',
    width: size.target,
    height: 64,
    userSelect: 'none',
  },
  grip: { width: 5, height: 44, borderRadius: radius.round, backgroundColor: colors.detail },
  held: { backgroundColor: colors.accent },
}));
