import { hostCommand, openCore } from './core';
import { Driver } from './driver';
import { openStandIn } from './stand-in';

type Kind = 'ios' | 'android' | 'browser';

/** The reference that scripts are compared with. */
export const PLAIN_PYTHON = process.env.COILPAD_PYTHON || 'python3.12';

/** `COILPAD_RUNTIMES=ios` narrows every suite to that implementation. */
const KINDS = (process.env.COILPAD_RUNTIMES ?? 'ios,android,browser').split(',') as Kind[];

/** The C++ core on the desktop, closed after the enclosing suite. */
export function useCore(mode: 'ios' | 'android' = 'ios', hostArgs: string[] = []) {
  const driver = new Driver(() => openCore(mode, hostCommand(...hostArgs)));
  afterAll(() => driver.close());
  return driver;
}

export type TestPython = Driver<ReturnType<typeof openStandIn>> & { kind: Kind };

/** Declares the same tests for each implementation of `PythonRuntime`. */
export function describeRuntimes(declare: (python: TestPython) => void) {
  describe.each(KINDS)('%s', (kind) => {
    const driver = new Driver(() => (kind === 'browser' ? openStandIn() : openCore(kind)));
    afterAll(() => driver.close());
    declare(Object.assign(driver, { kind }));
  });
}

/** Python source from a template: raw, and without the indentation that its lines share. */
export function py(strings: TemplateStringsArray, ...values: unknown[]) {
  const indent = /^\n( *)/.exec(strings.raw[0]!)?.[1] ?? '';
  const raw = strings.raw.map((part) => part.replaceAll(`\n${indent}`, '\n'));
  return `${String.raw({ raw }, ...values).trim()}\n`;
}
