import { useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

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
  const move = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void =>
    onMove(pageX - origin.current.pageX, pageY - origin.current.pageY);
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
      onResponderMove: move,
      onResponderRelease: (event) => {
        move(event);
        setDragging(false);
      },
      onResponderTerminate: () => setDragging(false),
    },
  };
}
