import type { JobOptions } from '@coilpad/contracts';
import type { LucideIcon } from 'lucide-react-native';
import BugPlay from 'lucide-react-native/icons/bug-play';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Package from 'lucide-react-native/icons/package';
import Telescope from 'lucide-react-native/icons/telescope';
import Terminal from 'lucide-react-native/icons/terminal';
import type { EditorCommand, EditorTool } from '../editor';
import { isPythonPath } from '../files';
import { startJob, startWithLastSettings } from '../jobs';
import { DEBUGGER_CONTROLS } from './debugger/controls';
import { showPackages } from './packages/PackagesSheet';
import { DEBUG, EXPLORE } from './run-modes';
import { getSession } from './session-store';

/** Starts the active script with the arguments and attachments of its last run. */
function createScriptCommand(mode: typeof DEBUG | typeof EXPLORE, icon: LucideIcon): EditorCommand {
  return {
    id: `run-script-${mode.options.mode}`,
    title: mode.label,
    icon,
    placement: 'menu',
    counter: 'jobs',
    isAvailable: ({ activePath }) => isPythonPath(activePath ?? ''),
    async run({ projectId, activePath }) {
      if (activePath) await startWithLastSettings(projectId, activePath, mode);
    },
  };
}

function createProjectCommand(
  title: string,
  icon: LucideIcon,
  request: { kind: string; options: JobOptions },
): EditorCommand {
  return {
    id: `run-${request.options.mode}`,
    title,
    icon,
    placement: 'menu',
    counter: 'jobs',
    async run({ projectId }) {
      await startJob({ projectId, entry: '', ...request });
    },
  };
}

export const workbenchTool: EditorTool = {
  commands: [
    createScriptCommand(DEBUG, BugPlay),
    createScriptCommand(EXPLORE, Telescope),
    createProjectCommand('Python prompt', Terminal, {
      kind: 'Prompt',
      options: { mode: 'prompt' },
    }),
    createProjectCommand('Run tests', FlaskConical, { kind: 'Tests', options: { mode: 'tests' } }),
    {
      id: 'packages',
      title: 'Packages',
      icon: Package,
      placement: 'menu',
      run: ({ projectId }) => showPackages(projectId),
    },
    ...DEBUGGER_CONTROLS.map(({ isEnabled, ...control }) => ({
      ...control,
      isAvailable: () => isEnabled(getSession()),
    })),
  ],
};
