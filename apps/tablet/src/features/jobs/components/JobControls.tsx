import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { join } from 'shlex';
import { Bar, Button, DOUBLE_TAP_MS, Text } from '../../../components';
import { useNow, useWindowLayout } from '../../../hooks';
import { space, themedStyles } from '../../../theme';
import { CountedButton } from '../../unlock';
import { requestToRerun } from '../create-job';
import { formatDuration } from '../format-duration';
import type { Job } from '../job';
import { stopJob } from '../job-queue';
import { useActivity } from '../job-store';
import { startJob } from '../start-job';
import { ExtensionParts } from './ExtensionParts';
import { STATUS_LOOKS, StatusChip } from './StatusChip';

const TIMER_TICK_MS = 200;

/** Points, at a font scale of 1. It is fixed, so that a growing duration does not move Stop. */
const MIN_STATUS_WIDTH = 88;
const MIN_STATUS_WIDTH_WITH_EXIT_CODE = 120;

/** The second tap of a double tap on Re-run is received by the new job's button. */
function wasJustRerun(job: Job): boolean {
  return job.rerunOf !== null && Math.abs(Date.now() - job.createdAt) < DOUBLE_TAP_MS;
}

function Duration({ job }: { job: Job }): ReactNode {
  const now = useNow(job.status === 'running' ? TIMER_TICK_MS : null);
  if (job.startedAt === null) return null;
  const duration = formatDuration(job.durationMs ?? Math.max(now - job.startedAt, 0));
  return (
    <Text
      role="timer"
      aria-label="Duration"
      accessibilityHint={duration}
      variant="mono"
      tone="supporting"
    >
      {duration}
    </Text>
  );
}

interface JobControlsProps {
  job: Job;
  onShowJob(jobId: string): void;
}

export function JobControls({ job, onShowJob }: JobControlsProps): ReactNode {
  const styles = useStyles();
  const { barFontScale } = useWindowLayout();
  const minStatusWidth = job.exitCode ? MIN_STATUS_WIDTH_WITH_EXIT_CODE : MIN_STATUS_WIDTH;
  const activity = useActivity(job.id);
  const inLine = job.status === 'queued' && !activity;
  const canStop = job.status === 'running' || (job.status === 'queued' && !inLine);
  return (
    <Bar style={styles.bar}>
      <View style={styles.row}>
        <View style={[styles.status, { flexBasis: minStatusWidth * barFontScale }]}>
          <StatusChip
            status={job.status}
            accessible
            role="status"
            aria-label="Status"
            accessibilityHint={STATUS_LOOKS[job.status].label}
          />
          <Duration job={job} />
          {!!job.exitCode && (
            <Text variant="mono" tone="detail">
              exit {job.exitCode}
            </Text>
          )}
        </View>
        <View style={styles.actions}>
          <ExtensionParts part="Actions" job={job} />
          {inLine && <Button label="Cancel" variant="secondary" onPress={() => stopJob(job.id)} />}
          {canStop && (
            <Button
              label="Stop"
              variant="danger"
              icon={Square}
              busy={activity?.stopping}
              onPress={() => stopJob(job.id)}
            />
          )}
          <CountedButton
            counter="jobs"
            label="Re-run"
            variant="secondary"
            icon={RotateCw}
            onPress={() => wasJustRerun(job) || startJob(requestToRerun(job), onShowJob)}
          />
        </View>
      </View>
      {job.args.length > 0 && (
        <Text selectable variant="mono" tone="detail" numberOfLines={2}>
          {join([job.scriptPath, ...job.args])}
        </Text>
      )}
    </Bar>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    gap: space.xs,
    padding: space.sm,
    paddingLeft: space.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
  status: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: space.md,
  },
  actions: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
  },
}));
