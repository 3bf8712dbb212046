import type { FileSystem, PythonRuntime } from '@coilpad/contracts';

export function createBrowserPython(_files: FileSystem): PythonRuntime {
  const missing = (): Promise<never> => Promise.reject(new Error('Python is not available.'));
  return {
    version: missing,
    start: missing,
    warmUp() {},
    stop() {},
    interrupt() {},
    sendInput() {},
    endInput() {},
    sendCommand() {},
    subscribe: () => () => {},
  };
}
