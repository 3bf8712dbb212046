import type { Repo, RepoHost } from '@coilpad/contracts';
import * as v from 'valibot';
import { readJson, repoPath } from './http';
import type { Rest } from './rest';

const repository = v.pipe(
  v.object({
    full_name: v.string(),
    description: v.nullable(v.string()),
    private: v.boolean(),
    default_branch: v.string(),
    archived: v.boolean(),
    permissions: v.optional(v.object({ push: v.boolean() })),
  }),
  v.transform((reply): Repo => ({
    name: reply.full_name,
    description: reply.description,
    isPrivate: reply.private,
    defaultBranch: reply.default_branch,
    canPush: !reply.archived && reply.permissions?.push !== false,
  })),
);

export function repoCalls(rest: Rest): Pick<RepoHost, 'listRepos' | 'getRepo' | 'createRepo'> {
  return {
    async listRepos() {
      // A push between two requests shifts the pages, so a repository can come twice.
      const repos = new Map<string, Repo>();
      for (let page = 1; ; page += 1) {
        const reply = await rest.call(`/user/repos?per_page=100&sort=pushed&page=${page}`);
        for (const repo of readJson(reply, v.array(repository))) repos.set(repo.name, repo);
        if (!reply.headers.link?.includes('rel="next"')) return [...repos.values()];
      }
    },
    getRepo: async (repo) => readJson(await rest.call(`/repos/${repoPath(repo)}`), repository),
    createRepo: async ({ name, isPrivate }) =>
      readJson(await rest.call('/user/repos', { name, private: isPrivate }), repository),
  };
}
