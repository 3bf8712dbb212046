import type { JobBreakpoint, Resumption, StackFrame, WorkbenchCommand } from '@coilpad/contracts';
import { getServices } from '../../../services';
import { getBreakpoints, showExecutionLine } from '../../editor';
import { getJob, sendJobCommand, type Job } from '../../jobs';
import { getOpenProjectId } from '../../projects';
import type { Session } from '../session';
import { getSession, updateSession } from '../session-store';

/** What Python calls the file of a statement typed at the prompt. */
const TYPED = '<stdin>';

let sentBreakpoints: JobBreakpoint[] = [];

function isInOpenProject(jobId: string): boolean {
  return getJob(jobId)?.projectId === getOpenProjectId();
}

/** Code that is running reads its commands only when it is interrupted. */
function tellDebugger({ jobId, paused }: Session, command: WorkbenchCommand): void {
  sendJobCommand(jobId, command);
  if (!paused) getServices().python.interrupt(jobId);
}

export function breakpointsToStartWith(job: Job): JobBreakpoint[] {
  sentBreakpoints = isInOpenProject(job.id) ? getBreakpoints() : [];
  return sentBreakpoints;
}

/** Hands the Editor's breakpoints to the debugger, if they have changed. */
export function syncBreakpoints(): void {
  const session = getSession();
  const breakpoints = getBreakpoints();
  if (!session?.debugging || !isInOpenProject(session.jobId)) return;
  if (breakpoints === sentBreakpoints) return;
  sentBreakpoints = breakpoints;
  tellDebugger(session, { type: 'breakpoints', breakpoints });
}

export function canResume(session: Session | null): session is Session {
  return !!session?.paused && session.phase === 'ready';
}

export function canPause(session: Session | null): session is Session {
  return !!session?.debugging && !session.paused;
}

export function resume(how: Resumption): void {
  const session = getSession();
  if (!canResume(session)) return;
  syncBreakpoints();
  tellDebugger(session, { type: 'resume', how });
  updateSession({ paused: false, phase: 'busy' });
}

export function pause(): void {
  const session = getSession();
  if (canPause(session)) tellDebugger(session, { type: 'pause' });
}

function shownFrame(session: Session | null): StackFrame | undefined {
  return session?.paused ? session.lastPause?.frames[session.frame] : undefined;
}

/** Keeps the Editor's marked line on the chosen frame. */
export function followDebugger(session: Session | null, before: Session | null): void {
  const frame = shownFrame(session);
  if (frame === shownFrame(before)) return;
  const inEditor = session && frame && frame.path !== TYPED && isInOpenProject(session.jobId);
  showExecutionLine(inEditor ? { path: frame.path, line: frame.line } : null);
}
