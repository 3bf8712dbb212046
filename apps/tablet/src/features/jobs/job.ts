import type { JobOptions } from '@coilpad/contracts';
import * as v from 'valibot';

export const JOB_STATUSES = ['queued', 'running', 'succeeded', 'failed', 'stopped'] as const;

export const jobSchema = v.object({
  id: v.string(),
  projectId: v.string(),
  /** Empty for a job with no script, such as a prompt. */
  scriptPath: v.string(),
  args: v.array(v.string()),
  /** Where the script finds its attachments, such as `inputs/sales.csv`. */
  inputFiles: v.array(v.string()),
  /** What lists call a job that is not a plain run, such as "Debug". */
  kind: v.nullable(v.string()),
  options: v.custom<JobOptions>((value) => typeof value === 'object' && value !== null),
  rerunOf: v.nullable(v.string()),
  status: v.picklist(JOB_STATUSES),
  exitCode: v.nullable(v.number()),
  createdAt: v.number(),
  startedAt: v.nullable(v.number()),
  endedAt: v.nullable(v.number()),
  durationMs: v.nullable(v.number()),
  truncated: v.boolean(),
  /** The class of the exception that failed the job. */
  exception: v.nullable(v.string()),
  /** The first of the `changedFileCount` files that the run wrote. It grows during the run. */
  changedFiles: v.array(v.object({ path: v.string(), change: v.picklist(['created', 'changed']) })),
  changedFileCount: v.number(),
});

export type Job = v.InferOutput<typeof jobSchema>;
export type JobStatus = Job['status'];
export type ChangedFile = Job['changedFiles'][number];

type JobPlan = Pick<
  Job,
  'id' | 'projectId' | 'scriptPath' | 'args' | 'inputFiles' | 'kind' | 'options' | 'rerunOf'
>;

export type JobStep =
  | { type: 'begin' }
  | { type: 'stop' }
  /** The code is null when Python never gave one, as when the app ended first. */
  | { type: 'exit'; exitCode: number | null };

export function newJob(plan: JobPlan, now: number): Job {
  return {
    ...plan,
    status: 'queued',
    exitCode: null,
    createdAt: now,
    startedAt: null,
    endedAt: null,
    durationMs: null,
    truncated: false,
    exception: null,
    changedFiles: [],
    changedFileCount: 0,
  };
}

export function isFinished(job: Job): boolean {
  return job.status !== 'queued' && job.status !== 'running';
}

/** The job after a step. A step that its status does not allow changes nothing. */
export function advance(job: Job, step: JobStep, now: number): Job {
  if (isFinished(job)) return job;
  if (step.type === 'stop') return end(job, 'stopped', now);
  if (step.type === 'begin') {
    return job.status === 'queued' ? { ...job, status: 'running', startedAt: now } : job;
  }
  if (job.status !== 'running') return job;
  const { exitCode } = step;
  return end({ ...job, exitCode }, exitCode === 0 ? 'succeeded' : 'failed', now);
}

function end(job: Job, status: JobStatus, now: number): Job {
  if (job.startedAt === null) return { ...job, status, endedAt: now };
  // The clock can be set back during a run.
  const endedAt = Math.max(now, job.startedAt);
  return { ...job, status, endedAt, durationMs: endedAt - job.startedAt };
}

/** Such as "main.py", "Debug · main.py" or "Prompt". */
export function jobTitle(job: Job): string {
  return [job.kind, job.scriptPath].filter(Boolean).join(' · ');
}
