import type { ExitEvent, JobOptions, OutputStream, RuntimeEvent } from '@coilpad/contracts';
import { reportError } from '../../components';
import { describeError, getServices, projectFolder } from '../../services';
import { finishedJobs, useJobExtensions, workbenchEvents } from './extensions';
import { placeInputs } from './inputs';
import { advance, isFinished, type ChangedFile, type Job, type JobStep } from './job';
import { closeLog, openLog } from './job-output';
import { publishJob, storeJob, updateActivity, useJobStore } from './job-store';
import type { OutputLog } from './output/output-log';
import { findTraceback } from './output/traceback';
import { watchProject } from './project-watch';
import { checkReadyToRun } from './readiness';

/** Milliseconds after Stop at which the job shows as stopped, just ahead of the kill at 3 s. */
const STOP_DEADLINE_MS = 2700;

/** Changed files that a job's record lists by name, which keeps the record small. */
const MOST_LISTED_FILES = 200;

/** One job from its creation to its stored end. */
export class JobRun {
  private readonly log: OutputLog;
  private inPython = false;
  private stopRequested = false;
  private stopTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(public job: Job) {
    this.log = openLog(job);
    publishJob(job);
  }

  echo(stream: OutputStream, text: string): void {
    this.log.write(stream, text, Date.now() - (this.job.startedAt ?? Date.now()));
  }

  /** Resolves once the runtime is free and the job is stored. It never rejects. */
  async execute(): Promise<void> {
    let stopWatching: (() => Promise<void>) | undefined;
    let exit: ExitEvent | undefined;
    try {
      await checkReadyToRun(this.job);
      await placeInputs(this.job, (path) =>
        this.echo('system', `The earlier ${path} is now in Recently deleted.\n`),
      );
      const options = await this.currentOptions();
      stopWatching = await watchProject(this.job.projectId, (files) => this.listChanges(files));
      if (!this.stopRequested) exit = await this.runInPython(options);
    } catch (error) {
      this.take({ type: 'begin' });
      this.echo('system', `This job could not start. ${describeError(error)}\n`);
    }
    if (exit?.needsRestart) {
      this.echo('system', 'This script would not stop, so Python was halted.\n');
      useJobStore.setState({ needsRestart: true });
    }
    const stopped = this.stopRequested || exit?.stopped;
    await this.end(stopped ? { type: 'stop' } : { type: 'exit', exitCode: exit?.exitCode ?? null });
    const ended = this.job;
    await stopWatching?.().catch(reportError);
    if (this.job !== ended) await storeJob(this.job).catch(reportError);
    finishedJobs.emit(this.job);
  }

  /** Asks a job that is executing to stop. */
  stop(): void {
    if (this.stopRequested || isFinished(this.job)) return;
    this.stopRequested = true;
    if (this.inPython) getServices().python.stop(this.job.id);
    this.stopTimer = setTimeout(() => this.take({ type: 'stop' }), STOP_DEADLINE_MS);
    updateActivity(this.job.id, { stopping: true, waiting: null });
  }

  /** Ends a job that never got the runtime. */
  async cancel(reason: string): Promise<void> {
    this.echo('system', `${reason}\n`);
    await this.end({ type: 'stop' });
    finishedJobs.emit(this.job);
  }

  private async currentOptions(): Promise<JobOptions> {
    let { options } = this.job;
    for (const extension of Object.values(useJobExtensions.getState())) {
      options = { ...options, ...(await extension.currentOptions?.(this.job)) };
    }
    return options;
  }

  private async runInPython(options: JobOptions): Promise<ExitEvent | undefined> {
    const { python } = getServices();
    const { id, projectId, scriptPath, args, inputFiles } = this.job;
    this.take({ type: 'begin' });
    // Stored first, so that a script which ends the app is known to have run.
    await storeJob(this.job);
    if (this.stopRequested) return undefined;
    return new Promise((resolve, reject) => {
      const unsubscribe = python.subscribe((events) => {
        for (const event of events) {
          if (event.jobId !== id) continue;
          if ('exitCode' in event) leave(() => resolve(event));
          else this.receive(event);
        }
      });
      const leave = (settle: () => void): void => {
        this.inPython = false;
        unsubscribe();
        settle();
      };
      this.inPython = true;
      python
        .start(id, scriptPath, args, projectFolder(projectId), { ...options, inputFiles })
        .catch((error: unknown) => leave(() => reject(error)));
    });
  }

  private receive(event: Exclude<RuntimeEvent, ExitEvent>): void {
    if ('stream' in event) return this.log.write(event.stream, event.text, event.t);
    if ('message' in event) return workbenchEvents.emit(event);
    this.log.pauses.emit();
    if (!this.stopRequested) updateActivity(event.jobId, { waiting: event.waiting });
  }

  private listChanges(files: ChangedFile[]): void {
    this.update({
      changedFiles: files.slice(0, MOST_LISTED_FILES),
      changedFileCount: files.length,
    });
  }

  private async end(step: JobStep): Promise<void> {
    const now = Date.now();
    const output = this.log.read();
    updateActivity(this.job.id, { waiting: null, holdsRuntime: false });
    await closeLog(this.job.id).catch(reportError);
    const ended = advance(this.job, step, now);
    const traceback = ended.status === 'failed' ? findTraceback(output) : null;
    clearTimeout(this.stopTimer);
    this.update({ ...ended, truncated: output.truncated, exception: traceback?.exception ?? null });
    await storeJob(this.job).catch(reportError);
  }

  private take(step: JobStep): void {
    this.update(advance(this.job, step, Date.now()));
  }

  private update(patch: Partial<Job>): void {
    this.job = { ...this.job, ...patch };
    publishJob(this.job);
  }
}
