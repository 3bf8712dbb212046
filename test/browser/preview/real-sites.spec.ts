import { expect, test } from './fixtures';
import { serveFiles } from './servers';
import { sites } from './sites';

function describePage(body: HTMLElement) {
  const styles = [body, ...body.querySelectorAll('*')].map((element) => {
    const style = getComputedStyle(element);
    // Addresses are the one thing meant to differ.
    return [...style].map(
      (name) =>
        `${element.localName} ${name}: ${style.getPropertyValue(name).replace(/url\("[^#].*"\)/, 'url()')}`,
    );
  });
  return { text: body.innerText, title: document.title, styles: styles.flat().join('\n') };
}

test('sites show the same text, styles and console output as from a web server', async ({
  app,
  preview,
  browser,
}) => {
  await app.launch({ projects: sites, unlocked: true });
  await preview.watchBridge();
  const plain = await browser.newPage();
  let logged: string[] = [];
  plain.on('console', (message) => message.type() === 'log' && logged.push(message.text()));

  for (const [name, files] of Object.entries(sites)) {
    await test.step(name, async () => {
      await preview.open(name);
      await preview.console.waitFor();
      const server = await serveFiles(files);
      const body = preview.site.locator('body');
      logged = [];
      await plain.goto(`${server.address}/index.html`);
      await expect.poll(() => logged).toContain('done');

      const output = async () =>
        (await preview.entries()).filter(({ level }) => level !== 'note').map(({ text }) => text);
      await expect.poll(output).toEqual(logged);
      await plain.setViewportSize(
        await body.evaluate(() => ({ width: innerWidth, height: innerHeight })),
      );
      expect(await body.evaluate(describePage)).toEqual(
        await plain.locator('body').evaluate(describePage),
      );
      await server.close();
      await app.button('Close project').tap();
    });
  }
  await plain.close();
});
