import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { themes, type Theme } from './themes';

export const ThemeContext = createContext<Theme>(themes.dark);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Makes a hook for styles that depend on the theme. Each theme's sheet is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const sheets: Partial<Record<Theme['mode'], Styles>> = {};
  const sheetFor = (theme: Theme): Styles =>
    (sheets[theme.mode] ??= StyleSheet.create(build(theme)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
