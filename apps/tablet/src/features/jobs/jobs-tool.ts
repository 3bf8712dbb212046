import FastForward from 'lucide-react-native/icons/fast-forward';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import { showPane, type EditorTool } from '../editor';
import { isPythonPath } from '../files';
import { JobPane } from './components/JobPane';
import { showRunSheet } from './components/RunSheet';
import { stopJob } from './job-queue';
import { useJobStore } from './job-store';
import { JOB_PANE, startWithLastSettings } from './start-job';

export const jobsTool: EditorTool = {
  pane: { id: JOB_PANE, title: 'Job', width: 'half', Component: JobPane },
  commands: [
    {
      id: 'run',
      title: 'Run',
      icon: Play,
      shortcut: 'Mod-Enter',
      placement: 'toolbar',
      counter: 'jobs',
      isAvailable: ({ activePath }) => isPythonPath(activePath ?? ''),
      async run({ projectId, activePath }) {
        if (activePath) await showRunSheet(projectId, activePath);
      },
    },
    {
      id: 'run-as-before',
      title: 'Run with last settings',
      icon: FastForward,
      shortcut: 'Mod-Shift-Enter',
      counter: 'jobs',
      isAvailable: ({ activePath }) => isPythonPath(activePath ?? ''),
      async run({ projectId, activePath }) {
        if (activePath) await startWithLastSettings(projectId, activePath);
      },
    },
    {
      id: 'stop',
      title: 'Stop',
      icon: Square,
      shortcut: 'Mod-.',
      isAvailable: () => useJobStore.getState().activity !== null,
      async run() {
        const { activity } = useJobStore.getState();
        if (activity) await stopJob(activity.jobId);
      },
    },
    {
      id: 'show-job',
      title: 'Show last job',
      icon: SquareTerminal,
      placement: 'menu',
      run: () => showPane(JOB_PANE),
    },
  ],
};
