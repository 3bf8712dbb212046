import { type AiServer, VALID_KEY } from '../../servers/ai/server';
import type { AppDriver } from '../app-driver';
import type { LaunchOptions } from '../harness/options';

/** Uses the AI settings and panel as a person would. */
export class AiDriver {
  constructor(
    readonly app: AppDriver,
    readonly server: AiServer,
  ) {}

  /** Launches the app with the real clients, pointed at the loopback server. */
  launch(options: LaunchOptions = {}) {
    return this.app.launch({ ...options, aiAddresses: this.server.addresses });
  }

  get panel() {
    return this.app.page.getByRole('group', { name: 'AI panel' });
  }

  get prompt() {
    return this.panel.getByRole('textbox', { name: 'Prompt' });
  }

  get replies() {
    return this.panel.getByRole('group', { name: 'Replies' });
  }

  button(name: string | RegExp) {
    return this.panel.getByRole('button', { name, exact: true });
  }

  /** One provider's part of Settings. */
  settings(provider: string) {
    return this.app.page.getByRole('group', { name: provider, exact: true });
  }

  /** Presses a button of the sheet on top, and waits for the sheet to go. */
  async answer(name: string) {
    await this.app.dialogButton(name).tap();
    await this.app.dialog().waitFor({ state: 'hidden' });
  }

  /** Enters and tests a key in Settings, and agrees to requests. */
  async testKey(provider: string, key: string) {
    await this.app.tab('Settings').tap();
    await this.app.page.getByLabel(`${provider} API key`).fill(key);
    await this.settings(provider).getByRole('button', { name: 'Test' }).tap();
    await this.answer('Allow');
  }

  /** Sets a provider up with a working key, and goes back to the Projects tab. */
  async addKey(provider = 'OpenAI') {
    await this.testKey(provider, VALID_KEY);
    await this.settings(provider).getByText('Key accepted').waitFor();
    await this.app.tab('Projects').tap();
  }

  async openPanel() {
    await this.app.button('AI').tap();
    await this.panel.waitFor();
  }

  async send(prompt: string) {
    await this.prompt.fill(prompt);
    await this.resetDoubleTap();
    await this.button('Generate').tap();
  }

  async stopReply() {
    await this.resetDoubleTap();
    await this.button('Stop generating').tap();
  }

  /** Taps the selected provider, so that the next tap on Generate or Stop is not a double tap. */
  private async resetDoubleTap() {
    await this.panel.getByRole('radio', { checked: true }).tap();
  }

  /** Sends a prompt and waits until its reply has ended, well or badly. */
  async ask(prompt: string) {
    await this.send(prompt);
    await this.replies.getByText(prompt, { exact: true }).waitFor();
    await this.button('Generate').waitFor();
  }
}
