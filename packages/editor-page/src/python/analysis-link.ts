import type { EditorState } from '@codemirror/state';
import { ViewPlugin } from '@codemirror/view';
import type { Answers } from '../analysis/questions';
import { identity } from '../document-state';
import type { AnalysisWorker } from '../workers/analysis.worker';
import { WorkerLink } from '../workers/worker-link';
import { projectFiles, readProjectFile } from './project-files';

/** Long enough for a newly shown file to be painted first. */
const WARM_UP_DELAY_MS = 50;

const link = new WorkerLink<AnalysisWorker>('analysis', {
  milliseconds: 30_000,
  message: 'The file takes too long to analyse.',
});

/** Asks the worker about a place in a Python document, handing it the project files it turns out to need. */
export async function askAnalysis<Question extends keyof Answers>(
  state: EditorState,
  question: Question,
  offset: number,
): Promise<Answers[Question]> {
  const files = new Map<string, string>();
  const inquiry = {
    question,
    path: state.facet(identity).path,
    offset,
    projectPaths: projectFiles(),
    files,
  };
  for (;;) {
    const { answer, missing } = await link.ask('inquire', inquiry, state.doc);
    if (missing.length === 0) return answer as Answers[Question];
    await Promise.all(missing.map(async (path) => files.set(path, await readProjectFile(path))));
  }
}

/** Has the worker read a file when it is shown, so that the first suggestions come at once. */
export const analysisWarmUp = ViewPlugin.define((view) => {
  // A failure shows again, and is reported, when the user asks for something.
  const warmUp = (): unknown => askAnalysis(view.state, 'libraryName', 0).catch(() => null);
  const timer = setTimeout(warmUp, WARM_UP_DELAY_MS);
  return { destroy: () => clearTimeout(timer) };
});
