import { getServices } from '../../services';
import type { Job } from './job';
import { jobDataFolder } from './job-store';
import { readOutputFile, replaceOutputFile } from './output/output-file';
import { OutputLog } from './output/output-log';
import type { Output } from './output/scrollback';
import { plainText, type Span } from './output/span';
import { findTraceback, type Traceback } from './output/traceback';

type JobKey = Pick<Job, 'id' | 'projectId'>;

export const TRUNCATION_NOTICE = 'Output truncated. A job keeps its last 1 MB.';

/** The logs of jobs that have not ended. Every other job's output is only in its file. */
const openLogs = new Map<string, OutputLog>();

function outputPath(job: JobKey): string {
  return `${jobDataFolder(job)}/output.jsonl`;
}

function spansOf(output: Output): Span[] {
  return output.blocks.flatMap((block) => block.spans);
}

export function openLog(job: JobKey): OutputLog {
  const log = new OutputLog(outputPath(job));
  openLogs.set(job.id, log);
  return log;
}

export function getOpenLog(jobId: string): OutputLog | undefined {
  return openLogs.get(jobId);
}

/** A log that cannot be saved stays open, so that it can still be read and copied. */
export async function closeLog(jobId: string): Promise<void> {
  await openLogs.get(jobId)?.close();
  openLogs.delete(jobId);
}

export async function readOutput(job: JobKey): Promise<Output> {
  return openLogs.get(job.id)?.read() ?? readOutputFile(outputPath(job));
}

/** What the console shows, without its colours. */
export async function readOutputText(job: JobKey): Promise<string> {
  const output = await readOutput(job);
  return (output.truncated ? `[${TRUNCATION_NOTICE}]\n` : '') + plainText(spansOf(output));
}

export async function readTraceback(job: JobKey): Promise<Traceback | null> {
  return findTraceback(await readOutput(job));
}

/** Adds a line from the app to a stored output. Resolves to whether that output is truncated. */
export async function addClosingLine(job: JobKey, line: string): Promise<boolean> {
  const output = await readOutput(job);
  const { truncated } = output;
  const spans = spansOf(output);
  const last = spans.at(-1);
  const lineBreak = !last || last.text.endsWith('\n') ? '' : '\n';
  spans.push({ stream: 'system', text: `${lineBreak}${line}\n`, t: last?.t ?? 0, style: '' });
  await replaceOutputFile(outputPath(job), { truncated, spans, line: [] });
  return truncated;
}

/** The last moment at which a job is known to have been alive, or null if it printed nothing. */
export async function lastOutputTime(job: JobKey): Promise<number | null> {
  const stat = await getServices().files.stat(outputPath(job));
  return stat && Math.round(stat.modifiedAt);
}
