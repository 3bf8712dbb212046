import { useRef, useState } from 'react';
import type { ViewProps } from 'react-native';

interface DragCallbacks {
  onStart(): void;
  /** Points from where the drag began. */
  onMove(across: number, down: number): void;
}

/** Gives the props that make a view follow one finger. */
export function useDrag({ onStart, onMove }: DragCallbacks): {
  dragging: boolean;
  handlers: ViewProps;
} {
  const origin = useRef({ pageX: 0, pageY: 0 });
  const [dragging, setDragging] = useState(false);
  return {
    dragging,
    handlers: {
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      onResponderGrant: ({ nativeEvent: { pageX, pageY } }) => {
        origin.current = { pageX, pageY };
        setDragging(true);
        onStart();
      },
      onResponderMove: ({ nativeEvent: { pageX, pageY } }) =>
        onMove(pageX - origin.current.pageX, pageY - origin.current.pageY),
      onResponderRelease: () => setDragging(false),
      onResponderTerminate: () => setDragging(false),
    },
  };
}
