import { useKeyboardState } from 'react-native-keyboard-controller';

/**
 * Points of the window that the keyboard covers. The app's frame and its sheets already keep
 * clear of it, so a screen needs no padding of its own.
 */
export function useKeyboardHeight(): number {
  return useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
}
