import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import Folder from 'lucide-react-native/icons/folder';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ChoiceChips, column, Screen, showMenu } from '../../components';
import { useNow } from '../../hooks';
import { showTab } from '../../navigation/navigate';
import { space } from '../../theme';
import { useProjects } from '../projects';
import { HistoryState } from './components/HistoryState';
import { JobCard } from './components/JobCard';
import { RestartNotice } from './components/JobNotices';
import { STATUS_LOOKS } from './components/StatusChip';
import { JOB_STATUSES, type JobStatus } from './job';
import { filterJobs } from './job-filter';
import { useJobStore } from './job-store';
import { useHistory } from './use-history';

const ALL_PROJECTS = { id: null, name: 'All projects' };
const STATUS_OPTIONS = [
  { value: null, label: 'All' },
  ...JOB_STATUSES.map((value) => ({ value, label: STATUS_LOOKS[value].label })),
];

export function JobsScreen(): ReactNode {
  const history = useHistory(true);
  const jobs = useJobStore((state) => state.jobs);
  const projects = useProjects();
  const now = useNow();
  const [status, setStatus] = useState<JobStatus | null>(null);
  const [projectId, setProjectId] = useState<string | null>(null);
  const project = projects.find(({ id }) => id === projectId) ?? ALL_PROJECTS;
  const shown = filterJobs(jobs.values(), { status, projectId: project.id });

  const chooseProject = async (): Promise<void> => {
    const withJobs = new Set([...jobs.values()].map((job) => job.projectId));
    const choice = await showMenu({
      title: 'Show runs from',
      items: [ALL_PROJECTS, ...projects.filter(({ id }) => withJobs.has(id))].map(
        ({ id, name }) => ({ id, label: name, icon: id === project.id ? Check : Folder }),
      ),
    });
    if (choice) setProjectId(choice.id);
  };

  if (!history.loaded || jobs.size === 0) {
    return (
      <Screen title="Jobs">
        <HistoryState
          history={history}
          title="No runs yet"
          message="Open a Python file and tap Run. Each run is kept here with its output."
        >
          <Button label="Open a project" variant="secondary" onPress={() => showTab('Projects')} />
        </HistoryState>
      </Screen>
    );
  }

  return (
    <Screen
      title="Jobs"
      actions={
        <Button
          label={project.name}
          accessibilityHint="Filters the runs by project"
          variant="secondary"
          icon={ListFilter}
          style={styles.projectFilter}
          onPress={chooseProject}
        />
      }
    >
      <View style={[column, styles.filters]}>
        <RestartNotice />
        <ChoiceChips<JobStatus | null>
          label="Show"
          options={STATUS_OPTIONS}
          value={status}
          onChange={setStatus}
        />
      </View>
      {shown.length > 0 ? (
        <FlashList
          key={`${status} ${project.id}`}
          data={shown}
          keyExtractor={(job) => job.id}
          renderItem={({ item }) => (
            <View style={column}>
              <JobCard job={item} now={now} />
            </View>
          )}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      ) : (
        <HistoryState
          history={history}
          title="No matching runs"
          message="Try another status or project."
        >
          <Button
            label="Clear filters"
            variant="secondary"
            onPress={() => {
              setStatus(null);
              setProjectId(null);
            }}
          />
        </HistoryState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  projectFilter: { maxWidth: 240 },
  filters: { gap: space.sm, paddingBottom: space.sm },
});
