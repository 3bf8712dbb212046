import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Notice } from '../../../components';
import { articleForException, openArticle } from '../../library';
import { useProject } from '../../projects';
import { jobTitle, type Job } from '../job';
import { stopJob } from '../job-queue';
import { useActivity, useJobStore } from '../job-store';
import { NEEDS_RESTART } from '../readiness';

export function RestartNotice({ strip }: { strip?: boolean }): ReactNode {
  const needsRestart = useJobStore((state) => state.needsRestart);
  return needsRestart && <Notice strip={strip} tone="warning" message={NEEDS_RESTART} />;
}

interface JobNoticesProps {
  job: Job;
  onShowJob(jobId: string): void;
}

/** Names the job that has the runtime. */
function WaitNotice({ job, onShowJob }: JobNoticesProps): ReactNode {
  const project = useProject(job.projectId);
  const activity = useActivity(job.id);
  const where = project ? ` in ${project.name}` : '';
  const state = activity?.waiting ? ', which is asking for input' : '';
  return (
    <Notice strip message={`Waiting for ${jobTitle(job)}${where}${state}.`}>
      <View style={styles.actions}>
        <Button label="Show it" variant="plain" onPress={() => onShowJob(job.id)} />
        <Button
          label="Stop it"
          variant="plain"
          busy={activity?.stopping}
          onPress={() => stopJob(job.id)}
        />
      </View>
    </Notice>
  );
}

export function JobNotices({ job, onShowJob }: JobNoticesProps): ReactNode {
  const ahead = useJobStore(({ activity, jobs }) =>
    job.status === 'queued' && activity && activity.jobId !== job.id
      ? jobs.get(activity.jobId)
      : undefined,
  );
  const article = job.exception && articleForException(job.exception);
  return (
    <>
      <RestartNotice strip />
      {ahead && <WaitNotice job={ahead} onShowJob={onShowJob} />}
      {!!article && (
        <Notice strip tone="accent" message={`The Library explains ${job.exception}.`}>
          <Button
            label="How to fix it"
            variant="plain"
            icon={BookOpen}
            onPress={() => openArticle(article)}
          />
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
});
