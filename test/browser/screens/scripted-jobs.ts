import type { StackFrame, Variable, WorkbenchMessage } from '@coilpad/contracts';
import type { Script, ScriptedEvent } from '../../fakes/scripted-runtime';
import { LONG_FILE_NAME } from './sample-projects';

const toEvents = (...messages: WorkbenchMessage[]): ScriptedEvent[] =>
  messages.map((message) => ({ message }));

const FRAMES: StackFrame[] = [
  { name: 'mean', path: 'stats.py', line: 3, source: 'return total / len(values)' },
  { name: '<module>', path: LONG_FILE_NAME, line: 2, source: 'print(station)' },
];

const VARIABLES: Variable[] = [
  { key: 'total', name: 'total', kind: 'int', summary: '0', expandable: false },
  {
    key: 'rainfall_by_station_and_month',
    name: 'rainfall_by_station_and_month',
    kind: 'dict (2)',
    summary: "{'North quay': [83.1, 60.4, 58.9], 'Hilltop': [112.0, 97.3, 71.5]}",
    expandable: true,
  },
];

const LOCALS = { path: [0, 'locals'] as [0, 'locals'], total: 2, variables: VARIABLES };

const TRACEBACK = `Traceback (most recent call last):
  File "stats.py", line 3, in mean
    return total / len(values)
ZeroDivisionError: division by zero
`;

export const WAITING_JOB: Script = {
  events: [{ stream: 'stdout', text: 'Which station? ' }, { waiting: 'text' }],
};

export const FAILING_JOB: Script = {
  events: [
    { stream: 'stdout', text: 'Read 0 rows from readings.csv\n' },
    { stream: 'stderr', text: TRACEBACK },
    ...toEvents({ type: 'failed', frame: FRAMES[0], listings: [LOCALS] }),
    { exitCode: 1 },
  ],
};

export const PAUSED_JOB: Script = {
  events: toEvents(
    { type: 'debugger', attached: true },
    { type: 'paused', reason: 'breakpoint', detail: null, frames: FRAMES },
    { type: 'listing', ...LOCALS },
  ),
};

export const PROMPT_JOB: Script = {
  events: [{ stream: 'stdout', text: '>>> 6 * 7\n42\n' }, ...toEvents({ type: 'ready' })],
};

export const TURTLE_JOB: Script = {
  events: [
    ...toEvents({
      type: 'drawing',
      steps: [['polygon', 1, '#000080', 2, [0, 0, 100, 0, 50, -86], '#ffd700']],
    }),
    { exitCode: 0 },
  ],
};

export const TESTS_JOB: Script = {
  events: [
    ...toEvents(
      { type: 'tests-found', count: 2 },
      {
        type: 'test-result',
        result: { name: 'Mean.test_one_value', outcome: 'passed', message: '', place: null },
      },
      {
        type: 'test-result',
        result: {
          name: 'Mean.test_a_station_without_readings_has_no_mean',
          outcome: 'error',
          message: 'ZeroDivisionError: division by zero',
          place: { path: 'stats.py', line: 3 },
        },
      },
    ),
    { exitCode: 1 },
  ],
};
