import type { AiFile } from '@coilpad/contracts';
import { countOf } from '../../../services';
import { readCurrentText } from '../../editor';
import { baseName } from '../../files';

/** About 100,000 tokens, which every provider's current models can read. */
const FILE_LIMIT_CHARACTERS = 400_000;

/** The file as the user sees it, with edits that are not saved yet. */
export async function requireText(projectId: string, path: string): Promise<string> {
  const file = await readCurrentText(projectId, path);
  if (file.kind === 'text') return file.text;
  const problem = file.kind === 'too-large' ? 'is too large' : 'cannot be read as text';
  throw new Error(`“${baseName(path)}” ${problem}, so AI cannot work on it.`);
}

export async function readFileToSend(projectId: string, path: string): Promise<AiFile> {
  const text = await requireText(projectId, path);
  if (text.length <= FILE_LIMIT_CHARACTERS) return { path, text };
  const limit = countOf(FILE_LIMIT_CHARACTERS, 'character');
  throw new Error(`“${baseName(path)}” is too large to include. The limit is ${limit}.`);
}
