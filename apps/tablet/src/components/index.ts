export { Bar } from './Bar';
export { Button, type ButtonProps } from './Button';
export { Card } from './Card';
export { Checkbox } from './Checkbox';
export { Chip } from './Chip';
export { ChoiceChips } from './ChoiceChips';
export { ControlRow } from './ControlRow';
export { DOUBLE_TAP_MS } from './double-tap';
export { EmptyState } from './EmptyState';
export { ErrorBoundary } from './ErrorBoundary';
export { ErrorState } from './ErrorState';
export { FollowingList } from './FollowingList';
export { Group } from './Group';
export { Header } from './Header';
export { Hideable } from './Hideable';
export { IconButton } from './IconButton';
export { Loaded } from './Loaded';
export { Logo } from './Logo';
export { Code } from './markdown/Code';
export { CodeBlock } from './markdown/CodeBlock';
export { Markdown } from './markdown/Markdown';
export { Notice } from './Notice';
export { askName } from './overlays/ask-name';
export { confirm } from './overlays/confirm';
export { showMenu, type MenuItem } from './overlays/menu';
export {
  hasOpenOverlay,
  showDialog,
  showSheet,
  useOverlayOpen,
  useOverlays,
} from './overlays/overlay-store';
export { OverlayHost } from './overlays/OverlayHost';
export { SheetBody } from './overlays/SheetBody';
export { ProgressBar } from './ProgressBar';
export { Row } from './Row';
export { column, Screen } from './Screen';
export { Skeleton } from './Skeleton';
export { SwipeRow } from './SwipeRow';
export { Text, textVariants } from './Text';
export { codeInputProps, TextField } from './TextField';
export { reportError, reportingErrors, toast } from './toast';
export { ToastHost } from './ToastHost';
export { Toggle } from './Toggle';
export { Touchable } from './Touchable';
