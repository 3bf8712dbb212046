export { useBackButton } from './use-back-button';
export { useKeyboardHeight } from './use-keyboard-height';
export { useNow } from './use-now';
export { useOnline } from './use-online';
export { useWindowLayout } from './use-window-layout';
