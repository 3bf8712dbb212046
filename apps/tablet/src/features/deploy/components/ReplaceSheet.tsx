import { Button, SheetBody, showSheet, Text } from '../../../components';
import { countOf } from '../../../services';
import type { PushBase } from '../sync/push-base';
import type { Upload } from '../sync/push-plan';

/** Enough to recognise the situation. The review behind the sheet marks them all. */
const MAX_LISTED = 8;

type Answer = 'replace' | 'get-changes';

/** Asks before a push overwrites files on the branch that this project never had. */
export function askAboutReplacing(
  { repo, createsBranch }: PushBase,
  files: Upload[],
): Promise<Answer | undefined> {
  const title = `Replace ${countOf(files.length, 'file')}?`;
  const lines = files.slice(0, MAX_LISTED).map(({ path }) => path);
  if (files.length > MAX_LISTED) lines.push(`and ${countOf(files.length - MAX_LISTED, 'other')}`);
  return showSheet<Answer>(
    (close) => (
      <SheetBody
        title={title}
        message={`${repo} already has different contents under these names. Its other files are kept.`}
        footer={
          <>
            <Button label="Replace" variant="danger" onPress={() => close('replace')} />
            {!createsBranch && (
              <Button
                label="Get changes first"
                variant="secondary"
                onPress={() => close('get-changes')}
              />
            )}
            <Button label="Cancel" variant="plain" onPress={() => close()} />
          </>
        }
      >
        <Text variant="mono">{lines.join('\n')}</Text>
      </SheetBody>
    ),
    { label: title },
  );
}
