import { Platform } from 'react-native';

const ARROWS = { ArrowUp: '↑', ArrowDown: '↓', ArrowLeft: '←', ArrowRight: '→' };
const APPLE_KEYS: Record<string, string> = {
  ...ARROWS,
  Mod: '⌘',
  Ctrl: '⌃',
  Alt: '⌥',
  Shift: '⇧',
  Enter: 'Return',
};
const OTHER_KEYS: Record<string, string> = { ...ARROWS, Mod: 'Ctrl' };

/** A shortcut such as `Mod-Shift-p`, as the tablet's own keyboards label it. */
export function shortcutLabel(shortcut: string, apple = Platform.OS === 'ios'): string {
  const names = apple ? APPLE_KEYS : OTHER_KEYS;
  return shortcut
    .split(/-(?!$)/)
    .map((key) => names[key] ?? (key.length === 1 ? key.toUpperCase() : key))
    .join(apple ? ' ' : '+');
}
