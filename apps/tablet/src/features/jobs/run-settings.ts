import * as v from 'valibot';
import { defineRecords } from '../../services';
import type { Attachment } from './inputs';
import type { Job } from './job';

/** What the Run sheet holds for one script. */
export interface RunSettings {
  entry: string;
  argumentText: string;
  inputs: Attachment[];
}

const records = defineRecords({
  kind: 'run-settings',
  noun: 'set of run settings',
  version: 1,
  schema: v.object({
    entry: v.string(),
    argumentText: v.string(),
    inputs: v.array(
      v.variant('source', [
        v.object({ name: v.string(), source: v.literal('project'), path: v.string() }),
        v.object({ name: v.string(), source: v.literal('job'), jobId: v.string() }),
      ]),
    ),
  }),
});

/** What was entered in a sheet that closed without a run. */
const drafts = new Map<string, RunSettings>();

function keyOf(projectId: string, entry: string): string {
  return `${projectId}/${entry}`;
}

export async function readRunSettings(projectId: string, entry: string): Promise<RunSettings> {
  const key = keyOf(projectId, entry);
  return drafts.get(key) ?? (await records.read(key)) ?? { entry, argumentText: '', inputs: [] };
}

export function keepDraft(projectId: string, settings: RunSettings): void {
  drafts.set(keyOf(projectId, settings.entry), settings);
}

/** A picked file cannot be reached again, so it is remembered as the copy that `job` keeps. */
export function rememberRunSettings(job: Job, settings: RunSettings): Promise<void> {
  const key = keyOf(job.projectId, settings.entry);
  drafts.delete(key);
  return records.write(key, {
    ...settings,
    inputs: settings.inputs.map((input) =>
      input.source === 'project' ? input : { name: input.name, source: 'job', jobId: job.id },
    ),
  });
}

export async function forgetRunSettings(projectId: string): Promise<void> {
  const stored = await records.readAll(keyOf(projectId, ''));
  await records.remove(...stored.map(({ entry }) => keyOf(projectId, entry)));
}
