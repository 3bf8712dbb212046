import type { EditorPalette } from '@coilpad/contracts';
import { themes, type Theme } from '../../theme';

export const EDITOR_THEMES = [
  'coilpad',
  'harbour',
  'ember',
  'moss',
  'daylight',
  'contrast',
] as const;

export type EditorTheme = (typeof EDITOR_THEMES)[number];

export const EDITOR_THEME_NAMES: Record<EditorTheme, string> = {
  coilpad: 'Match the app',
  harbour: 'Harbour',
  ember: 'Ember',
  moss: 'Moss',
  daylight: 'Daylight',
  contrast: 'High contrast',
};

function paletteOf({ mode, colors, syntax }: Theme): EditorPalette {
  return {
    ...syntax,
    dark: mode === 'dark',
    background: colors.page,
    surface: colors.toolbar,
    border: colors.divider,
    text: colors.text,
    muted: colors.detail,
    accent: colors.accent,
    selection: `${colors.accentFill}${mode === 'dark' ? '59' : '2e'}`,
    activeLine: `${colors.text}0a`,
    error: colors.error,
    warning: colors.warning,
  };
}

const own = { dark: paletteOf(themes.dark), light: paletteOf(themes.light) };

const others: Record<Exclude<EditorTheme, 'coilpad'>, EditorPalette> = {
  harbour: {
    ...own.dark,
    background: '#0d1826',
    surface: '#16253a',
    text: '#dce7f5',
    muted: '#8ba0b8',
    comment: '#8ba0b8',
    keyword: '#8ab4ff',
    string: '#8fdcb8',
    number: '#f5b97f',
    function: '#6fd6f0',
    type: '#c7b3ff',
    tag: '#ff9aa8',
  },
  ember: {
    ...own.dark,
    background: '#1b1512',
    surface: '#2a211c',
    text: '#f1e4d3',
    muted: '#a89886',
    comment: '#a89886',
    keyword: '#ff8f6b',
    string: '#bfcf73',
    number: '#e3a5c7',
    function: '#f6c667',
    type: '#8fcdb9',
    tag: '#ff8f6b',
  },
  moss: {
    ...own.dark,
    background: '#111a15',
    surface: '#1b2921',
    text: '#dfeadd',
    muted: '#8fa595',
    comment: '#8fa595',
    keyword: '#9bd88a',
    string: '#e6d08a',
    number: '#f0a987',
    function: '#7fd4c1',
    type: '#a9c3f5',
    tag: '#f09a9a',
  },
  daylight: {
    ...own.light,
    background: '#ffffff',
    surface: '#f1f3f6',
    text: '#1b2027',
    muted: '#5b6572',
    comment: '#5b6572',
    keyword: '#b0186b',
    string: '#0b6b3a',
    number: '#9a4a00',
    function: '#0a55c4',
    type: '#5b35c9',
    tag: '#b0186b',
  },
  contrast: {
    ...own.dark,
    background: '#000000',
    text: '#ffffff',
    muted: '#c4c9d1',
    comment: '#c4c9d1',
    keyword: '#f0b3ff',
    string: '#8dffab',
    number: '#ffe066',
    function: '#9fd0ff',
    type: '#7ff5ff',
    tag: '#ffb0b0',
  },
};

export function editorPalette(editorTheme: EditorTheme, mode: Theme['mode']): EditorPalette {
  return editorTheme === 'coilpad' ? own[mode] : others[editorTheme];
}
