import { expect } from '@playwright/test';
import type { AppDriver } from '../app-driver';
import { fileNamed, tapAndPickFiles } from '../files/steps';
import { driveJobs, PYTHON_TIMEOUT } from '../jobs/jobs-driver';

/** Uses the prompt, the debugger, turtle, packages and tests by touch. */
export function driveWorkbench(app: AppDriver) {
  const { page } = app;
  const jobs = driveJobs(app);
  const group = (name: string) => page.getByRole('group', { name, exact: true });
  const buttonIn = (groupName: string, name: string) =>
    group(groupName).getByRole('button', { name, exact: true });

  const workbench = {
    jobs,
    editor: jobs.editor,
    /** Variables, Globals, Call stack, Turtle, Images or Test results. */
    panel: group,
    buttonIn,
    field: page.getByRole('textbox', { name: 'Python statement' }),
    currentLine: page.getByRole('status', { name: 'Current line' }),
    picture: page.getByRole('img', { name: /^Turtle picture/ }),
    packages: app.dialog('Packages'),

    /** Waits until Python takes a statement. */
    expectReady: () => expect(app.button('Run statement')).toBeEnabled(PYTHON_TIMEOUT),

    async evaluate(source: string) {
      await workbench.expectReady();
      await workbench.field.fill(source);
      await app.button('Run statement').tap();
    },

    /** Taps the gutter beside a line of the active file. */
    async toggleBreakpoint(line: number) {
      const frame = jobs.editor.webView.contentFrame();
      const number = frame.locator('.cm-lineNumbers').getByText(String(line), { exact: true });
      const row = (await number.filter({ visible: true }).boundingBox())!;
      const gutter = (await frame.locator('.breakpoint-gutter').boundingBox())!;
      await page.touchscreen.tap(gutter.x + gutter.width / 2, row.y + row.height / 2);
    },

    /** `location` is such as `main.py:3`. */
    expectPausedAt: (location: string) =>
      expect(workbench.currentLine.getByText(`Paused at ${location}`, { exact: true })).toBeVisible(
        PYTHON_TIMEOUT,
      ),

    /** Taps Continue, Step over, Step into or Step out, and waits for the next pause. */
    async step(control: string, location: string) {
      await app.button(control).tap();
      await workbench.expectPausedAt(location);
    },

    expectMarks: (count: string) =>
      expect(workbench.picture).toHaveAccessibleName(
        `Turtle picture, ${count} marks`,
        PYTHON_TIMEOUT,
      ),

    /** In the Packages sheet. `makeWheel` in test/fakes builds the bytes. */
    addWheel: (name: string, bytes: Uint8Array) =>
      tapAndPickFiles(app.button('Add from device'), fileNamed(name, Buffer.from(bytes))),
  };
  return workbench;
}
