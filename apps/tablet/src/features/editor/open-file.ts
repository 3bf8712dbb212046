import { openProject } from '../projects';
import { sendExecutionLine, useDebugMarks, type ExecutionLine } from './documents/breakpoints';
import { bringUp, openTab, type Place } from './documents/tabs';

/** Shows a file in the Editor from anywhere. Another project opens first, as a coding session. */
export async function openFile(projectId: string, path: string, place?: Place): Promise<void> {
  if (await openProject(projectId)) await openTab(path, place);
}

/** Marks the debugger's line in the open project and scrolls to it, leaving the panes as they are. */
export function showExecutionLine(executionLine: ExecutionLine | null): void {
  useDebugMarks.setState({ executionLine });
  sendExecutionLine();
  if (executionLine) void bringUp(executionLine.path, { line: executionLine.line });
}
