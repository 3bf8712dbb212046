import { startGitHubServer, type GitHubServer } from '../../servers/github/server';
import type { AppDriver } from '../app-driver';
import { test as base, expect } from '../fixtures';

/** Uses the Deploy screen as a person would. */
export class DeployDriver {
  constructor(private readonly app: AppDriver) {}

  get changes() {
    return this.app.page.getByRole('group', { name: 'Files to push' });
  }

  get message() {
    return this.app.page.getByRole('textbox', { name: 'Commit message' });
  }

  get deployments() {
    return this.app.page.getByRole('group', { name: 'Past deployments' });
  }

  /** From the Editor. */
  async open() {
    await this.app.button('Push').tap();
    await this.app.page.getByRole('heading', { name: 'Deploy', exact: true }).waitFor();
  }

  /** The loopback server and the stand-in both approve the code by themselves. */
  async connect(button = 'Connect') {
    await this.app.button(button).tap();
    await this.message.waitFor();
  }

  async createRepo(name: string) {
    await this.app.button('Repository').tap();
    await this.app.button('New repository').tap();
    await this.app.page.getByRole('textbox', { name: 'Name' }).fill(name);
    await this.app.button('Create').tap();
    await expect(this.app.button('Repository')).toContainText(name);
  }

  /** From the Projects tab: opens the project's Deploy screen, connects and creates its repository. */
  async openWithNewRepo(projectName: string) {
    await this.app.openProject(projectName);
    await this.open();
    await this.connect();
    await this.createRepo(projectName);
  }

  /** In the open picker. */
  async pickRepo(repo: string) {
    await this.app.page.getByRole('textbox', { name: 'Search repositories' }).fill(repo);
    await this.app.button(repo).tap();
  }

  async startPush(message: string) {
    await this.message.fill(message);
    await this.app.button('Push').tap();
  }

  /** Resolves to the commit id that the screen shows. */
  async push(message: string) {
    await this.startPush(message);
    await expect(this.message).toHaveValue('');
    const notice = await this.app.page.getByText(/^Pushed [0-9a-f]{7} to /).innerText();
    return notice.split(' ')[1];
  }
}

/** Launch the app with `github: github.settings` to have it use the real client. */
export const test = base.extend<{ github: GitHubServer; deploy: DeployDriver }>({
  async github({ allowConsoleErrors }, use) {
    // Chromium logs the 404 with which GitHub says that a branch does not exist yet.
    allowConsoleErrors(/status of 404/);
    const github = await startGitHubServer();
    await use(github);
    await github.close();
  },
  deploy: ({ app }, use) => use(new DeployDriver(app)),
});
