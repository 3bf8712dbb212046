export { CountedButton } from './components/CountedButton';
export { QuotaBadge } from './components/QuotaBadge';
export { UnlockSettings } from './components/UnlockSettings';
export { runCounted } from './gate';
export { startUnlock } from './purchase';
export type { Counter } from './quota';
export { useRemaining } from './usage-store';
