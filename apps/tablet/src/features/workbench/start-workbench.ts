import type { JobOptions, RuntimeEvent, WorkbenchEvent } from '@coilpad/contracts';
import { reportError } from '../../components';
import { getServices } from '../../services';
import { bufferChanges } from '../editor';
import { isPythonPath } from '../files';
import { extendJobs, finishedJobs, setHoldsRuntime, workbenchEvents, type Job } from '../jobs';
import { breakpointsToStartWith, followDebugger } from './debugger/debugger-actions';
import { rememberFailure } from './debugger/failures';
import { InputRow } from './InputRow';
import { AddPackageButton } from './packages/AddPackageButton';
import { DEBUG, EXPLORE } from './run-modes';
import { Sections } from './Sections';
import { afterMessage, newSession, type Session } from './session';
import { getSession, updateSession, useSessionStore } from './session-store';
import { finishTestRun, receiveTestMessage } from './tests/test-runs';
import { finishDrawing, receiveDrawing } from './turtle/drawing-store';

function beginSession(job: Job): Partial<JobOptions> {
  useSessionStore.setState({ session: newSession(job.id, job.options.mode === 'prompt') });
  return { breakpoints: breakpointsToStartWith(job) };
}

function trackSecretInput(events: RuntimeEvent[]): void {
  if (events.some((event) => 'waiting' in event && event.waiting === 'secret')) {
    updateSession({ hasReadSecret: true });
  }
}

function receiveMessage({ jobId, message }: WorkbenchEvent): void {
  const session = getSession();
  if (message.type === 'drawing') return receiveDrawing(jobId, message.steps);
  if (message.type === 'failed') {
    return rememberFailure(jobId, { ...message, hasReadSecret: !!session?.hasReadSecret });
  }
  if (message.type === 'tests-found' || message.type === 'test-result') {
    return receiveTestMessage(jobId, message);
  }
  if (session?.jobId === jobId) updateSession(afterMessage(session, message));
}

function holdsRuntime(session: Session | null): boolean {
  return !!session && (session.isPrompt || session.paused);
}

function finish({ id }: Job): void {
  if (getSession()?.jobId === id) useSessionStore.setState({ session: null });
  finishDrawing(id).catch((error) => reportError(error, 'The picture could not be kept'));
  finishTestRun(id).catch((error) => reportError(error, 'The test results could not be kept'));
}

export async function startWorkbench(): Promise<void> {
  extendJobs('workbench', {
    runModes: [DEBUG, EXPLORE],
    currentOptions: beginSession,
    Actions: AddPackageButton,
    Section: Sections,
    InputRow,
  });
  workbenchEvents.subscribe(receiveMessage);
  getServices().python.subscribe(trackSecretInput);
  finishedJobs.subscribe(finish);
  bufferChanges.subscribe(({ path }) => {
    if (getSession()?.edited === false && isPythonPath(path)) {
      updateSession({ edited: true });
    }
  });
  useSessionStore.subscribe(({ session }, { session: before }) => {
    const holds = holdsRuntime(session);
    if (session && holds !== holdsRuntime(before)) setHoldsRuntime(session.jobId, holds);
    followDebugger(session, before);
  });
}
