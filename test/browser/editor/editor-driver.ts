import { expect } from '@playwright/test';
import type { AppDriver } from '../app-driver';

/** Uses the Editor of the open project as a person would: `new EditorDriver(app)`. */
export class EditorDriver {
  constructor(readonly app: AppDriver) {}

  get webView() {
    return this.app.page.locator('iframe[title="Code editor"]');
  }

  /** The editable code, inside the web view. It holds only the lines near the screen. */
  get code() {
    return this.webView.contentFrame().locator('.cm-content[contenteditable=true]');
  }

  get tree() {
    return this.app.page.getByRole('navigation', { name: 'Files' });
  }

  row(name: string) {
    return this.tree.getByRole('button', { name, exact: true });
  }

  /** A button in the Editor's toolbar, such as Save, Run or More. */
  tool(name: string | RegExp) {
    return this.inToolbar('Editor', name);
  }

  key(name: string) {
    return this.inToolbar('Key row', name);
  }

  private inToolbar(toolbar: string, name: string | RegExp) {
    return this.app.page
      .getByRole('toolbar', { name: toolbar })
      .getByRole('button', { name, exact: true });
  }

  /** Opens a file from the tree, expanding its folders, and waits until it has loaded. */
  async open(path: string) {
    if (await this.tool('Show files').isVisible()) await this.tool('Show files').tap();
    const names = path.split('/');
    for (const name of names) {
      const row = this.row(name).first();
      if ((await row.getAttribute('aria-expanded')) !== 'true') await row.tap();
    }
    await this.expectActive(names.at(-1)!);
  }

  async expectActive(name: string) {
    await expect(this.app.page.getByRole('tab', { name, selected: true })).toBeVisible();
    await expect(this.app.page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  }

  /** Creates a file at the top of the project. It opens with the cursor in it. */
  async createFile(name: string) {
    await this.tool('New file or folder').tap();
    await this.choose('New file');
    await this.app.page.getByRole('textbox', { name: 'Name' }).fill(name);
    await this.choose('Create');
    await this.expectActive(name);
    await expect(this.code).toBeFocused();
  }

  /** Taps a button in the sheet or dialog on top. */
  async choose(name: string | RegExp) {
    await this.app.dialogButton(name).tap();
  }

  /** Presses real keys at the cursor, so brackets pair and lines indent. */
  async type(text: string) {
    await this.code.focus();
    await this.app.page.keyboard.type(text);
  }

  async press(...keys: string[]) {
    await this.code.focus();
    for (const key of keys) await this.app.page.keyboard.press(key);
  }

  /** Replaces the whole text in one edit, exactly as given. */
  async setText(text: string) {
    await this.press('ControlOrMeta+a');
    await this.code.evaluate((code, pasted) => {
      const clipboardData = new DataTransfer();
      clipboardData.setData('text/plain', pasted);
      code.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
    }, text);
  }

  /** The shown text, for a file short enough to be drawn whole. */
  async text() {
    await this.code.waitFor();
    return (await this.code.locator('.cm-line').allTextContents()).join('\n');
  }

  async expectText(text: string) {
    await expect.poll(() => this.text()).toBe(text);
  }

  /** Runs an entry of the toolbar's More menu. */
  async menu(title: string) {
    await this.tool('More').tap();
    await this.choose(title);
  }

  /** Runs any command from the palette, by touch. */
  async command(title: string) {
    await this.menu('All commands');
    await this.app.page.getByRole('textbox', { name: 'Commands' }).fill(title);
    await this.choose(title);
  }

  /** Ends the web view's process, as the system does when memory is short. */
  async terminateWebView() {
    await this.webView.evaluate(
      (frame) =>
        new Promise((resolve) => {
          frame.addEventListener('load', resolve, { once: true });
          frame.dispatchEvent(new Event('page-terminated'));
        }),
    );
  }
}
