import { utf8toString } from '@exodus/bytes/utf8.js';
import * as v from 'valibot';
import { getServices, projectDataFolder, writeJsonFile } from '../../services';

const schema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.literal(1), name: v.string() }),
);

const labelPath = (projectId: string): string => `${projectDataFolder(projectId)}/label.json`;

/** Keeps a second copy of the name on disk, for the day that the project's record is lost. */
export function writeLabel(projectId: string, name: string): Promise<void> {
  return writeJsonFile(labelPath(projectId), { version: 1, name });
}

export async function readLabel(projectId: string): Promise<string | null> {
  try {
    return v.parse(schema, utf8toString(await getServices().files.read(labelPath(projectId)))).name;
  } catch {
    return null;
  }
}
