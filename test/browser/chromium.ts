import { existsSync } from 'node:fs';
import path from 'node:path';

function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  const found =
    process.env.COILPAD_CHROMIUM ??
    names.flatMap((name) => folders.map((folder) => path.join(folder, name))).find(existsSync);
  if (!found) throw new Error('Chromium is missing. Put chromium on PATH or set COILPAD_CHROMIUM.');
  return found;
}

export const launchOptions = {
  executablePath: findChromium(),
  // Android's web views share one renderer, so a frame must not get a process of its own here.
  args: ['--disable-site-isolation-trials', '--disable-gpu', '--disable-quic'],
};
