import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorState, FollowingList, Notice, Skeleton, Text } from '../../../components';
import { space } from '../../../theme';
import { isFinished, type Job } from '../job';
import { openJobFile } from '../job-actions';
import { TRUNCATION_NOTICE } from '../job-output';
import type { Frame } from '../output/traceback';
import { useJobOutput } from '../use-job-output';
import { ConsoleBlock } from './ConsoleBlock';

export function Console({ job }: { job: Job }): ReactNode {
  const { output, error } = useJobOutput(job);
  const openFrame = ({ path, line }: Frame): unknown => openJobFile(job, path, line);
  if (error) return <ErrorState title="The output could not be read" error={error} />;
  return (
    <View role="log" aria-label="Console" aria-live="off" style={styles.console}>
      {!output && <Skeleton rows={3} rowHeight={16} />}
      {output?.truncated && <Notice strip message={TRUNCATION_NOTICE} />}
      {output?.blocks.length === 0 && (
        <Text variant="detail" tone="detail" style={styles.silence}>
          {isFinished(job) ? 'No output.' : 'No output yet.'}
        </Text>
      )}
      {!!output?.blocks.length && (
        <FollowingList
          data={output.blocks}
          keyExtractor={(block) => String(block.id)}
          // Heights are guessed by type. Guessed from a short last block, dozens would be drawn.
          getItemType={(block) => (block === output.blocks.at(-1) ? 'last' : 'full')}
          maxItemsInRecyclePool={0}
          renderItem={({ item }) => <ConsoleBlock block={item} onOpenFrame={openFrame} />}
          contentContainerStyle={styles.blocks}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  console: { flex: 1, minHeight: 64 },
  blocks: { paddingVertical: space.md },
  silence: { padding: space.gutter },
});
