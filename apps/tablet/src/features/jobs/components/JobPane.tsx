import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Header, IconButton, Screen } from '../../../components';
import type { EditorPaneProps } from '../../editor';
import { useProject } from '../../projects';
import { filterJobs } from '../job-filter';
import { useJobStore } from '../job-store';
import { showJobInEditor } from '../start-job';
import { useHistory } from '../use-history';
import { HistoryState } from './HistoryState';
import { JobDetail } from './JobDetail';

/** Shows the job that was last started from the Editor, or else the project's newest. */
export function JobPane({ projectId, visible, onClose }: EditorPaneProps): ReactNode {
  const job = useJobStore(
    ({ jobs, shownJobId }) =>
      jobs.get(shownJobId ?? '') ?? filterJobs(jobs.values(), { status: null, projectId })[0],
  );
  const jobProject = useProject(job?.projectId ?? null);
  const history = useHistory(!job);
  const close = <IconButton label="Close job" icon={X} onPress={onClose} />;
  if (!job) {
    return (
      <Screen>
        <Header title="Job">{close}</Header>
        <HistoryState
          history={history}
          title="No runs yet"
          message="Open a Python file and tap Run."
        />
      </Screen>
    );
  }
  return (
    <JobDetail
      key={job.id}
      job={job}
      visible={visible}
      subtitle={job.projectId === projectId ? undefined : jobProject?.name}
      lastAction={close}
      onShowJob={showJobInEditor}
      onDeleted={onClose}
    />
  );
}
