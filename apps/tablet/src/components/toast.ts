import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { describeError } from '../services';

export type ToastTone = 'success' | 'info' | 'warning' | 'error';

/** Bad news stays long enough to read twice. */
const VISIBLE_MS: Record<ToastTone, number> = {
  success: 2500,
  info: 2500,
  warning: 6000,
  error: 6000,
};

export function toast(message: string, tone: ToastTone = 'success'): void {
  Toast.show({ type: tone, text1: message, visibilityTime: VISIBLE_MS[tone] });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shows a failure. `what` says what did not happen, such as "Could not rename". */
export function reportError(error: unknown, what?: string): void {
  toast(what ? `${what}. ${describeError(error)}` : describeError(error), 'error');
}

/** Runs something the user asked for, and shows a failure instead of dropping it. */
export function reportingErrors(action: () => unknown): void {
  (async () => action())().catch((error: unknown) => reportError(error));
}
