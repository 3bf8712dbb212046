import { Button, CodeBlock, SheetBody, showSheet } from '../../../components';
import { countOf } from '../../../services';
import type { FencedCode } from '../conversation/reply-blocks';

/** Points: room for a line of 90 characters. */
export const CODE_SHEET_WIDTH = 860;

/** Opens a long block in a sheet, which is wider than the panel. */
export function showWholeCode({ code, language, lineCount }: FencedCode): Promise<void> {
  const title = `All ${countOf(lineCount, 'line')}`;
  return showSheet(
    (close) => (
      <SheetBody title={title} footer={<Button label="Close" variant="plain" onPress={close} />}>
        <CodeBlock code={code} language={language} />
      </SheetBody>
    ),
    { label: title, width: CODE_SHEET_WIDTH },
  );
}
