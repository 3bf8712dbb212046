import type { PreviewCommand, PreviewEvent } from '@coilpad/contracts';
import { expect, type Locator } from '@playwright/test';
import type { AppDriver } from '../app-driver';
import { EditorDriver } from '../editor/editor-driver';

declare global {
  interface Window {
    previewEvents: PreviewEvent[];
    previewCommands: PreviewCommand[];
  }
}

export class PreviewDriver {
  readonly webView;
  /** The user's page that is in sight. */
  readonly site;
  readonly console;
  readonly address;

  constructor(private readonly app: AppDriver) {
    const { page } = app;
    this.webView = page.locator('iframe[src*="/preview/"]');
    this.site = this.webView.contentFrame().frameLocator('iframe[title=Page]');
    this.console = page.getByLabel('Preview console');
    this.address = page.getByTestId('preview-address');
  }

  /** Opens the project and previews its index.html. */
  async open(project: string) {
    await this.app.openProject(project);
    await new EditorDriver(this.app).open('index.html');
    await this.show();
  }

  /** The button takes a press that soon follows the last for a double tap, and ignores it. */
  async tapPreviewUntil(outcome: Locator) {
    await expect(async () => {
      if (!(await outcome.isVisible())) await this.app.button('Preview').tap({ timeout: 5000 });
      await outcome.waitFor({ timeout: 1000 });
    }).toPass();
  }

  async show() {
    await this.tapPreviewUntil(this.webView);
    await this.site.locator('html').waitFor({ state: 'attached' });
  }

  /** Milliseconds from the next edit to the end of the first frame that shows the new page. */
  timeNextEdit() {
    return this.app.page.evaluate(
      () =>
        new Promise<number>((resolve) => {
          const getDocument = (name: string) =>
            document.querySelector<HTMLIFrameElement>(`iframe[src*="/${name}/"]`)!.contentDocument!;
          let editTime = NaN;
          for (const type of ['keydown', 'paste']) {
            getDocument('editor').addEventListener(type, () => (editTime = performance.now()), {
              capture: true,
              once: true,
            });
          }
          new MutationObserver((_, observer) => {
            observer.disconnect();
            requestAnimationFrame(() => setTimeout(() => resolve(performance.now() - editTime)));
          }).observe(getDocument('preview'), { subtree: true, attributeFilter: ['inert'] });
        }),
    );
  }

  /** Starts recording what crosses the bridge, in both directions. */
  watchBridge() {
    return this.app.page.evaluate(() => {
      window.previewEvents = [];
      window.previewCommands = [];
      const hear = (event: Event) => {
        const frame = event.target as HTMLIFrameElement;
        const text: string = (event as CustomEvent).detail;
        if (!frame.src.includes('/preview/')) return;
        if (text !== 'hello') {
          window.previewEvents.push(JSON.parse(text.slice(text.indexOf('{'))));
          return;
        }
        frame.contentWindow!.addEventListener('message', ({ data, isTrusted }) => {
          if (!isTrusted) window.previewCommands.push(JSON.parse(data));
        });
      };
      window.addEventListener('page-message', hear, true);
    });
  }

  events() {
    return this.app.page.evaluate(() => window.previewEvents);
  }

  commands() {
    return this.app.page.evaluate(() => window.previewCommands);
  }

  /** Every console entry of the latest load, also those scrolled out of the panel's list. */
  async entries() {
    const events = await this.events();
    return events
      .slice(events.findLastIndex(({ type }) => type === 'loading'))
      .flatMap((event) => (event.type === 'console' ? event.entries : []));
  }
}
