import type { ReactNode } from 'react';
import { Text as NativeText, View, type TextStyle } from 'react-native';
import { reportingErrors, Text, Touchable } from '../../../components';
import { fonts, space, themedStyles, useTheme, type Theme } from '../../../theme';
import { useSettings } from '../../settings';
import { decodeStyle } from '../output/ansi-style';
import type { Block } from '../output/scrollback';
import { plainText, type Span } from '../output/span';
import { splitAtFrames, type Frame } from '../output/traceback';

const LINE_HEIGHT = 1.55;
const STREAM_TONES = { stdout: 'text', stderr: 'error', system: 'info' } as const;
/** The theme's terminal colours are made for text, so behind text they are only a tint. */
const BACKGROUND_ALPHA = '33';

function lookOf({ stream, style }: Span, { colors, ansi }: Theme): TextStyle {
  const look: TextStyle = { color: colors[STREAM_TONES[stream]] };
  if (!style) return look;
  const { color, background, decorations } = decodeStyle(style);
  if (decorations.includes('dim')) look.color = colors.detail;
  if (color !== null) look.color = typeof color === 'number' ? ansi[color] : color;
  if (typeof background === 'string') look.backgroundColor = background;
  if (typeof background === 'number') {
    look.backgroundColor = ansi[background] + BACKGROUND_ALPHA;
    if (color === 0) look.color = colors.text;
  }
  if (decorations.includes('reverse')) {
    look.backgroundColor = look.color;
    look.color = colors.page;
  }
  if (decorations.includes('bold')) look.fontFamily = fonts.monoBold;
  if (decorations.includes('underline')) look.textDecorationLine = 'underline';
  if (decorations.includes('strikethrough')) look.textDecorationLine = 'line-through';
  return look;
}

/** A view ends its last line by itself. An empty last line needs a space to have any height. */
function withoutLastLineEnd(spans: Span[]): Span[] {
  const last = spans.at(-1);
  if (!last?.text.endsWith('\n')) return spans;
  const filler = /(^|\n)\n$/.test(plainText(spans.slice(-2))) ? ' ' : '';
  return [...spans.slice(0, -1), { ...last, text: last.text.slice(0, -1) + filler }];
}

interface ConsoleBlockProps {
  block: Block;
  onOpenFrame(frame: Frame): unknown;
}

export function ConsoleBlock({ block, onOpenFrame }: ConsoleBlockProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const fontSize = useSettings((settings) => settings.fontSize);
  const size = { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT) };

  return (
    <View>
      {splitAtFrames(block.spans).map(({ spans, frame }, place) => {
        const shown = withoutLastLineEnd(spans);
        if (!frame) {
          return (
            <Text key={place} selectable variant="mono" style={[styles.passage, size]}>
              {shown.map((span, index) =>
                span.stream === 'stdout' && !span.style ? (
                  span.text
                ) : (
                  <NativeText key={index} style={lookOf(span, theme)}>
                    {span.text}
                  </NativeText>
                ),
              )}
            </Text>
          );
        }
        const [indent, location, ...rest] = plainText(shown).split(/(File ".*", line \d+)/);
        return (
          <Touchable
            key={place}
            role="link"
            aria-label={`${frame.path}, line ${frame.line}`}
            style={[styles.passage, styles.frame]}
            onPress={() => reportingErrors(() => onOpenFrame(frame))}
          >
            <Text variant="mono" tone="error" style={size}>
              {indent}
              <NativeText style={styles.location}>{location}</NativeText>
              {rest.join('')}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ tints }) => ({
  passage: { paddingHorizontal: space.gutter },
  frame: { justifyContent: 'center', marginVertical: 1, backgroundColor: tints.error },
  location: { textDecorationLine: 'underline' },
}));
