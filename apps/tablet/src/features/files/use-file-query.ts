import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { fileChanges, type FileChange } from './changes';
import { isWithin } from './paths';

function affectsPath(change: FileChange, path: string): boolean {
  if (change.kind === 'unknown') return true;
  const changed = change.kind === 'moved' ? [change.path, change.to] : [change.path];
  return changed.some((other) => isWithin(other, path) || isWithin(path, other));
}

/** Loads something from disk, and again whenever anything at or below the key's path changes. */
export function useFileQuery<Data>(
  key: [projectId: string, path: string, ...rest: unknown[]],
  load: () => Promise<Data>,
): UseQueryResult<Data> {
  const [projectId, path] = key;
  const query = useQuery({
    queryKey: ['files', ...key],
    queryFn: load,
    gcTime: 0,
  });
  const reloadData = useEffectEvent(async () => {
    // During the initial load, `refetch` only waits for it, and its data can predate the change.
    if (query.isLoading) await query.refetch();
    await query.refetch();
  });
  useEffect(
    () =>
      fileChanges.subscribe((change) => {
        if (change.projectId === projectId && affectsPath(change, path)) void reloadData();
      }),
    [projectId, path],
  );
  return query;
}
