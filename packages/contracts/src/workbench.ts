export interface JobBreakpoint {
  /** Relative to the project. */
  path: string;
  line: number;
  condition?: string;
}

/** How a job runs, beyond a plain script. */
export interface JobOptions {
  /** A `prompt` first runs the job's script, if it has one. `tests` takes no script. */
  mode?: 'prompt' | 'debug' | 'tests';
  /** In any mode but `debug`, they apply once the code calls `breakpoint()`. */
  breakpoints?: JobBreakpoint[];
}

export type Resumption = 'continue' | 'over' | 'into' | 'out';

/** A frame's place in the stack, a scope, then the `key` of each variable on the way down. */
export type VariablePath = [frame: number, scope: 'locals' | 'globals', ...(string | number)[]];

/**
 * A debugger that is not paused reads its commands only when `PythonRuntime.interrupt` is called,
 * and raises `KeyboardInterrupt` only if one of them is `interrupt`.
 */
export type WorkbenchCommand =
  /** `frame` counts from the innermost, and matters only while the debugger is paused. */
  | { type: 'execute'; source: string; frame?: number }
  /** `word` is a dotted name whose last part is unfinished. */
  | { type: 'complete'; word: string; frame?: number }
  | { type: 'list'; path: VariablePath; count: number }
  | { type: 'resume'; how: Resumption }
  | { type: 'breakpoints'; breakpoints: JobBreakpoint[] }
  | { type: 'pause' }
  | { type: 'interrupt' };

export interface StackFrame {
  /** `<module>` for a file's top level. */
  name: string;
  path: string;
  line: number;
  source: string;
}

export interface Variable {
  key: string | number;
  name: string;
  /** Its class, with the length of a collection or a string. */
  kind: string;
  summary: string;
  expandable: boolean;
}

/** The first of the `total` members of a scope or a value. */
export interface VariableListing {
  path: VariablePath;
  total: number;
  variables: Variable[];
}

export interface DebuggerPause {
  reason: 'breakpoint' | 'step' | 'pause' | 'exception';
  /** The exception, what a call just returned, or why a condition failed. */
  detail: string | null;
  /** Innermost first. */
  frames: StackFrame[];
}

export interface FailedFrame {
  frame: StackFrame;
  /** All that can be shown, since the job is over. */
  listings: VariableListing[];
}

export interface TestResult {
  name: string;
  outcome: 'passed' | 'failed' | 'error' | 'skipped';
  message: string;
  /** Where it failed, or else where it is defined. Null if that is outside the project. */
  place: { path: string; line: number } | null;
}

/**
 * Part of a turtle picture, drawn over those with lower ids. Colours are `#rrggbb` or `none`, `y`
 * grows downwards, and `points` alternate between x and y. A line of no length is a dot.
 */
export type Mark =
  | [kind: 'line', id: number, color: string, width: number, points: number[]]
  | [kind: 'polygon', id: number, color: string, width: number, points: number[], fill: string]
  | [kind: 'text', id: number, color: string, size: number, points: number[], label: TextLabel];

export interface TextLabel {
  text: string;
  anchor: 'start' | 'middle' | 'end';
  monospace: boolean;
  bold: boolean;
  italic: boolean;
}

export type DrawingStep =
  /** Replaces the mark that has the same id. */
  | Mark
  | [kind: 'erase', ids: number[]]
  /** A turtle's shape, at the origin and facing right. It is empty while the turtle is hidden. */
  | [kind: 'shape', turtle: number, polygons: Mark[]]
  | [kind: 'pose', turtle: number, x: number, y: number, clockwiseDegrees: number]
  | [kind: 'background', color: string]
  /** Fixes the picture's size, about the origin. Without it the picture grows to fit. */
  | [kind: 'window', width: number, height: number];

export type WorkbenchMessage =
  /** A statement has begun, or Python waits for the next one. */
  | { type: 'busy' }
  | { type: 'ready' }
  | { type: 'completions'; word: string; names: string[] }
  | { type: 'debugger'; attached: boolean }
  | ({ type: 'paused' } & DebuggerPause)
  | ({ type: 'listing' } & VariableListing)
  | ({ type: 'failed' } & FailedFrame)
  | { type: 'tests-found'; count: number }
  | { type: 'test-result'; result: TestResult }
  | { type: 'drawing'; steps: DrawingStep[] };
