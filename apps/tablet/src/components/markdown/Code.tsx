import type { ReactNode } from 'react';
import { Text as Span } from 'react-native';
import { useTheme, type Theme } from '../../theme';
import { Text, type TextProps } from '../Text';
import { highlight } from './highlight';

interface CodeProps extends TextProps {
  code: string;
  language: string;
  /** The app's own syntax colours when left out. */
  colors?: Theme['syntax'];
}

/** Highlighted code, with nothing around it. */
export function Code({ code, language, colors, ...props }: CodeProps): ReactNode {
  const { syntax } = useTheme();
  return (
    <Text variant="mono" selectable {...props}>
      {highlight(code, language).map(({ text, role }, index) =>
        role ? (
          <Span key={index} style={{ color: (colors ?? syntax)[role] }}>
            {text}
          </Span>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
