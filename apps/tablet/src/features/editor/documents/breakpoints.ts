import { create } from 'zustand';
import type { EditorBreakpoint } from '@coilpad/contracts';
import { askName } from '../../../components';
import { isWithin, pathAfterMove } from '../../files';
import { sendState } from '../page/connection';
import { findTab } from './tabs-store';

export interface Breakpoint extends EditorBreakpoint {
  path: string;
}

export interface ExecutionLine {
  path: string;
  line: number;
}

export const useDebugMarks = create<{
  breakpoints: Breakpoint[];
  executionLine: ExecutionLine | null;
}>(() => ({ breakpoints: [], executionLine: null }));

/** The open project's breakpoints, in closed files too. */
export function getBreakpoints(): Breakpoint[] {
  return useDebugMarks.getState().breakpoints;
}

export function useBreakpoints(): Breakpoint[] {
  return useDebugMarks((state) => state.breakpoints);
}

/** Takes one file's breakpoints from the page, which toggles them and moves them with edits. */
export function receiveBreakpoints(path: string, inFile: EditorBreakpoint[]): void {
  const elsewhere = getBreakpoints().filter((breakpoint) => breakpoint.path !== path);
  const here = inFile.map((breakpoint) => ({ ...breakpoint, path }));
  useDebugMarks.setState({ breakpoints: [...elsewhere, ...here] });
}

function breakpointsIn(path: string): EditorBreakpoint[] {
  return getBreakpoints()
    .filter((breakpoint) => breakpoint.path === path)
    .map(({ line, condition }) => ({ line, condition }));
}

export function sendBreakpoints(path: string): void {
  const tab = findTab(path);
  if (tab?.content !== 'text') return;
  sendState({ type: 'breakpoints', doc: tab.id, breakpoints: breakpointsIn(path) });
}

function replaceOnLine(path: string, line: number, added: EditorBreakpoint[]): void {
  const others = breakpointsIn(path).filter((breakpoint) => breakpoint.line !== line);
  const inFile = [...others, ...added].sort((first, second) => first.line - second.line);
  receiveBreakpoints(path, inFile);
  sendBreakpoints(path);
}

/** Adds the breakpoint if the line has none. With a blank condition it always stops. */
export function setBreakpointCondition(path: string, line: number, condition: string): void {
  replaceOnLine(path, line, [{ line, condition: condition.trim() || undefined }]);
}

export async function askBreakpointCondition(path: string, line: number): Promise<void> {
  const condition = await askName({
    title: `Breakpoint on line ${line}`,
    label: 'Condition',
    confirmLabel: 'Set',
    initialValue: breakpointsIn(path).find((breakpoint) => breakpoint.line === line)?.condition,
    placeholder: 'count > 10',
    hint: 'The debugger stops here when this is true. Leave it empty to stop every time.',
    code: true,
    validate: () => null,
  });
  if (condition !== undefined) setBreakpointCondition(path, line, condition);
}

export function toggleBreakpoint(path: string, line: number): void {
  const present = breakpointsIn(path).some((breakpoint) => breakpoint.line === line);
  replaceOnLine(path, line, present ? [] : [{ line }]);
}

/** Follows a file or folder to its new path, or with null out of the project. */
export function moveBreakpoints(from: string, to: string | null): void {
  const breakpoints = getBreakpoints().flatMap((breakpoint) => {
    if (!isWithin(breakpoint.path, from)) return [breakpoint];
    return to === null ? [] : [{ ...breakpoint, path: pathAfterMove(breakpoint.path, from, to) }];
  });
  useDebugMarks.setState({ breakpoints });
}

export function sendExecutionLine(): void {
  const { executionLine } = useDebugMarks.getState();
  const tab = executionLine && findTab(executionLine.path);
  const shown = executionLine && tab?.content === 'text';
  sendState({
    type: 'executionLine',
    at: shown ? { doc: tab.id, line: executionLine.line } : null,
  });
}
