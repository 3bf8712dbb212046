import type { FileEntry, Unsubscribe } from '@coilpad/contracts';
import { v4 as uuid } from 'uuid';
import { create } from 'zustand';
import {
  createSerialQueue,
  defineRecords,
  getServices,
  hasErrorCode,
  projectDataFolder,
  projectFolder,
  projectsFolder,
} from '../../services';
import { inScratchFolder } from '../files';
import {
  makeUniqueProjectName,
  newProject,
  projectNameProblem,
  projectSchema,
  type Project,
} from './project';
import { readLabel, writeLabel } from './project-label';

const records = defineRecords({
  kind: 'project',
  noun: 'project record',
  version: 1,
  schema: projectSchema,
});
const inTurn = createSerialQueue();
const deleteHandlers = new Set<(projectId: string) => Promise<void>>();

/** The last opened comes first. */
const useStore = create<{ projects: Project[] }>(() => ({ projects: [] }));

function publish(projects: Project[]): void {
  useStore.setState({
    projects: projects.sort((first, second) => second.lastOpenedAt - first.lastOpenedAt),
  });
}

function othersThan(id: string | null): Project[] {
  return useStore.getState().projects.filter((project) => project.id !== id);
}

function namesBeside(id: string | null): string[] {
  return othersThan(id).map((project) => project.name);
}

export function useProjects(): Project[] {
  return useStore((state) => state.projects);
}

export function useProject(id: string | null): Project | undefined {
  return useStore((state) => state.projects.find((project) => project.id === id));
}

export function getProject(id: string): Project | undefined {
  return useStore.getState().projects.find((project) => project.id === id);
}

/** Why the project, or a new one for a null id, cannot take this name. */
export function nameProblemFor(id: string | null, name: string): string | null {
  return projectNameProblem(name, namesBeside(id));
}

/** The folder is what makes a project. If its record is not stored, the next launch rebuilds it. */
async function enlist(project: Project): Promise<Project> {
  publish([project, ...othersThan(project.id)]);
  await records.write(project.id, project).catch(() => undefined);
  return project;
}

async function recover({ path: id, modifiedAt }: FileEntry): Promise<void> {
  const name = makeUniqueProjectName((await readLabel(id)) ?? 'Recovered project', namesBeside(id));
  await enlist(newProject(id, name, modifiedAt));
}

export async function loadProjects(): Promise<void> {
  const { files } = getServices();
  await files.makeFolder(projectsFolder());
  const [projects, folders] = await Promise.all([records.readAll(), files.list(projectsFolder())]);
  publish(projects);
  const known = new Set(projects.map((project) => project.id));
  for (const folder of folders) {
    if (folder.kind === 'folder' && !known.has(folder.path)) await recover(folder);
  }
}

function addProject(
  requestedName: string,
  placeFolder: (folder: string) => Promise<void>,
): Promise<Project> {
  return inTurn(async () => {
    const project = newProject(
      uuid(),
      makeUniqueProjectName(requestedName, namesBeside(null)),
      Date.now(),
    );
    await writeLabel(project.id, project.name);
    await getServices().files.makeFolder(projectsFolder());
    await placeFolder(projectFolder(project.id));
    return enlist(project);
  });
}

export function createProject(name: string): Promise<Project> {
  return addProject(name, (folder) => getServices().files.makeFolder(folder));
}

/** Makes a finished scratch folder a project in one atomic step. A taken name gets a suffix. */
export function adoptProject(requestedName: string, stagedFolder: string): Promise<Project> {
  return addProject(requestedName, (folder) => getServices().files.move(stagedFolder, folder));
}

export function updateProject(
  id: string,
  patch: Partial<Omit<Project, 'id' | 'rootPath' | 'createdAt'>>,
): Promise<void> {
  return inTurn(async () => {
    const project = getProject(id);
    if (!project) return;
    if (patch.name !== undefined) await writeLabel(id, patch.name);
    await records.write(id, { ...project, ...patch });
    publish([{ ...project, ...patch }, ...othersThan(id)]);
  });
}

/** For a feature that must stop its work or drop its records. A rejection cancels the delete. */
export function beforeProjectDelete(handler: (projectId: string) => Promise<void>): Unsubscribe {
  deleteHandlers.add(handler);
  return () => deleteHandlers.delete(handler);
}

/** Renames the directory away first, so that a crash cannot leave a partly deleted project. */
async function removeProjectDirectory(id: string): Promise<void> {
  const { files } = getServices();
  const directory = projectFolder(id);
  if (!(await files.stat(directory))) return;
  try {
    await inScratchFolder((scratch) => files.move(directory, `${scratch}/deleted`));
  } catch (error) {
    if (!hasErrorCode(error, 'no-space')) throw error;
    // A full disk has no space for the scratch directory, and deleting is how users free some.
    await files.remove(directory);
  }
}

export async function removeProject(id: string): Promise<void> {
  const { files } = getServices();
  for (const handler of deleteHandlers) await handler(id);
  await inTurn(async () => {
    await removeProjectDirectory(id);
    await files.remove(projectDataFolder(id));
    await records.remove(id);
    publish(othersThan(id));
  });
}
