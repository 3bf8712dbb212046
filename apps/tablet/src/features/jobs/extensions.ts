import type { JobOptions, WorkbenchEvent } from '@coilpad/contracts';
import type { ComponentType } from 'react';
import { create } from 'zustand';
import { createSignal } from '../../services';
import type { Job } from './job';

export interface JobPartProps {
  job: Job;
}

/** Another way to start a script from the Run sheet. Its label becomes the job's `kind`. */
export interface RunMode {
  label: string;
  options: JobOptions;
  /** A reason to choose this mode, which the Run sheet shows while another is selected. */
  getHint?(): string | null;
}

/** What a later feature adds to jobs. A part renders nothing for a job that it does not concern. */
export interface JobExtension {
  runModes?: RunMode[];
  /**
   * Called as each job begins, plain runs and re-runs included, for what must be current, such as
   * breakpoints. The result is laid over the job's own options, and is not stored.
   */
  currentOptions?(job: Job): Partial<JobOptions> | Promise<Partial<JobOptions>>;
  /** Buttons beside Stop and Re-run. */
  Actions?: ComponentType<JobPartProps>;
  /** Drawn above the console. Sections share a scrolling area of at most 60% of the height. */
  Section?: ComponentType<JobPartProps>;
  /** Drawn below the console while the job runs, except while `input()` waits for an answer. */
  InputRow?: ComponentType<JobPartProps>;
}

export const useJobExtensions = create<Record<string, JobExtension>>(() => ({}));

export function extendJobs(name: string, extension: JobExtension): void {
  useJobExtensions.setState({ [name]: extension });
}

/** The running job's messages, in order with its output. */
export const workbenchEvents = createSignal<WorkbenchEvent>();

/** A job that has ended and been stored, with its final list of changed files. */
export const finishedJobs = createSignal<Job>();
