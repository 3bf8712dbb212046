export { CountedButton } from './components/CountedButton';
export { QuotaBadge } from './components/QuotaBadge';
export { UnlockSettings } from './components/UnlockSettings';
export { runCounted } from './gate';
export { startUnlock } from './purchase';
export { formatRemaining, type Counter } from './quota';
export { getRemaining, useRemaining } from './usage-store';
