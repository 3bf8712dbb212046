import FileDiff from 'lucide-react-native/icons/file-diff';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Code, CodeBlock, Text, toast } from '../../../components';
import { countOf } from '../../../services';
import { insertAtCursor } from '../../editor';
import { baseName } from '../../files';
import { type FencedCode, FOLDED_LINES } from '../conversation/reply-blocks';
import type { Turn } from '../conversation/rules';
import { offerReplacement } from './offer-replacement';
import { showWholeCode } from './show-whole-code';

export interface ReplyCodeProps extends Pick<Turn, 'status' | 'path' | 'sentText'> {
  block: FencedCode;
  projectId: string;
  activePath: string | null;
}

/** A long block shows its newest lines while it grows and its first ones afterwards. */
export function ReplyCode({
  block,
  status,
  projectId,
  activePath,
  path,
  sentText,
}: ReplyCodeProps): ReactNode {
  const { code, language, lineCount, closed } = block;
  const hiddenLines = lineCount - FOLDED_LINES;

  if (status === 'streaming' && !closed) {
    return (
      <CodeBlock code={code} language={language}>
        {hiddenLines > 0 && (
          <Text variant="mono" tone="detail">{`… ${countOf(hiddenLines, 'line')} above`}</Text>
        )}
        <Code code={block.tail.join('\n')} language={language} />
      </CodeBlock>
    );
  }

  const insert = async (): Promise<void> => {
    await insertAtCursor(code);
    toast(`Inserted in ${baseName(activePath ?? '')}`);
  };

  const actions = (
    <>
      {hiddenLines > 0 && (
        <Button
          label={`Show all ${countOf(lineCount, 'line')}`}
          variant="plain"
          style={styles.fold}
          onPress={() => showWholeCode(block)}
        />
      )}
      <Button
        label="Insert at cursor"
        icon={TextCursorInput}
        variant="plain"
        once
        disabled={!activePath}
        style={styles.action}
        onPress={insert}
      />
      <Button
        label="Replace file"
        icon={FileDiff}
        variant="plain"
        disabled={!path || !closed || status !== 'complete'}
        style={styles.action}
        onPress={() => path && offerReplacement({ projectId, path, sentText, code })}
      />
    </>
  );

  return (
    <CodeBlock code={code} language={language} actions={actions}>
      <Code code={code.split('\n', FOLDED_LINES).join('\n')} language={language} />
    </CodeBlock>
  );
}

const styles = StyleSheet.create({
  fold: { width: '100%' },
  action: { flexGrow: 1 },
});
