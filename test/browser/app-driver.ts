import AxeBuilder from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';
import { expectNoSeriousViolations } from './accessibility';
import type { LaunchOptions } from './harness/options';

/** Uses the app in a page as a person would, and looks at what it stored. */
export class AppDriver {
  private nextOptions: LaunchOptions | null = null;

  constructor(readonly page: Page) {}

  /** Starts the app as a fresh install. Call it once a page. */
  async launch(options: LaunchOptions = {}) {
    this.nextOptions = options;
    await this.page.exposeFunction('launchOptions', () => {
      const given = this.nextOptions;
      this.nextOptions = null;
      return given;
    });
    await this.page.goto('/');
    await this.tab('Projects').waitFor();
  }

  /** Ends the app without warning and starts it again, with new options if any are given. */
  async restart(options?: LaunchOptions) {
    this.nextOptions = options ?? null;
    await this.page.reload();
    await this.tab('Projects').waitFor();
  }

  tab(name: string) {
    return this.page.getByRole('tab', { name, exact: true });
  }

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** The sheet or dialog on top. The Paywall is "Unlock Coilpad". */
  dialog(name?: string | RegExp) {
    return this.page.getByRole('dialog', { name });
  }

  /** A button in the sheet or dialog on top. */
  dialogButton(name: string | RegExp) {
    return this.dialog().getByRole('button', { name, exact: true });
  }

  async createProject(name: string) {
    await this.button('New').tap();
    await this.page.getByRole('textbox', { name: 'Name' }).fill(name);
    await this.button('Create').tap();
  }

  async openProject(name: string) {
    await this.button(name).tap();
    await this.button('Close project').waitFor();
  }

  async longPress(target: Locator) {
    await this.touch(target, () => this.dialog().waitFor());
  }

  /** Drags a finger from the middle of the target. */
  async swipe(target: Locator, dx: number, dy = 0) {
    await this.touch(target, async (moveBy) => {
      for (let step = 1; step <= 10; step++) await moveBy((dx * step) / 10, (dy * step) / 10);
    });
  }

  /** Holds a finger on the target while `during` runs. */
  async touch(
    target: Locator,
    during: (moveBy: (dx: number, dy: number) => Promise<unknown>) => Promise<unknown>,
  ) {
    await target.hover({ trial: true });
    const box = (await target.boundingBox())!;
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    const input = await this.page.context().newCDPSession(this.page);
    await input.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
    await during((dx, dy) =>
      input.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [{ x: x + dx, y: y + dy }],
      }),
    );
    await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await input.detach();
  }

  /** Null if there is no such file. */
  async readBytes(project: string, path: string) {
    const bytes = await this.page.evaluate(
      async ([name, file]) => {
        const { files } = window.coilpad.services;
        const location = `${await window.coilpad.projectFolder(name)}/${file}`;
        return (await files.stat(location)) && files.read(location);
      },
      [project, path],
    );
    return bytes && Buffer.from(bytes);
  }

  async readFile(project: string, path: string) {
    return (await this.readBytes(project, path))?.toString() ?? null;
  }

  /** The paths of a project's files, sorted. */
  listFiles(project: string) {
    return this.page.evaluate(async (name) => {
      const entries = await window.coilpad.services.files.walk(
        await window.coilpad.projectFolder(name),
      );
      return entries
        .filter((entry) => entry.kind === 'file')
        .map((entry) => entry.path)
        .sort();
    }, project);
  }

  /** The key and value of every record, and the text of every file, that the app has stored. */
  readAllStoredText() {
    return this.page.evaluate(async () => {
      const { files, records } = window.coilpad.services;
      const texts = (await records.entries('')).flat();
      for (const { kind, path } of await files.walk(files.documentsFolder)) {
        if (kind !== 'file') continue;
        texts.push(new TextDecoder().decode(await files.read(`${files.documentsFolder}/${path}`)));
      }
      return texts.join();
    });
  }

  /** How many free uses of a counter are stored as spent. */
  async used(counter: string): Promise<number> {
    const text = await this.page.evaluate(() =>
      window.coilpad.services.records.get('usage/current'),
    );
    return text ? JSON.parse(text).data[counter] : 0;
  }

  /** Fails on a serious or critical axe finding. The user's own site in Preview is left out. */
  async expectAccessible() {
    const axe = new AxeBuilder({ page: this.page })
      .setLegacyMode()
      .exclude('iframe[src*="/preview/"]')
      .options({ resultTypes: ['violations'] });
    await expectNoSeriousViolations(axe);
  }
}
