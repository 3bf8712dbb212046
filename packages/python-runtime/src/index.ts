import type { PythonRuntime } from '@coilpad/contracts';
import { Platform } from 'react-native';

import { connectToCore } from './core-client';
import NativePythonRuntime from './NativePythonRuntime';

export function createPythonRuntime(): PythonRuntime {
  return connectToCore(NativePythonRuntime, { processPerJob: Platform.OS === 'android' });
}
