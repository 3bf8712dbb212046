import { expect } from '@playwright/test';
import type { AppDriver } from '../app-driver';
import { EditorDriver } from '../editor/editor-driver';
import { fileNamed, tapAndPickFiles } from '../files/steps';

/** Milliseconds. Python's first start alone can take many seconds on a busy machine. */
export const PYTHON_TIMEOUT = { timeout: 90_000 };

/** Runs scripts by touch, and reads Job detail. */
export function driveJobs(app: AppDriver) {
  const { page } = app;
  const editor = new EditorDriver(app);
  const jobs = {
    editor,
    sheet: app.dialog('Run a script'),
    argumentsField: page.getByRole('textbox', { name: 'Arguments' }),
    console: page.getByRole('log', { name: 'Console', exact: true }),
    status: page.getByRole('status', { name: 'Status' }),
    duration: page.getByRole('timer', { name: 'Duration' }),
    input: page.getByLabel('Input', { exact: true }),

    async attach(name: string, text: string) {
      await tapAndPickFiles(app.button('Attach from device'), fileNamed(name, Buffer.from(text)));
      await expect(jobs.sheet).toContainText(`inputs/${name}`);
    },

    async start() {
      await app.button('Start').tap();
      await expect(jobs.sheet).toBeHidden();
    },

    /** Runs the named script, or the active one, with its last settings. */
    async run(name?: string) {
      if (name) await jobs.editor.open(name);
      // A test can come back to Run so soon that the app takes it for a double tap.
      await expect(async () => {
        if (await jobs.sheet.isHidden()) await editor.tool('Run').tap({ timeout: 5000 });
        await expect(jobs.sheet).toBeVisible({ timeout: 500 });
      }).toPass(PYTHON_TIMEOUT);
      await jobs.start();
    },

    expectStatus: (status: string) => expect(jobs.status).toHaveText(status, PYTHON_TIMEOUT),
    expectOutput: (text: string | RegExp) =>
      expect(jobs.console).toContainText(text, PYTHON_TIMEOUT),

    /** Taps Stop, and gives the milliseconds until the status changed, by the page's own clock. */
    async stop() {
      const timing = await jobs.status.evaluateHandle((chip) => {
        const times = { tapped: NaN, changed: NaN };
        addEventListener('touchend', () => (times.tapped = performance.now()), true);
        new MutationObserver(() => (times.changed ||= performance.now())).observe(chip, {
          subtree: true,
          childList: true,
          characterData: true,
        });
        return times;
      });
      await app.button('Stop').tap();
      await jobs.expectStatus('Stopped');
      return timing.evaluate(({ tapped, changed }) => changed - tapped);
    },

    async copyOutput() {
      await app.button('Copy output').tap();
      await expect(page.getByText('Output copied')).toBeVisible();
      return page.evaluate(() => navigator.clipboard.readText());
    },

    /** The cards in the Jobs tab. */
    cards: app.button(/\.py, \w+$/),
  };
  return jobs;
}
