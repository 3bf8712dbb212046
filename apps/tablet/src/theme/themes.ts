/** Colours that carry a meaning. Each has a text colour and a tint to put behind it. */
export type Signal = 'accent' | 'success' | 'warning' | 'error' | 'info';

export type TextTone = Signal | 'text' | 'supporting' | 'detail' | 'onFill';

type Surface = 'page' | 'field' | 'card' | 'toolbar' | 'code' | 'pressed';

export type SyntaxRole = 'keyword' | 'string' | 'number' | 'function' | 'type' | 'tag' | 'comment';

export interface Theme {
  mode: 'dark' | 'light';
  /** Every text tone but `onFill`, which goes on the two fills, reaches 4.5:1 on every surface. */
  colors: Record<Surface | TextTone | 'divider' | 'scrim' | 'accentFill' | 'errorFill', string>;
  tints: Record<Signal, string>;
  syntax: Record<SyntaxRole, string>;
  /** The 16 terminal colours in their standard order, all readable as text on the page. */
  ansi: readonly string[];
}

function tintsOf(colors: Theme['colors'], alpha: string): Theme['tints'] {
  const { accent, success, warning, error, info } = colors;
  return {
    accent: accent + alpha,
    success: success + alpha,
    warning: warning + alpha,
    error: error + alpha,
    info: info + alpha,
  };
}

const darkColors: Theme['colors'] = {
  page: '#08090a',
  field: '#0d0e0f',
  card: '#0f1011',
  toolbar: '#191a1b',
  code: '#222327',
  pressed: '#2a2d30',
  divider: '#ffffff14',
  scrim: '#00000080',
  text: '#f7f8f8',
  supporting: '#d0d6e0',
  detail: '#90959d',
  onFill: '#ffffff',
  accent: '#858edd',
  success: '#10b981',
  warning: '#f59e0b',
  error: '#e0718d',
  info: '#60a5fa',
  accentFill: '#5e6ad2',
  errorFill: '#cf2d56',
};

const lightColors: Theme['colors'] = {
  page: '#f2f1ed',
  field: '#e8e7e2',
  card: '#ebeae5',
  toolbar: '#e6e5e0',
  code: '#dedcd6',
  pressed: '#d8d6d0',
  divider: '#26251e1a',
  scrim: '#0000004d',
  text: '#26251e',
  supporting: '#45443e',
  detail: '#5d5c57',
  onFill: '#ffffff',
  accent: '#a73500',
  success: '#18694d',
  warning: '#7e5415',
  error: '#a3344c',
  info: '#1450d6',
  accentFill: '#d14200',
  errorFill: '#c2415d',
};

export const themes: Record<Theme['mode'], Theme> = {
  dark: {
    mode: 'dark',
    colors: darkColors,
    tints: tintsOf(darkColors, '1f'),
    syntax: {
      keyword: '#c084fc',
      string: '#4ade80',
      number: '#fbbf24',
      function: '#60a5fa',
      type: '#22d3ee',
      tag: '#f87171',
      comment: darkColors.detail,
    },
    // prettier-ignore
    ansi: [
      '#90959d', '#f87171', '#4ade80', '#fbbf24', '#60a5fa', '#c084fc', '#22d3ee', '#d0d6e0',
      '#a6abb3', '#fca5a5', '#86efac', '#fde68a', '#93c5fd', '#d8b4fe', '#67e8f9', '#f7f8f8',
    ],
  },
  light: {
    mode: 'light',
    colors: lightColors,
    tints: tintsOf(lightColors, '1a'),
    syntax: {
      keyword: '#6f26eb',
      string: '#18694d',
      number: '#7e5415',
      function: '#1450d6',
      type: '#06657c',
      tag: '#ae2b20',
      comment: lightColors.detail,
    },
    // prettier-ignore
    ansi: [
      '#26251e', '#ae2b20', '#18694d', '#7e5415', '#1450d6', '#6f26eb', '#06657c', '#45443e',
      '#5d5c57', '#b91c1c', '#166534', '#854d0e', '#1d4ed8', '#7e22ce', '#155e75', '#26251e',
    ],
  },
};
