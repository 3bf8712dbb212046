import { EditorDriver } from '../editor/editor-driver';
import { test as base, expect } from '../fixtures';
import { PreviewDriver } from './preview-driver';
import { serveFiles } from './servers';

interface Fixtures {
  editor: EditorDriver;
  preview: PreviewDriver;
  /** A server that stands for the network. Any request to it fails the test. */
  outside: Awaited<ReturnType<typeof serveFiles>>;
}

export const test = base.extend<Fixtures>({
  editor: ({ app }, use) => use(new EditorDriver(app)),
  preview({ app, allowConsoleErrors }, use) {
    // The browser logs what the user's page fails to load, as it does for any site.
    allowConsoleErrors(
      /Content Security Policy/,
      /Failed to load resource/,
      /Not allowed to load local resource/,
    );
    return use(new PreviewDriver(app));
  },
  outside: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it
    async ({}, use) => {
      const server = await serveFiles();
      await use(server);
      await server.close();
      expect(server.requests).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
