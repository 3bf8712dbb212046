import type { HostAccount, RepoHost } from '@coilpad/contracts';
import { MutationObserver, queryOptions } from '@tanstack/react-query';
import { getServices, hasErrorCode, queryClient } from '../../services';

type HostCall<Result> = (host: RepoHost) => Promise<Result>;

/** Starts the key of each query whose answer belongs to the connected account. */
export const REMOTE_KEY = 'hosting-remote';

export const accountQuery = queryOptions({
  queryKey: ['hosting-account'],
  queryFn: () => getServices().repoHost.getAccount(),
});

export const reposQuery = queryOptions({
  queryKey: [REMOTE_KEY, 'repos'],
  queryFn: () => callHost((host) => host.listRepos()),
});

/** Any call may be the one that finds the token revoked, and every screen then has to show it. */
export async function callHost<Result>(call: HostCall<Result>): Promise<Result> {
  try {
    return await call(getServices().repoHost);
  } catch (error) {
    if (hasErrorCode(error, 'signed-out')) await queryClient.invalidateQueries(accountQuery);
    throw error;
  }
}

/** A mutation that carries on if the screen that started it closes. */
export function mutateHost<Result>(call: HostCall<Result>): Promise<Result> {
  const observer = new MutationObserver(queryClient, { mutationFn: () => callHost(call) });
  return observer.mutate().finally(() => observer.reset());
}

function showAccount(account: HostAccount | null): void {
  queryClient.removeQueries({ queryKey: [REMOTE_KEY] });
  queryClient.setQueryData(accountQuery.queryKey, account);
}

export async function signIn(...request: Parameters<RepoHost['signIn']>): Promise<void> {
  showAccount(await getServices().repoHost.signIn(...request));
}

export async function signOut(): Promise<void> {
  await mutateHost((host) => host.signOut());
  showAccount(null);
}
