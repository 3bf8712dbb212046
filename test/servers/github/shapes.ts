/** Replies with every field that GitHub's OpenAPI description requires. */

export const LOGIN = 'test-user';
const TIME = '2026-01-01T00:00:00Z';

function filled(names: string, value: unknown, suffix = '') {
  return Object.fromEntries(names.split(/\s+/).map((name) => [name + suffix, value]));
}

function owner(url: string) {
  return {
    ...filled(
      'avatar events followers following gists html organizations received_events repos starred subscriptions',
      url,
      '_url',
    ),
    id: 42,
    node_id: 'U_42',
    login: LOGIN,
    gravatar_id: '',
    site_admin: false,
    type: 'User',
    url,
  };
}

export function userShape(url: string) {
  return {
    ...owner(url),
    ...filled('bio blog company email hireable location', null),
    ...filled('followers following public_gists public_repos', 0),
    ...filled('created_at updated_at', TIME),
    name: 'Test User',
  };
}

export function repoShape(url: string, name: string, isPrivate: boolean, defaultBranch: string) {
  return {
    ...filled(
      `archive assignees blobs branches clone collaborators comments commits compare contents
       contributors deployments downloads events forks git git_commits git_refs git_tags hooks html
       issue_comment issue_events issues keys labels languages merges milestones notifications pulls
       releases ssh stargazers statuses subscribers subscription svn tags teams trees`,
      url,
      '_url',
    ),
    ...filled(
      'archived disabled fork has_discussions has_downloads has_issues has_pages has_projects has_wiki',
      false,
    ),
    ...filled(
      `forks forks_count network_count open_issues open_issues_count size stargazers_count
       subscribers_count watchers watchers_count`,
      0,
    ),
    ...filled('description homepage language license mirror_url', null),
    ...filled('created_at pushed_at updated_at', TIME),
    id: 1,
    node_id: `R_${name}`,
    name,
    full_name: `${LOGIN}/${name}`,
    owner: owner(url),
    private: isPrivate,
    default_branch: defaultBranch,
    permissions: { admin: true, push: true, pull: true },
    url,
  };
}

export function gitCommitShape(url: string, sha: string, tree: string) {
  const person = { name: 'Test User', email: 'test@example.com', date: TIME };
  return {
    sha,
    node_id: `C_${sha}`,
    url,
    html_url: url,
    author: person,
    committer: person,
    message: '',
    tree: { sha: tree, url },
    parents: [],
    verification: {
      ...filled('payload signature verified_at', null),
      verified: false,
      reason: 'unsigned',
    },
  };
}

function commitShape(url: string, sha: string, tree: string) {
  const { node_id, html_url, parents, ...commit } = gitCommitShape(url, sha, tree);
  return {
    sha,
    node_id,
    url,
    html_url,
    parents,
    comments_url: url,
    author: owner(url),
    committer: owner(url),
    commit: { ...commit, comment_count: 0 },
  };
}

export function branchShape(url: string, name: string, sha: string, tree: string) {
  return {
    name,
    commit: commitShape(url, sha, tree),
    _links: { html: url, self: url },
    protected: false,
    protection: {},
    protection_url: url,
  };
}

export function comparisonShape(url: string, base: string, ahead: number, behind: number) {
  const commit = commitShape(url, base, base);
  const statuses = ahead > 0 ? ['ahead', 'diverged'] : ['identical', 'behind'];
  return {
    ...filled('diff html patch permalink', url, '_url'),
    url,
    base_commit: commit,
    merge_base_commit: commit,
    status: statuses[Number(behind > 0)],
    ahead_by: ahead,
    behind_by: behind,
    total_commits: ahead,
    commits: [],
  };
}
