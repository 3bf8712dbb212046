import { createContext, use, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { fonts, maxFontScale, useTheme, type TextTone } from '../theme';

export const textVariants = StyleSheet.create({
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  section: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  control: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  detail: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 16 },
  label: {
    fontFamily: fonts.semiBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  mono: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 20 },
});

export const MaxFontScaleContext = createContext<number>(maxFontScale.content);

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof textVariants;
  tone?: TextTone;
}

export function Text({ variant = 'body', tone = 'text', style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  const maxFontSizeMultiplier = use(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...props}
      style={[textVariants[variant], { color: colors[tone] }, style]}
    />
  );
}
