import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import GitMerge from 'lucide-react-native/icons/git-merge';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Button, Checkbox, SheetBody, showSheet, Text } from '../../../components';
import { countOf } from '../../../services';
import { radius, size, space, themedStyles } from '../../../theme';
import { DiffView } from '../../files';
import type { IncomingChange, Resolution } from '../sync/apply-incoming';

const TITLE = 'Changed on both sides';

type Resolutions = ReadonlyMap<string, Resolution>;
type ConflictKind = 'both-modified' | 'deleted-locally' | 'deleted-remotely';

const LABELS: Record<Resolution, string> = {
  mine: 'Keep mine',
  theirs: 'Take theirs',
  both: 'Keep both',
};

/** Pairs each resolution with its description. `both` does not apply if a side deleted the file. */
function listChoices({ mine, theirs, merge }: IncomingChange): [Resolution, string][] {
  if (!mine) {
    return [
      ['mine', 'You deleted this file. It stays deleted.'],
      ['theirs', 'It was edited on GitHub. That version comes back.'],
    ];
  }
  if (!theirs) {
    return [
      ['mine', 'You edited this file. It stays.'],
      ['theirs', 'It was deleted on GitHub. Yours goes to Recently deleted.'],
    ];
  }
  return [
    [
      'mine',
      merge
        ? 'Your lines stay where the edits clash. The rest are merged.'
        : 'Your file stays as it is.',
    ],
    [
      'theirs',
      `${merge ? 'Their lines are used where the edits clash.' : 'Their file is used.'} Yours goes to file history.`,
    ],
    ['both', 'As Keep mine, with their file saved beside yours.'],
  ];
}

function getConflictKind({ mine, theirs }: IncomingChange): ConflictKind {
  if (!mine) return 'deleted-locally';
  return theirs ? 'both-modified' : 'deleted-remotely';
}

function ConflictSheet({
  conflicts,
  close,
}: {
  conflicts: IncomingChange[];
  close(resolutions?: Resolutions): void;
}): ReactNode {
  const styles = useStyles();
  const [resolutions, setResolutions] = useState<Resolutions>(new Map());
  const [choice, setChoice] = useState<Resolution | null>(null);
  const [appliesToAll, setAppliesToAll] = useState(false);
  const [conflict, ...remaining] = conflicts.filter(({ path }) => !resolutions.has(path));
  if (!conflict) return null;
  // Only within one kind, so that resolving two edits cannot delete a file that was never shown.
  const sameKind = remaining.filter(
    (other) => getConflictKind(other) === getConflictKind(conflict),
  );
  const selected = appliesToAll ? [conflict, ...sameKind] : [conflict];
  const isLastStep = resolutions.size + selected.length === conflicts.length;

  const submitChoice = (): void => {
    if (!choice) return;
    const nextResolutions = new Map(resolutions);
    for (const { path } of selected) nextResolutions.set(path, choice);
    if (isLastStep) return close(nextResolutions);
    setResolutions(nextResolutions);
    setChoice(null);
    setAppliesToAll(false);
  };

  return (
    <SheetBody
      title={
        conflicts.length > 1 ? `${TITLE} (${resolutions.size + 1} of ${conflicts.length})` : TITLE
      }
      icon={GitMerge}
      scroll={false}
      footer={
        <>
          <Button
            label={isLastStep ? 'Merge' : 'Next file'}
            disabled={!choice}
            onPress={submitChoice}
          />
          <Button label="Cancel" variant="plain" onPress={() => close()} />
        </>
      }
    >
      <Text variant="mono" numberOfLines={2}>
        {conflict.path}
      </Text>
      {conflict.merge && (
        <View key={conflict.path} style={styles.diff}>
          <DiffView
            caption="− mine   + theirs"
            before={utf8toStringLoose(conflict.merge.mine)}
            after={utf8toStringLoose(conflict.merge.theirs)}
          />
        </View>
      )}
      <ScrollView style={styles.choices}>
        <View role="radiogroup" aria-label="Version to keep">
          {listChoices(conflict).map(([resolution, detail]) => (
            <Checkbox
              key={resolution}
              role="radio"
              label={LABELS[resolution]}
              detail={detail}
              checked={choice === resolution}
              onChange={() => setChoice(resolution)}
            />
          ))}
        </View>
        {sameKind.length > 0 && (
          <Checkbox
            label={`Do the same for ${countOf(sameKind.length, 'other file')}`}
            checked={appliesToAll}
            onChange={setAppliesToAll}
          />
        )}
      </ScrollView>
    </SheetBody>
  );
}

/** Prompts for a resolution of each of `conflicts`. Returns undefined if the user cancels. */
export async function askResolutions(
  conflicts: IncomingChange[],
): Promise<Resolutions | undefined> {
  if (conflicts.length === 0) return new Map();
  return showSheet<Resolutions>((close) => <ConflictSheet conflicts={conflicts} close={close} />, {
    label: TITLE,
    width: size.column,
    dismissible: false,
  });
}

const useStyles = themedStyles(({ colors }) => ({
  diff: {
    height: 280,
    minHeight: 140,
    flexShrink: 2,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.control,
  },
  choices: { flexGrow: 0, marginHorizontal: -space.gutter },
}));
