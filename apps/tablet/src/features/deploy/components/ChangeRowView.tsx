import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Checkbox, Row, Text } from '../../../components';
import { formatSize } from '../../../services';
import { radius, space, themedStyles, useTheme } from '../../../theme';
import { baseName, parentOf } from '../../files';
import type { ChangeRow } from '../change-rows';
import { setTicked, useDeployState } from '../deploy-store';
import type { HoldReason } from '../sync/held-files';

const BADGES = {
  added: { letter: 'A', name: 'Added', tone: 'success' },
  changed: { letter: 'M', name: 'Changed', tone: 'info' },
  deleted: { letter: 'D', name: 'Deleted', tone: 'error' },
  skipped: { letter: '!', name: 'Skipped', tone: 'warning' },
} as const;

const HOLD_REASONS: Record<HoldReason, string> = {
  key: 'Looks like a private key',
  environment: 'May hold passwords or keys',
  input: 'An input file for jobs',
  cache: 'Python’s cache',
  litter: 'Left by an operating system',
};

/** Characters that fit a row's two lines in the narrowest list. */
const MAX_LABEL_LENGTH = 48;

/** A long path would lose its end, so its folder moves below the file's name. */
function wordsFor(path: string, note?: string): { label: string; detail: string | undefined } {
  if (path.length <= MAX_LABEL_LENGTH) return { label: path, detail: note };
  return { label: baseName(path), detail: [parentOf(path), note].filter(Boolean).join('\n') };
}

function StatusBadge({ status }: { status: keyof typeof BADGES }): ReactNode {
  const styles = useStyles();
  const { tints } = useTheme();
  const { letter, name, tone } = BADGES[status];
  return (
    <View
      accessible
      role="img"
      aria-label={name}
      style={[styles.badge, { backgroundColor: tints[tone] }]}
    >
      <Text variant="badge" tone={tone}>
        {letter}
      </Text>
    </View>
  );
}

export function ChangeRowView({
  projectId,
  row,
}: {
  projectId: string;
  row: ChangeRow;
}): ReactNode {
  const styles = useStyles();
  const activity = useDeployState(projectId, 'activity');
  switch (row.kind) {
    case 'heading':
      return (
        <View style={[styles.row, styles.heading]}>
          <Text role="heading" variant="label" tone="detail">
            {row.title}
          </Text>
          <Text variant="detail" tone="detail">
            {row.note}
          </Text>
        </View>
      );
    case 'note':
      return (
        <Text variant="detail" tone="detail" style={styles.note}>
          {row.text}
        </Text>
      );
    case 'upload': {
      const { path, status, size, replaces } = row.upload;
      const isSent = activity?.kind === 'uploading' && row.order < activity.filesDone;
      return (
        <Row
          mono
          {...wordsFor(path, replaces ? 'Replaces a different file on GitHub' : undefined)}
          leading={<StatusBadge status={status} />}
          style={styles.row}
        >
          <Text variant="detail" tone={isSent ? 'success' : 'detail'}>
            {isSent ? 'Sent' : formatSize(size)}
          </Text>
        </Row>
      );
    }
    case 'deletion':
      return (
        <Row
          mono
          {...wordsFor(row.path)}
          leading={<StatusBadge status="deleted" />}
          style={styles.row}
        />
      );
    case 'skipped':
      return (
        <Row
          mono
          {...wordsFor(row.path, row.reason)}
          leading={<StatusBadge status="skipped" />}
          style={styles.row}
        />
      );
    case 'held':
      return (
        <Checkbox
          mono
          {...wordsFor(row.path, HOLD_REASONS[row.reason])}
          checked={row.isTicked}
          disabled={activity !== null}
          style={styles.row}
          onChange={(isTicked) => setTicked(projectId, row.path, isTicked)}
        />
      );
  }
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    marginHorizontal: space.gutter,
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingTop: space.lg,
    paddingBottom: space.sm,
  },
  note: { paddingHorizontal: space.lg, paddingVertical: space.md },
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
  },
}));
