import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button, Group, Notice, Row, SheetBody, showSheet, Text } from '../../components';
import { countOf, describeError } from '../../services';
import { shareText } from '../files';
import type { SkippedEntry } from './import-plan';

/** The sheet draws its rows at once. A longer list can be shared whole. */
const MAX_LISTED = 50;

export function showRefusal(name: string, error: unknown): Promise<void> {
  return showSheet(
    (close) => (
      <SheetBody
        title={`Could not import “${name}”`}
        footer={<Button label="Close" variant="secondary" onPress={() => close()} />}
      >
        <Notice tone="error" message={describeError(error)} />
        <Text tone="supporting">Nothing was added to your projects.</Text>
      </SheetBody>
    ),
    { label: 'Could not import' },
  );
}

export function showSkipped(skipped: SkippedEntry[]): Promise<void> {
  const title = `${countOf(skipped.length, 'item was', 'items were')} left out`;
  const shareList = (): Promise<void> =>
    shareText('Left out.txt', skipped.map(({ path, reason }) => `${path}\t${reason}\n`).join(''));
  return showSheet(
    (close) => (
      <SheetBody
        title={title}
        icon={TriangleAlert}
        message="Everything else was imported."
        footer={
          <>
            <Button label="Continue" onPress={() => close()} />
            {skipped.length > MAX_LISTED && (
              <Button label="Share the full list" variant="plain" onPress={shareList} />
            )}
          </>
        }
      >
        <Group title={skipped.length > MAX_LISTED ? `The first ${MAX_LISTED}` : undefined}>
          {skipped.slice(0, MAX_LISTED).map(({ path, reason }, index) => (
            <Row key={index} mono label={path} detail={reason} />
          ))}
        </Group>
      </SheetBody>
    ),
    { label: title },
  );
}
