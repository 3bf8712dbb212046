import * as v from 'valibot';
import { acceptableName, freeName, nameProblem } from '../files';

const MAX_NAME_LENGTH = 64;

/** Characters kept free for a suffix such as " 12". */
const SUFFIX_LENGTH = 5;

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

/** The nearest valid name that is not in `otherNames`, for a `name` that the user did not type. */
export function makeUniqueProjectName(name: string, otherNames: readonly string[]): string {
  if (!projectNameProblem(name, otherNames)) return name;
  const truncated = [...name.normalize()].slice(0, MAX_NAME_LENGTH - SUFFIX_LENGTH).join('');
  return freeName(acceptableName(truncated, 'Project'), otherNames, 'folder');
}
