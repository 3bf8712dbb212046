import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../../theme';
import { NumberedLine } from './NumberedLine';

/** Read-only text with line numbers. */
export function LinesView({ text }: { text: string }): ReactNode {
  return (
    <FlashList
      tabIndex={0}
      data={text.split('\n')}
      contentContainerStyle={styles.lines}
      renderItem={({ item, index }) => <NumberedLine numbers={[index + 1]} text={item} />}
    />
  );
}

const styles = StyleSheet.create({ lines: { paddingVertical: space.sm } });
