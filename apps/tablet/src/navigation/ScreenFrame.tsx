import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorBoundary } from '../components';
import { useKeyboardHeight } from '../hooks';
import { themedStyles } from '../theme';

interface ScreenFrameProps {
  /** Points of a bar below the frame. The bar takes the bottom inset itself. */
  barHeight?: number;
  children: ReactNode;
}

/**
 * Keeps a screen clear of the system's bars and the keyboard. The app draws from edge to edge,
 * which turns off Android's own resizing for the keyboard.
 */
export function ScreenFrame({ barHeight, children }: ScreenFrameProps): ReactNode {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const taken = barHeight === undefined ? 0 : barHeight + bottom;
  const paddingBottom = Math.max(0, Math.max(keyboardHeight, bottom) - taken);
  return (
    <View
      style={[
        styles.frame,
        { paddingTop: top, paddingRight: right, paddingBottom, paddingLeft: left },
      ]}
    >
      <View style={styles.frame}>
        <ErrorBoundary name="This screen">{children}</ErrorBoundary>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.page },
}));
