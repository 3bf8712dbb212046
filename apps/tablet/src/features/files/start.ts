import { fileChanges, type FileChange } from './changes';
import { tidyIfDue } from './keeping/budget';

function tidyAfter({ projectId }: FileChange): void {
  tidyIfDue(projectId);
}

export async function startFiles(): Promise<void> {
  fileChanges.subscribe(tidyAfter);
}
