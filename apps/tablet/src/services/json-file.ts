import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { writeAtomically } from './atomic-write';
import { getServices } from './current';

/** Writes `value` to `path` atomically as JSON, and creates any missing parent directories. */
export async function writeJsonFile(path: string, value: unknown): Promise<void> {
  const bytes = utf8fromStringLoose(JSON.stringify(value));
  await getServices().files.makeFolder(path.slice(0, path.lastIndexOf('/')));
  await writeAtomically(path, bytes);
}
