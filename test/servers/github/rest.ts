import { gitBytes, tryGit } from './git';
import { failure, json, type Reply } from './reply';
import type { Repositories } from './repositories';
import {
  branchShape,
  comparisonShape,
  gitCommitShape,
  LOGIN,
  repoShape,
  userShape,
} from './shapes';

export interface RestRequest {
  url: URL;
  accept: string;
  /** Null for a GET. */
  body: { name: string; private?: boolean } | null;
  /** Entries after which a recursive listing is cut short. */
  treeLimit: number;
}

const NOT_FOUND = failure(404, 'Not Found');

function describeRepo(repos: Repositories, url: URL, name: string) {
  return repoShape(url.href, name, repos.privacy.get(name) ?? false, 'main');
}

function listRepos(repos: Repositories, url: URL): Reply {
  const perPage = Math.min(Number(url.searchParams.get('per_page') ?? 30), 100);
  const page = Number(url.searchParams.get('page') ?? 1);
  const names = [...repos.privacy.keys()].reverse();
  const next = `<${url.origin}${url.pathname}?per_page=${perPage}&page=${page + 1}>; rel="next"`;
  return json(
    names.slice((page - 1) * perPage, page * perPage).map((name) => describeRepo(repos, url, name)),
    200,
    page * perPage < names.length ? { Link: next } : {},
  );
}

function createRepo(repos: Repositories, url: URL, name: string, isPrivate = false): Reply {
  if (repos.privacy.has(name)) {
    const message = 'name already exists on this account';
    return failure(422, 'Repository creation failed.', {
      errors: [{ resource: 'Repository', code: 'custom', field: 'name', message }],
    });
  }
  repos.create(name, isPrivate);
  return json(describeRepo(repos, url, name), 201);
}

function readTree(folder: string, sha: string, { url, treeLimit }: RestRequest): Reply {
  const depth = url.searchParams.has('recursive') ? ['-r', '-t'] : [];
  const listing = tryGit(folder, 'ls-tree', '-z', '--long', ...depth, sha);
  if (listing === null) return NOT_FOUND;
  const tree = [...listing.matchAll(/(\d+) (\w+) (\w+) +(\S+)\t([^\0]+)/g)].map(
    ([, mode, type, id, size, path]) => ({
      path,
      mode,
      type,
      sha: id,
      ...(type === 'blob' && { size: Number(size) }),
    }),
  );
  const truncated = depth.length > 0 && tree.length > treeLimit;
  return json({ sha, url: url.href, truncated, tree: truncated ? tree.slice(0, treeLimit) : tree });
}

function readObject(folder: string, route: string, id: string, request: RestRequest): Reply {
  const { href } = request.url;
  const commitAndTree = (name: string) =>
    tryGit(folder, 'log', '-1', '--format=%H %T', name, '--')?.split(' ') as
      [string, string] | undefined;

  if (route === 'branches') {
    const found = commitAndTree(`refs/heads/${id}`);
    return found ? json(branchShape(href, id, ...found)) : failure(404, 'Branch not found');
  }
  if (route === 'git/commits') {
    const found = commitAndTree(id);
    if (found) return json(gitCommitShape(href, ...found));
    return tryGit(folder, 'show-ref') ? NOT_FOUND : failure(409, 'Git Repository is empty.');
  }
  if (route === 'compare') {
    const counts = tryGit(folder, 'rev-list', '--left-right', '--count', id);
    const [behind = 0, ahead = 0] = counts?.split('\t').map(Number) ?? [];
    return counts ? json(comparisonShape(href, id.slice(0, 40), ahead, behind)) : NOT_FOUND;
  }
  if (route === 'git/trees') return readTree(folder, id, request);
  if (tryGit(folder, 'cat-file', '-e', id) === null) return NOT_FOUND;
  const bytes = gitBytes(folder, ['cat-file', 'blob', id]);
  if (request.accept === 'application/vnd.github.raw+json') return { status: 200, body: bytes };
  const content = bytes.toString('base64');
  return json({ sha: id, node_id: id, url: href, size: bytes.length, encoding: 'base64', content });
}

/** Answers a call below `/api`. */
export function answerRest(repos: Repositories, request: RestRequest): Reply {
  const { url, body } = request;
  if (url.pathname === '/api/user') return json(userShape(url.href));
  if (url.pathname === '/api/user/repos') {
    return body ? createRepo(repos, url, body.name, body.private) : listRepos(repos, url);
  }
  const [, owner, name = '', route, id = ''] =
    /^\/api\/repos\/([^/]+)\/([^/]+)(?:\/(branches|compare|zipball|git\/(?:commits|trees|blobs))\/(.+))?$/.exec(
      url.pathname,
    ) ?? [];
  if (owner !== LOGIN || !repos.privacy.has(name)) return NOT_FOUND;
  if (route === undefined) return json(describeRepo(repos, url, name));
  if (route === 'zipball') {
    return { status: 302, headers: { Location: `${url.origin}/archives/${name}/${id}` } };
  }
  return readObject(repos.folderOf(name), route, decodeURIComponent(id), request);
}
