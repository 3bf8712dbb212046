import FileDiff from 'lucide-react-native/icons/file-diff';
import { StyleSheet, View } from 'react-native';
import { Button, Notice, SheetBody, showSheet, toast } from '../../../components';
import { replaceFileText } from '../../editor';
import { baseName, DiffView, statEntry } from '../../files';
import { requireText } from '../conversation/current-text';
import { CODE_SHEET_WIDTH } from './show-whole-code';

interface Replacement {
  projectId: string;
  path: string;
  /** The text that the model was shown, if any. */
  sentText: string | null;
  code: string;
}

function caveatFor(sentText: string | null, currentText: string): string | null {
  if (sentText === currentText || !currentText.trim()) return null;
  return sentText === null
    ? 'The model was not shown this file, so its code may leave out yours.'
    : 'This file has changed since you asked. Replacing it undoes those changes.';
}

/** Shows what would change, and replaces the file if the user agrees. */
export async function offerReplacement({
  projectId,
  path,
  sentText,
  code,
}: Replacement): Promise<void> {
  const name = baseName(path);
  if (!(await statEntry(projectId, path)))
    throw new Error(`“${name}” is no longer in the project.`);
  const before = await requireText(projectId, path);
  const after = `${code}\n`;
  const caveat = caveatFor(sentText, before);
  const title = `Replace ${name}?`;

  const agreed = await showSheet<true>(
    (close) => (
      <SheetBody
        title={title}
        icon={FileDiff}
        scroll={false}
        footer={
          <>
            <Button label="Replace" disabled={before === after} onPress={() => close(true)} />
            <Button label="Cancel" variant="plain" onPress={() => close()} />
          </>
        }
      >
        {!!caveat && before !== after && <Notice tone="warning" message={caveat} />}
        <View style={styles.diff}>
          <DiffView before={before} after={after} caption={path} />
        </View>
      </SheetBody>
    ),
    { label: title, width: CODE_SHEET_WIDTH },
  );
  if (!agreed) return;
  await replaceFileText(path, after, 'ai');
  toast(`Replaced ${name}. Undo brings it back.`);
}

const styles = StyleSheet.create({
  diff: { flexShrink: 1, height: 440 },
});
