import type { ReactNode } from 'react';
import { Header, Screen } from '../../components';
import { goBack, navigate } from '../../navigation/navigate';
import { useProject } from '../projects';
import { HistoryState } from './components/HistoryState';
import { JobDetail } from './components/JobDetail';
import { useJobStore } from './job-store';
import { useHistory } from './use-history';

export function JobDetailScreen({ jobId }: { jobId: string }): ReactNode {
  const job = useJobStore(({ jobs }) => jobs.get(jobId));
  const project = useProject(job?.projectId ?? null);
  const history = useHistory(!job);
  if (!job) {
    return (
      <Screen>
        <Header title="Job" onBack={goBack} />
        <HistoryState
          history={history}
          title="This job was deleted"
          message="Go back to see the other runs."
        />
      </Screen>
    );
  }
  return (
    <JobDetail
      key={job.id}
      job={job}
      visible
      subtitle={project?.name}
      onBack={goBack}
      onShowJob={(id) => navigate('JobDetail', { jobId: id })}
      onDeleted={goBack}
    />
  );
}
