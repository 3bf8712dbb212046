// Builds the core for the desktop and runs it. `--print-path` only builds, and `--sanitized` builds
// with the address and undefined-behaviour sanitizers. Other arguments go to the host.
import { spawn } from 'node:child_process';

import { buildHost } from './build.mts';

const args = new Set(process.argv.slice(2));

try {
  const path = buildHost(args.delete('--sanitized') ? 'sanitized' : 'release');
  if (args.has('--print-path')) {
    console.log(path);
  } else {
    const host = spawn(path, [...args], { stdio: 'inherit' });
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => host.kill('SIGKILL'));
    host.on('exit', (code) => process.exit(code ?? 1));
  }
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
