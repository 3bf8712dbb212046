import { expect, test } from './fixtures';

const RUNAWAYS = [
  'while (true) {}',
  'for (;;) try { for (;;) console.log(Math.random()) } catch {}',
  '(async () => { while (true) await null })()',
  'const again = () => { try { again() } catch { again() } }; again()',
  'do document.body.append(document.createElement("hr")); while (true)',
  'setTimeout("eval(`while (true);`)")',
];

test('a script that never yields is stopped, and the next edit recovers', async ({
  app,
  editor,
  preview,
}) => {
  await app.launch({ projects: { site: { 'index.html': '<p>Calm' } } });
  await preview.watchBridge();
  await preview.open('site');
  for (const [index, script] of RUNAWAYS.entries()) {
    await editor.setText(`<p>Case ${index}</p>\n<script>${script}</script>`);
    await expect(preview.site.locator('p')).toHaveText(`Case ${index}`);
    await expect(preview.console).toContainText('The page was stopped');
  }
  await editor.setText('<p>Calm again');
  await expect(preview.site.locator('p')).toHaveText('Calm again');
  await expect(preview.console).not.toContainText('stopped');
  await expect.poll(() => app.readFile('site', 'index.html')).toBe('<p>Calm again');
});

test('a dialog left open and a long animation go on, but a loop of dialogs ends', async ({
  app,
  page,
  preview,
}) => {
  const site = {
    'index.html': `<p></p><button onclick="while (true) alert('Again')">Nag</button><script>
      const answers = [];
      for (const ask of [prompt, confirm, alert]) answers.push(ask('Well?'));
      const start = performance.now();
      (function draw() {
        if (performance.now() - start < 1200) requestAnimationFrame(draw);
        else document.querySelector('p').textContent = answers.join();
      })();</script>`,
  };
  page.on('dialog', (dialog) => {
    const thinkingTime = dialog.type() === 'prompt' ? 1200 : 0;
    setTimeout(() => dialog.accept('Zoë'), thinkingTime);
  });
  await app.launch({ projects: { site } });
  await preview.open('site');
  await expect(preview.site.locator('p')).toHaveText('Zoë,true,');
  await expect(preview.console).toHaveCount(0);
  await preview.site.getByText('Nag').tap();
  await expect(preview.console).toContainText('20 dialogs in a row');
});
