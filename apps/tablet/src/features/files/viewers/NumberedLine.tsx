import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components';
import { countOf } from '../../../services';
import { space, useTheme, type Signal } from '../../../theme';

/** Laying out a longer line, such as a minified script, would hold up the screen. */
const MAX_SHOWN_CHARACTERS = 4000;

interface NumberedLineProps {
  /** One gutter for each. */
  numbers: (number | undefined)[];
  text: string;
  /** A sign before the text, with a tint behind the line. */
  mark?: { sign: string; tone: Signal };
}

/** One read-only line of a file, wrapped beside its number. */
export function NumberedLine({ numbers, text, mark }: NumberedLineProps): ReactNode {
  const { tints } = useTheme();
  const hidden = text.length - MAX_SHOWN_CHARACTERS;
  return (
    <View style={[styles.line, mark && { backgroundColor: tints[mark.tone] }]}>
      {numbers.map((number, gutter) => (
        <Text key={gutter} variant="mono" tone="detail" style={styles.number}>
          {number}
        </Text>
      ))}
      <Text variant="mono" tone={mark?.tone} style={styles.sign}>
        {mark?.sign ?? ' '}
      </Text>
      <Text selectable variant="mono" style={styles.text}>
        {text.slice(0, MAX_SHOWN_CHARACTERS)}
        {hidden > 0 && (
          <Text variant="detail" tone="detail">
            {` … ${countOf(hidden, 'more character')}`}
          </Text>
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', paddingVertical: 1, paddingRight: space.md },
  number: { minWidth: 44, textAlign: 'right' },
  sign: { width: space.xl, textAlign: 'center' },
  text: { flex: 1 },
});
