import { StyleSheet, View } from 'react-native';
import { Button, SheetBody, showSheet } from '../../../components';
import { CodeList } from '../../../components/markdown/CodeList';
import { countOf } from '../../../services';
import type { FencedCode } from '../conversation/reply-blocks';

/** Points: room for a line of 90 characters. */
export const CODE_SHEET_WIDTH = 860;

/** Opens a long block in a sheet, which is wider than the panel. */
export function showWholeCode({ code, language, lineCount }: FencedCode): Promise<void> {
  const title = `All ${countOf(lineCount, 'line')}`;
  return showSheet(
    (close) => (
      <SheetBody
        title={title}
        scroll={false}
        footer={<Button label="Close" variant="plain" onPress={close} />}
      >
        <View style={styles.list}>
          <CodeList code={code} language={language} />
        </View>
      </SheetBody>
    ),
    { label: title, width: CODE_SHEET_WIDTH },
  );
}

const styles = StyleSheet.create({ list: { flexShrink: 1, height: 560 } });
