import type { EditorTool } from '../editor';
export async function startJobs(): Promise<void> {}
export const jobsTool: EditorTool = { commands: [] };
export function JobsScreen(): null {
  return null;
}
export function JobDetailScreen(_props: { jobId: string }): null {
  return null;
}
export { extendJobs, finishedJobs, workbenchEvents } from './extensions';
export type { JobPartProps } from './extensions';
export { isFinished } from './job';
export type { Job } from './job';
