import type { JobOptions } from '@coilpad/contracts';
import { v4 as uuid } from 'uuid';
import { getServices } from '../../services';
import { runCounted } from '../unlock';
import { attachmentsOf, inputPath, keepInputs, type Attachment } from './inputs';
import { newJob, type Job } from './job';
import { enqueue } from './job-queue';
import { forgetJobs, jobDataFolder, storeJob, useJobStore } from './job-store';
import { checkReadyToRun, NEEDS_RESTART } from './readiness';

export interface JobRequest {
  projectId: string;
  /** The script's path, or empty for a job with none. */
  entry: string;
  args?: string[];
  inputs?: Attachment[];
  options?: JobOptions;
  /** What lists call a job that is not a plain run. */
  kind?: string | null;
  rerunOf?: string;
}

/** The same run again, on the current code and the job's own copies of its inputs. */
export function requestToRerun(job: Job): JobRequest {
  const { projectId, scriptPath: entry, args, options, kind } = job;
  return { projectId, entry, args, options, kind, inputs: attachmentsOf(job), rerunOf: job.id };
}

/**
 * Creates a job, counts it and queues it. Resolves to undefined if the free tier is used up.
 * Rejects with a message for the user, having counted and kept nothing.
 */
export async function createJob(request: JobRequest): Promise<Job | undefined> {
  if (useJobStore.getState().needsRestart) throw new Error(NEEDS_RESTART);
  const { projectId, args = [], inputs = [], options = {}, kind = null, rerunOf = null } = request;
  const inputFiles = inputs.map((input) => inputPath(input.name));
  const plan = { projectId, scriptPath: request.entry, args, inputFiles, options, kind, rerunOf };

  return runCounted('jobs', async (count) => {
    const job = newJob({ id: uuid(), ...plan }, Date.now());
    await checkReadyToRun(job);
    try {
      await keepInputs(job, inputs);
      await storeJob(job);
      await count();
    } catch (error) {
      await Promise.allSettled([
        forgetJobs([job.id]),
        getServices().files.remove(jobDataFolder(job)),
      ]);
      throw error;
    }
    enqueue(job);
    return job;
  });
}
