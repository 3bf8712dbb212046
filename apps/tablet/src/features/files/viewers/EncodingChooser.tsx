import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { column, Group, Notice, Row, Text, toast } from '../../../components';
import { space } from '../../../theme';
import { Loaded } from '../Loaded';
import { baseName } from '../paths';
import { declaredEncoding, ENCODINGS, type TextEncoding } from '../text/encodings';
import { encodingSamples, FIRST_PART_BYTES, readOpening } from '../text/first-part';
import { MAX_EDITABLE_BYTES, readTextFile } from '../text/text-file';
import { useFileQuery } from '../use-file-query';

interface EncodingChooserProps {
  projectId: string;
  path: string;
  size: number;
  /** Called only with an encoding in which the file can be read. */
  onChoose(encoding: TextEncoding): unknown;
}

export function EncodingChooser({
  projectId,
  path,
  size,
  onChoose,
}: EncodingChooserProps): ReactNode {
  const query = useFileQuery([projectId, path, 'encodings'], async () => {
    const length = size > MAX_EDITABLE_BYTES ? FIRST_PART_BYTES : size;
    const bytes = await readOpening(projectId, path, length);
    return { expected: declaredEncoding(bytes), samples: encodingSamples(bytes) };
  });

  async function choose(encoding: TextEncoding): Promise<void> {
    const { kind } = await readTextFile(projectId, path, encoding);
    if (kind !== 'undecodable') await onChoose(encoding);
    else toast(`Part of this file is not ${ENCODINGS[encoding].label}. Try another.`, 'warning');
  }

  return (
    <Loaded query={query} failure="Could not open this file">
      {({ expected, samples }) => (
        <ScrollView contentContainerStyle={[column, styles.page]}>
          <View style={styles.words}>
            <Text role="heading" variant="section">
              “{baseName(path)}” is not {ENCODINGS[expected].label}
            </Text>
            <Text tone="supporting">
              Choose the encoding in which its text reads correctly. Your edits are saved in that
              encoding too.
            </Text>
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
                  onPress={() => choose(encoding)}
                />
              ))}
            </Group>
          )}
        </ScrollView>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.xl, paddingVertical: space.xxl },
  words: { gap: space.sm },
});
