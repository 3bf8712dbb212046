import type { UseQueryResult } from '@tanstack/react-query';
import type { FileEntry } from '@coilpad/contracts';
import { listFolder } from '../listing';
import { useFileQuery } from '../use-file-query';

export function useFolder(projectId: string, folder: string): UseQueryResult<FileEntry[]> {
  return useFileQuery([projectId, folder, 'entries'], () => listFolder(projectId, folder));
}
