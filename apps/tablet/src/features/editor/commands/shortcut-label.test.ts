import { shortcutLabel } from './shortcut-label';

test.each([
  ['Mod-Shift-p', '⌘ ⇧ P', 'Ctrl+Shift+P'],
  ['Alt-ArrowUp', '⌥ ↑', 'Alt+↑'],
  ['Mod--', '⌘ -', 'Ctrl+-'],
])('%s is labelled for each keyboard', (shortcut, apple, other) => {
  expect([shortcutLabel(shortcut, true), shortcutLabel(shortcut, false)]).toEqual([apple, other]);
});
