import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Square from 'lucide-react-native/icons/square';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, showMenu, SwipeRow } from '../../../components';
import { navigate } from '../../../navigation/navigate';
import { formatAgo } from '../../../services';
import { space } from '../../../theme';
import { useProject } from '../../projects';
import { requestToRerun } from '../create-job';
import { formatDuration } from '../format-duration';
import { isFinished, jobTitle, type Job } from '../job';
import { askToDeleteJob } from '../job-actions';
import { stopJob } from '../job-queue';
import { startJob } from '../start-job';
import { STATUS_LOOKS, StatusChip } from './StatusChip';

function showJob(jobId: string): void {
  navigate('JobDetail', { jobId });
}

export function JobCard({ job, now }: { job: Job; now: number }): ReactNode {
  const projectName = useProject(job.projectId)?.name;
  const { label, tone, icon } = STATUS_LOOKS[job.status];
  const title = jobTitle(job);
  const duration = job.durationMs === null ? null : formatDuration(job.durationMs);
  const actions = [
    isFinished(job)
      ? { label: 'Re-run', icon: RotateCw, run: () => startJob(requestToRerun(job), showJob) }
      : { label: 'Stop', icon: Square, run: () => stopJob(job.id) },
    { label: 'Delete', icon: Trash, destructive: true, run: () => askToDeleteJob(job) },
  ];
  return (
    <View style={styles.row}>
      <SwipeRow itemId={job.id} actions={actions}>
        <Card
          title={title}
          label={`${title}, ${label}`}
          detail={[projectName, duration, job.exception].filter(Boolean).join(' · ')}
          aside={formatAgo(job.createdAt, now)}
          icon={icon}
          tone={tone}
          badge={<StatusChip status={job.status} />}
          live={job.status === 'running'}
          onPress={() => showJob(job.id)}
          onLongPress={async () => (await showMenu({ title, items: actions }))?.run()}
        />
      </SwipeRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: space.sm },
});
