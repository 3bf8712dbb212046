import * as v from 'valibot';
import { freeName, nameProblem } from '../files';

const MAX_NAME_LENGTH = 64;

/** Characters kept free for a suffix such as " 12". */
const SUFFIX_ROOM = 5;

export const projectSchema = v.object({
  id: v.string(),
  name: v.string(),
  /** Relative to the documents folder. */
  rootPath: v.string(),
  createdAt: v.number(),
  lastOpenedAt: v.number(),
  /** `owner/name`. */
  remoteRepo: v.nullable(v.string()),
  remoteBranch: v.string(),
  lastPushedCommit: v.nullable(v.string()),
});

export type Project = v.InferOutput<typeof projectSchema>;

export function newProject(id: string, name: string, time: number): Project {
  return {
    id,
    name,
    rootPath: `projects/${id}`,
    createdAt: time,
    lastOpenedAt: time,
    remoteRepo: null,
    remoteBranch: 'main',
    lastPushedCommit: null,
  };
}

export function projectNameProblem(name: string, otherNames: readonly string[]): string | null {
  if ([...name.normalize()].length > MAX_NAME_LENGTH)
    return `A name can have at most ${MAX_NAME_LENGTH} characters.`;
  return nameProblem(name, otherNames);
}

/** The nearest valid name that is free, for a name that the user did not type. */
export function freeProjectName(wanted: string, otherNames: readonly string[]): string {
  if (!projectNameProblem(wanted, otherNames)) return wanted;
  const characters = [...wanted.normalize()].slice(0, MAX_NAME_LENGTH - SUFFIX_ROOM);
  const cleaned = characters
    .map((character) => (nameProblem(`x${character}`, []) ? '-' : character))
    .join('')
    .trim();
  return freeName(nameProblem(cleaned, []) ? 'Project' : cleaned, otherNames, 'folder');
}
