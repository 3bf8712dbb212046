import type { Job, JobStatus } from './job';

/** Null matches everything. */
export interface JobFilter {
  status: JobStatus | null;
  projectId: string | null;
}

/** The matching jobs, newest first. */
export function filterJobs(jobs: Iterable<Job>, { status, projectId }: JobFilter): Job[] {
  return [...jobs]
    .filter((job) => (status ?? job.status) === job.status)
    .filter((job) => (projectId ?? job.projectId) === job.projectId)
    .sort((first, second) => second.createdAt - first.createdAt);
}
