import type { LucideIcon } from 'lucide-react-native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { askName, confirm, showMenu } from '../../components';
import { getRemaining } from '../unlock';
import type { Project } from './project';
import { createProject, nameProblemFor, updateProject } from './projects-store';
import { deleteProject, openProject } from './session-store';

/** A choice in the Import menu. */
export interface ImportSource {
  label: string;
  detail?: string;
  icon: LucideIcon;
  run(): unknown;
}

/** A choice in a project's menu. */
export interface ProjectAction {
  label: string;
  icon: LucideIcon;
  destructive?: boolean;
  run(project: Project): unknown;
}

export async function askNewProject(): Promise<void> {
  let project: Project | undefined;
  await askName({
    title: 'New project',
    confirmLabel: 'Create',
    validate: (name) => nameProblemFor(null, name),
    submit: async (name) => {
      project = await createProject(name);
    },
  });
  // On the free tier, opening costs a coding session, so it takes an explicit tap on the project.
  if (project && getRemaining('codingSessions') === null) await openProject(project.id);
}

export async function askImport(sources: ImportSource[]): Promise<void> {
  const source = await showMenu({ title: 'Import a project', items: sources });
  await source?.run();
}

export const renameAction: ProjectAction = {
  label: 'Rename',
  icon: Pencil,
  run: ({ id, name: initialValue }) =>
    askName({
      title: 'Rename project',
      confirmLabel: 'Rename',
      initialValue,
      validate: (name) => nameProblemFor(id, name),
      submit: (name) => updateProject(id, { name }),
    }),
};

export const deleteAction: ProjectAction = {
  label: 'Delete',
  icon: Trash,
  destructive: true,
  async run({ id, name }) {
    const sure = await confirm({
      title: `Delete “${name}”?`,
      message:
        'Its files, jobs and file history are removed from this tablet for good. Anything that you pushed stays on GitHub.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (sure) await deleteProject(id);
  },
};
