export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  gutter: 16,
  lg: 20,
  xl: 24,
  xxl: 32,
  huge: 48,
} as const;

export const radius = { chip: 4, control: 8, card: 10, group: 12, sheet: 16, round: 999 } as const;

export const size = {
  /** The least height and width of anything that can be tapped. */
  target: 44,
  /** The widest that a list or a form grows. */
  column: 720,
  sheet: 560,
  dialog: 360,
} as const;

/** How far the system's text size may scale text. */
export const maxFontScale = { content: 2, title: 1.7, bar: 1.4 } as const;

/**
 * Android finds a font by its file name and iOS by its PostScript name, so the two are equal.
 * Choose a weight by family: `fontWeight` would make Android fall back to the system font.
 */
export const fonts = {
  regular: 'Inter-Regular',
  italic: 'Inter-Italic',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  mono: 'FiraCode-Regular',
  monoBold: 'FiraCode-SemiBold',
} as const;
