import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Notice, ProgressBar, Text } from '../../../components';
import { countOf, describeError } from '../../../services';
import { space } from '../../../theme';
import { openCommit, shortCommit } from '../commits';
import type { Activity, Outcome } from '../deploy-store';

const VERBS = { packing: 'Preparing', uploading: 'Uploading', downloading: 'Downloading' };

interface DeployStatusProps {
  activity: Activity | null;
  outcome: Outcome | null;
  isBehind: boolean;
}

function describeActivity({ kind, filesDone, fileCount }: Activity): string {
  if (kind === 'checking') return 'Checking the branch';
  if (filesDone === fileCount) return `${VERBS[kind]} the commit`;
  return `${VERBS[kind]} ${(filesDone + 1).toLocaleString('en-US')} of ${countOf(fileCount, 'file')}`;
}

function describeReceivedChanges({
  fileCount,
  deletedCount,
}: Extract<Outcome, { kind: 'received' }>): string {
  if (fileCount === 0) return 'Already up to date.';
  const summary = `Got changes to ${countOf(fileCount, 'file')}.`;
  if (deletedCount === 0) return summary;
  return `${summary} Recently deleted holds ${countOf(deletedCount, 'file')} that the branch no longer has.`;
}

/** What is under way, or else how the last push or download ended. */
export function DeployStatus({ activity, outcome, isBehind }: DeployStatusProps): ReactNode {
  if (activity) {
    return (
      <View style={styles.progress}>
        <ProgressBar label="Progress" value={activity.fraction} />
        <View style={styles.line}>
          <Text variant="detail" tone="supporting">
            {describeActivity(activity)}
          </Text>
          <Text
            variant="mono"
            tone="detail"
            numberOfLines={1}
            ellipsizeMode="head"
            style={styles.path}
          >
            {activity.path}
          </Text>
        </View>
      </View>
    );
  }
  if (outcome?.kind === 'failed')
    return <Notice tone="error" message={describeError(outcome.error)} />;
  if (isBehind) return <Notice tone="warning" message="Remote has new commits" />;
  if (!outcome) return null;
  if (outcome.kind === 'received') {
    return <Notice tone="success" message={describeReceivedChanges(outcome)} />;
  }
  return (
    <Notice tone="success" message={`Pushed ${shortCommit(outcome.commit)} to ${outcome.branch}`}>
      <Button
        role="link"
        label="View commit"
        variant="plain"
        icon={ExternalLink}
        onPress={() => openCommit(outcome.repo, outcome.commit)}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  path: { flex: 1, textAlign: 'right' },
});
