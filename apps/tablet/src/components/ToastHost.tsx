import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useKeyboardHeight } from '../hooks';
import { radius, themedStyles } from '../theme';
import { Notice } from './Notice';
import type { ToastTone } from './toast';

/** Points above the window's lower edge or the keyboard: clear of the tab bar and the key row. */
const CLEARANCE = 76;

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

function ToastCard({ message, tone }: { message: string; tone: ToastTone }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Notice strip message={message} tone={tone} />
    </View>
  );
}

const cardFor =
  (tone: ToastTone) =>
  ({ text1 = '', isVisible }: ToastConfigParams<unknown>): ReactNode =>
    isVisible && <ToastCard message={text1} tone={tone} />;

const config: ToastConfig = {
  success: cardFor('success'),
  info: cardFor('info'),
  warning: cardFor('warning'),
  error: cardFor('error'),
};

/** Draws toasts above everything else. Touches pass through them. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const reducedMotion = useReducedMotion();
  return (
    <View style={styles.layer}>
      <Toast
        config={config}
        animationConfig={reducedMotion ? NO_ANIMATION : undefined}
        position="bottom"
        swipeable={false}
        avoidKeyboard={false}
        bottomOffset={Math.max(bottom, keyboardHeight) + CLEARANCE}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  layer: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  card: {
    width: '90%',
    maxWidth: 440,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.toolbar,
    pointerEvents: 'none',
  },
}));
