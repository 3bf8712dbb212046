import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorState, Notice, Skeleton, Text } from '../../../components';
import { space } from '../../../theme';
import { isFinished, type Job } from '../job';
import { openJobFile } from '../job-actions';
import { TRUNCATION_NOTICE } from '../job-output';
import type { Frame } from '../output/traceback';
import { useJobOutput } from '../use-job-output';
import { ConsoleList } from './ConsoleList';

export function Console({ job }: { job: Job }): ReactNode {
  const { output, error, retry } = useJobOutput(job);
  const openFrame = ({ path, line }: Frame): unknown => openJobFile(job, path, line);
  if (error) {
    return <ErrorState title="The output could not be read" error={error} onRetry={retry} />;
  }
  return (
    <View role="log" aria-label="Console" aria-live="off" style={styles.console}>
      {!output && <Skeleton rows={3} rowHeight={16} />}
      {output?.truncated && <Notice strip message={TRUNCATION_NOTICE} />}
      {output?.blocks.length === 0 && (
        <Text variant="detail" tone="detail" style={styles.emptyMessage}>
          {isFinished(job) ? 'No output.' : 'No output yet.'}
        </Text>
      )}
      {!!output?.blocks.length && <ConsoleList blocks={output.blocks} onOpenFrame={openFrame} />}
    </View>
  );
}

const styles = StyleSheet.create({
  console: { flex: 1, minHeight: 64 },
  emptyMessage: { padding: space.gutter },
});
