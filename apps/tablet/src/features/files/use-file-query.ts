import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fileChanges, type FileChange } from './changes';
import { isWithin } from './paths';

function touches(change: FileChange, path: string): boolean {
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
  const { refetch } = query;
  useEffect(
    () =>
      fileChanges.subscribe((change) => {
        if (change.projectId === projectId && touches(change, path)) void refetch();
      }),
    [projectId, path, refetch],
  );
  return query;
}
