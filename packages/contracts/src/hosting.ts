export type RepoHost = object;
