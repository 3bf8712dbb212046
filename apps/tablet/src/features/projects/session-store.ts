import type { Unsubscribe } from '@coilpad/contracts';
import * as v from 'valibot';
import { create } from 'zustand';
import { reportError } from '../../components';
import { showTab } from '../../navigation/navigate';
import { defineRecords, getServices, projectFolder } from '../../services';
import { runCounted } from '../unlock';
import { getProject, loadProjects, removeProject, updateProject } from './projects-store';

interface Session {
  /** The project of the present coding session. */
  projectId: string | null;
  /** False while the user looks at the list without having closed the project. */
  editorShown: boolean;
}

const records = defineRecords({
  kind: 'session',
  noun: 'open-project record',
  version: 1,
  schema: v.object({ projectId: v.string() }),
});
const closeHandlers = new Set<(projectId: string) => Promise<boolean>>();

const useSession = create<Session>(() => ({ projectId: null, editorShown: false }));

export function useOpenProjectId(): string | null {
  return useSession((session) => session.projectId);
}

export function getOpenProjectId(): string | null {
  return useSession.getState().projectId;
}

export function useEditorShown(): boolean {
  return useSession((session) => session.editorShown);
}

/** Shows the list and keeps the session going. */
export function showProjectList(): void {
  useSession.setState({ editorShown: false });
}

export function onOpenProjectChange(listener: (projectId: string | null) => void): Unsubscribe {
  return useSession.subscribe(({ projectId }, previous) => {
    if (projectId !== previous.projectId) listener(projectId);
  });
}

/** The handler resolves to false to keep the project open, as when text could not be saved. */
export function beforeProjectClose(handler: (projectId: string) => Promise<boolean>): Unsubscribe {
  closeHandlers.add(handler);
  return () => closeHandlers.delete(handler);
}

/** Loads the list, and takes up the session that the app's end cut off, at no cost. */
export async function startProjects(): Promise<void> {
  const [session] = await Promise.all([records.read('current'), loadProjects()]);
  const projectId = session && getProject(session.projectId) ? session.projectId : null;
  useSession.setState({ projectId, editorShown: projectId !== null });
}

/** Ends the coding session. Resolves to false if the project had to stay open. */
export async function closeProject(): Promise<boolean> {
  const projectId = getOpenProjectId();
  if (projectId === null) return true;
  for (const handler of closeHandlers) {
    if (!(await handler(projectId))) return false;
  }
  await records.remove('current').catch(reportError);
  useSession.setState({ projectId: null, editorShown: false });
  return true;
}

async function beginSession(projectId: string, count: () => Promise<void>): Promise<boolean> {
  if (!getProject(projectId)) throw new Error('This project no longer exists.');
  await getServices().files.makeFolder(projectFolder(projectId));
  if (!(await closeProject())) return false;
  await count();
  // A full disk must not keep users from the files that they need to delete.
  await Promise.all([
    records.write('current', { projectId }),
    updateProject(projectId, { lastOpenedAt: Date.now() }),
  ]).catch(reportError);
  return true;
}

/** Shows a project in the Editor, counting a coding session unless it is already the open one. */
export async function openProject(projectId: string): Promise<boolean> {
  const inSession =
    projectId === getOpenProjectId() ||
    (await runCounted('codingSessions', (count) => beginSession(projectId, count)));
  if (!inSession) return false;
  useSession.setState({ projectId, editorShown: true });
  showTab('Projects');
  return true;
}

/** Removes a project for good, with its jobs, history and deleted files. */
export async function deleteProject(projectId: string): Promise<void> {
  if (projectId !== getOpenProjectId() || (await closeProject())) await removeProject(projectId);
}
