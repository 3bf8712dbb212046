import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { column, Group, Notice, Row, Text } from '../../../components';
import { space } from '../../../theme';
import { baseName } from '../paths';
import { declaredEncoding, ENCODINGS, type TextEncoding } from '../text/encodings';
import { encodingSamples } from '../text/first-part';

interface EncodingListProps {
  path: string;
  /** The content that failed to decode. */
  bytes: Uint8Array;
  /** Tells the user what the chosen encoding is used for. */
  hint: string;
  onChoose(encoding: TextEncoding): unknown;
}

/** Shows a line of a file in each encoding that can read it, for the user to choose from. */
export function EncodingList({ path, bytes, hint, onChoose }: EncodingListProps): ReactNode {
  const samples = encodingSamples(bytes);
  return (
    <ScrollView contentContainerStyle={[column, styles.page]}>
      <View style={styles.header}>
        <Text role="heading" variant="section">
          “{baseName(path)}” is not {ENCODINGS[declaredEncoding(bytes)].label}
        </Text>
        <Text tone="supporting">Choose the encoding in which its text reads correctly. {hint}</Text>
      </View>
      {samples.length === 0 ? (
        <Notice tone="warning" message="No encoding fits this file, so it may be damaged." />
      ) : (
        <Group title="Encoding">
          {samples.map(({ encoding, sample }) => (
            <Row
              key={encoding}
              chevron
              label={ENCODINGS[encoding].label}
              detail={sample}
              onPress={() => onChoose(encoding)}
            />
          ))}
        </Group>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.xl, paddingVertical: space.xxl },
  header: { gap: space.sm },
});
