export { ThemeContext, themedStyles, useTheme } from './theme-context';
export { themes, type Signal, type SyntaxRole, type TextTone, type Theme } from './themes';
export { fonts, maxFontScale, radius, size, space } from './tokens';
