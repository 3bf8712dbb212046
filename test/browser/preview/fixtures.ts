import { EditorDriver } from '../editor/editor-driver';
import { test as base, expect } from '../fixtures';
import { PreviewDriver } from './preview-driver';
import { serveFiles } from './servers';

interface Fixtures {
  editor: EditorDriver;
  preview: PreviewDriver;
  /** The address of a server that stands for the network. Any contact with it fails the test. */
  outside: string;
}

export const test = base.extend<Fixtures>({
  editor: ({ app }, use) => use(new EditorDriver(app)),
  preview({ app, allowConsoleErrors }, use) {
    // The browser logs what the user's page fails to load, as it does for any site.
    allowConsoleErrors(/Content Security Policy/, /Failed to load resource/);
    return use(new PreviewDriver(app));
  },
  outside: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it
    async ({}, use) => {
      const server = await serveFiles();
      await use(server.address);
      server.close();
      expect(server.contacts).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
