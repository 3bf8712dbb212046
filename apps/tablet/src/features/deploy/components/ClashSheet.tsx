import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import GitMerge from 'lucide-react-native/icons/git-merge';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Button, Checkbox, SheetBody, showSheet, Text } from '../../../components';
import { countOf } from '../../../services';
import { radius, size, space, themedStyles } from '../../../theme';
import { DiffView } from '../../files';
import type { Arrival, Resolution } from '../sync/apply-incoming';

const TITLE = 'Changed on both sides';

type Resolutions = ReadonlyMap<string, Resolution>;

const LABELS: Record<Resolution, string> = {
  mine: 'Keep mine',
  theirs: 'Take theirs',
  both: 'Keep both',
};

/** What each choice would do. There is no keeping both of a file and its deletion. */
function choicesFor({ mine, theirs, merge }: Arrival): [Resolution, string][] {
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

function ClashSheet({
  clashes,
  close,
}: {
  clashes: Arrival[];
  close(answer?: Resolutions): void;
}): ReactNode {
  const styles = useStyles();
  const [settled, setSettled] = useState<[string, Resolution][]>([]);
  const [choice, setChoice] = useState<Resolution | null>(null);
  const [isForAll, setForAll] = useState(false);
  const [clash, ...others] = clashes.slice(settled.length);
  if (!clash) return null;
  const isLast = isForAll || others.length === 0;

  const proceed = (): void => {
    if (!choice) return;
    const covered = isForAll ? [clash, ...others] : [clash];
    const next = [...settled, ...covered.map(({ path }): [string, Resolution] => [path, choice])];
    if (isLast) return close(new Map(next));
    setSettled(next);
    setChoice(null);
  };

  return (
    <SheetBody
      title={clashes.length > 1 ? `${TITLE} (${settled.length + 1} of ${clashes.length})` : TITLE}
      icon={GitMerge}
      scroll={false}
      footer={
        <>
          <Button label={isLast ? 'Merge' : 'Next file'} disabled={!choice} onPress={proceed} />
          <Button label="Cancel" variant="plain" onPress={() => close()} />
        </>
      }
    >
      <Text variant="mono" numberOfLines={2}>
        {clash.path}
      </Text>
      {clash.merge && (
        <View key={clash.path} style={styles.diff}>
          <DiffView
            caption="− mine   + theirs"
            before={utf8toStringLoose(clash.merge.mine)}
            after={utf8toStringLoose(clash.merge.theirs)}
          />
        </View>
      )}
      <ScrollView style={styles.choices}>
        <View role="radiogroup" aria-label="Version to keep">
          {choicesFor(clash).map(([resolution, detail]) => (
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
        {others.length > 0 && (
          <Checkbox
            label={`Do the same for ${countOf(others.length, 'other file')}`}
            checked={isForAll}
            onChange={setForAll}
          />
        )}
      </ScrollView>
    </SheetBody>
  );
}

/** Asks about each clash in turn. Undefined if the user cancels. */
export async function askResolutions(clashes: Arrival[]): Promise<Resolutions | undefined> {
  if (clashes.length === 0) return new Map();
  return showSheet<Resolutions>((close) => <ClashSheet clashes={clashes} close={close} />, {
    label: TITLE,
    width: size.column,
    dismissible: false,
  });
}

const useStyles = themedStyles(({ colors }) => ({
  diff: {
    height: 280,
    flexShrink: 2,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.control,
  },
  choices: { flexGrow: 0, marginHorizontal: -space.gutter },
}));
