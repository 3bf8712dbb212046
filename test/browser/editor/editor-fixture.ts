import { test as base } from '../fixtures';
import type { LaunchOptions, SeedFiles } from '../harness/options';
import { EditorDriver } from './editor-driver';

interface Fixtures {
  editor: EditorDriver;
  /** Launches the app, unlocked, and opens a project named "demo" that holds these files. */
  start(files: SeedFiles, options?: LaunchOptions): Promise<void>;
}

export const test = base.extend<Fixtures>({
  editor: ({ app }, use) => use(new EditorDriver(app)),
  start: ({ app }, use) =>
    use(async (files, options) => {
      const projects = { demo: files, ...options?.projects };
      await app.launch({ unlocked: true, ...options, projects });
      await app.openProject('demo');
    }),
});

export { expect } from '../fixtures';
