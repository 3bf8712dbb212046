import type { AiContext, AiFile } from '@coilpad/contracts';

export interface Message {
  role: 'user' | 'assistant';
  content: string;
}

export const INSTRUCTIONS = [
  'You help a developer in Coilpad, a code editor for tablets.',
  'Python scripts run on Python 3.12 with its standard library; pip, subprocesses and compiled packages are not available.',
  'Web pages are plain HTML, CSS and JavaScript with no build step.',
  'Put all code in fenced blocks that name their language, with a fence longer than any run of backticks in the code.',
  'When you change a file you were given, return the whole file in one block with nothing left out, because the block may replace the file.',
  'Keep explanations short.',
].join(' ');

/** The fence outruns every run of backticks in the file, so its text cannot end the block. */
function quoteFile({ path, text }: AiFile): string {
  let longestRun = 2;
  for (const [run] of text.matchAll(/`{3,}/g)) longestRun = Math.max(longestRun, run.length);
  const fence = '`'.repeat(longestRun + 1);
  const lines = text.endsWith('\n') ? text : `${text}\n`;
  return `The current file is ${path}:\n${fence}\n${lines}${fence}`;
}

/** The file goes with the newest prompt only, so a model never sees two versions of it. */
export function toMessages(
  prompt: string,
  { history, file }: Pick<AiContext, 'history' | 'file'>,
): Message[] {
  return [
    ...history.flatMap((exchange): Message[] => [
      { role: 'user', content: exchange.prompt },
      { role: 'assistant', content: exchange.reply },
    ]),
    { role: 'user', content: file ? `${quoteFile(file)}\n\n${prompt}` : prompt },
  ];
}
