import { existsSync } from 'node:fs';
import path from 'node:path';

/** In order of preference. The headless shell has no browser UI, so a test uses less CPU in it. */
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.COILPAD_CHROMIUM ?? candidatePaths.find(existsSync);
  if (!executablePath)
    throw new Error('Chromium is missing. Put chromium on PATH or set COILPAD_CHROMIUM.');
  return executablePath;
}

export const launchOptions = {
  executablePath: findChromium(),
  args: [
    // Android's web views share one renderer, so a frame must not get a process of its own here.
    '--disable-site-isolation-trials',
    // Keeps Chromium's own services, such as autofill, from contacting their servers.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    '--disable-gpu',
    '--disable-quic',
  ],
};
