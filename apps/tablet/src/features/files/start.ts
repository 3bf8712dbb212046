import { fileChanges, type FileChange } from './changes';
import { pruneHistoryIfDue } from './keeping/budget';
import { updateNameCache } from './name-conflicts';

function handleFileChange(change: FileChange): void {
  updateNameCache(change);
  pruneHistoryIfDue(change.projectId);
}

export async function startFiles(): Promise<void> {
  fileChanges.subscribe(handleFileChange);
}
