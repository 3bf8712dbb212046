import type { ReactNode } from 'react';
import { Text as Span } from 'react-native';
import { useTheme, type Theme } from '../../theme';
import { Text, type TextProps } from '../Text';
import { highlightCode, type CodeSpan } from './highlight';

interface CodeSpansProps extends TextProps {
  spans: CodeSpan[];
  /** Defaults to the theme's syntax colours. */
  colors?: Theme['syntax'];
}

export function CodeSpans({ spans, colors, ...props }: CodeSpansProps): ReactNode {
  const { syntax } = useTheme();
  return (
    <Text variant="mono" selectable {...props}>
      {spans.map(({ text, role }, index) =>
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

interface CodeProps extends Omit<CodeSpansProps, 'spans'> {
  code: string;
  language: string;
}

/** Highlighted code in a single `Text`. Use `CodeList` for hundreds of lines. */
export function Code({ code, language, ...props }: CodeProps): ReactNode {
  return <CodeSpans spans={highlightCode(code, language)} {...props} />;
}
