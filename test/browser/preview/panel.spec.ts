import { expect, test } from './fixtures';
import { bitmap } from './media';

test('acceptance 6: an edit shows in the open preview, and only that file is sent', async ({
  app,
  editor,
  page,
  preview,
}) => {
  const head =
    '<link rel="stylesheet" href="site.css"><input><script>document.querySelector("input").focus()</script>';
  await app.launch({
    projects: { site: { 'index.html': `${head}<p>Before`, 'site.css': 'p { color: red }' } },
  });
  await preview.watchBridge();
  await preview.open('site');
  await expect(preview.site.locator('p')).toHaveText('Before');
  await expect(preview.address).toHaveText('index.html');
  const sentBefore = (await preview.commands()).length;

  const reloadTime = preview.timeNextEdit();
  await editor.setText(`${head}<p>After`);
  expect(await reloadTime).toBeLessThan(1000);
  await expect(preview.site.locator('p')).toHaveText('After');
  await expect.poll(() => app.readFile('site', 'index.html')).toContain('After');
  // The page's own focus() has not taken the keyboard.
  await page.keyboard.insertText('wards');
  await expect(preview.site.locator('p')).toHaveText('Afterwards');

  const sent = (await preview.commands()).slice(sentBefore).filter(({ type }) => type !== 'ping');
  expect(sent).toEqual(
    ['After', 'Afterwards'].map((word) => ({
      type: 'update',
      refresh: false,
      files: [['index.html', { kind: 'text', text: `${head}<p>${word}` }]],
    })),
  );
});

test('acceptance 7: a fourth preview shows the Paywall and does not open', async ({
  app,
  editor,
  preview,
}) => {
  await app.launch({ projects: { site: { 'PAGE.HTML': '<p>Hello', 'main.py': '' } } });
  await app.openProject('site');
  await editor.open('PAGE.HTML');
  for (const used of [1, 2, 3]) {
    await preview.show();
    await app.button('Refresh').tap();
    await app.button('Preview').tap();
    await app.button('Close preview').tap();
    await expect.poll(() => app.used('previews')).toBe(used);
  }
  await preview.tapPreviewUntil(app.dialog('Unlock Coilpad'));
  await expect(preview.webView).toHaveCount(0);
});

test('case 5: the preview rebuilds after its process ends, and counts nothing', async ({
  app,
  editor,
  preview,
}) => {
  await app.launch({ projects: { site: { 'index.html': '<p>Saved' } } });
  await preview.open('site');
  await editor.setText('<p>Pending');
  await preview.webView.dispatchEvent('page-terminated');
  await expect(preview.site.locator('p')).toHaveText('Pending');
  await editor.setText('<p>Later');
  await expect(preview.site.locator('p')).toHaveText('Later');
  expect(await app.used('previews')).toBe(1);
});

test('case 23: paths and links resolve within the project, and what is missing gets a note', async ({
  app,
  preview,
}) => {
  const site = {
    'index.html': `<!doctype html><a href="#end">Down</a><p style="height: 4000px"></p>
      <nav id="end"><a href="pages/about.html" onclick="event.stopImmediatePropagation()">About</a> <a href="Docs/">Typo</a>
      <button onclick="location = 'docs?from=home'">Docs</button></nav><p style="height: 4000px">`,
    'pages/about.html': `<!doctype html><link rel="stylesheet" href="../css/site.css">
      <link rel="stylesheet" href="/css/extra.css?v=2">
      <link rel="stylesheet" href="gone.css"><h1>About</h1><img src="../img/my%20logo.png">`,
    'css/site.css': 'h1 { color: rgb(1, 2, 3) }',
    'css/extra.css': 'h1 { font-size: 41px }',
    'img/my logo.png': bitmap(8, 8),
    'docs/index.html': `<form><input name="q" value="a b"><button>Search</button></form>
      <h1><script>document.write(location.pathname + location.search)</script></h1>`,
  };
  await app.launch({ projects: { site } });
  await preview.open('site');
  await expect(app.button('Back')).toBeDisabled();
  await preview.site.getByText('Down').tap();
  await expect(preview.site.locator('nav')).toBeInViewport();
  await expect(preview.address).toHaveText('index.html#end');

  await preview.site.getByText('About').tap();
  const heading = preview.site.locator('h1');
  await expect(heading).toHaveCSS('color', 'rgb(1, 2, 3)');
  await expect(heading).toHaveCSS('font-size', '41px');
  await expect(preview.site.locator('img')).toHaveJSProperty('naturalWidth', 8);
  await expect(preview.console.getByRole('button')).toHaveText([
    'pages/gone.css was not found in this project.pages/about.html:3',
  ]);

  await app.button('Back').tap();
  await expect(preview.site.locator('nav')).toBeInViewport();
  await preview.site.getByText('Typo').tap();
  await expect(preview.console).toContainText('docs/index.html differs only by letter case');
  await preview.site.getByRole('button').tap();
  await expect(heading).toHaveText('/docs/?from=home');
  await preview.site.getByText('Search').tap();
  await expect(heading).toHaveText('/docs/?q=a+b');
  expect(await app.used('previews')).toBe(1);
});

test('case 24: an unsaved style shows at the same scroll position, with no blank frame', async ({
  app,
  editor,
  page,
  preview,
}) => {
  const rules = (color: string) =>
    `html { scroll-behavior: smooth } p { height: 3000px; color: ${color} } aside { height: 90px; overflow: auto }`;
  const site = {
    'index.html':
      '<!doctype html><link rel="stylesheet" href="site.css"><p id="text">Text</p><aside><p></aside>',
    'site.css': rules('red'),
  };
  await app.launch({ projects: { site } });
  await preview.open('site');
  const [root, aside] = [preview.site.locator('html'), preview.site.locator('aside')];
  await root.evaluate((element) => element.scrollTo({ top: 900, behavior: 'instant' }));
  await aside.evaluate((element) => element.scrollTo(0, 70));
  const stage = preview.webView.contentFrame().locator('main');
  await stage.evaluate((element) => {
    new MutationObserver(() => {
      if (element.querySelectorAll('iframe:not([inert])').length !== 1) element.title = 'blank';
    }).observe(element, { childList: true, subtree: true, attributeFilter: ['inert'] });
  });

  await editor.open('site.css');
  await expect(editor.code).toContainText('scroll-behavior');
  const reloadTime = preview.timeNextEdit();
  await editor.setText(rules('blue'));
  expect(await reloadTime).toBeLessThan(1000);
  await expect(preview.site.locator('#text')).toHaveCSS('color', 'rgb(0, 0, 255)');
  await expect(root).toHaveJSProperty('scrollTop', 900);
  await expect(aside).toHaveJSProperty('scrollTop', 70);
  await expect(stage).not.toHaveAttribute('title');

  for (const [name, width] of Object.entries({ Phone: 390, Tablet: 820, Desktop: 1280 })) {
    await page.getByRole('radio', { name: `${name} width` }).tap();
    await expect.poll(() => root.evaluate(() => innerWidth)).toBe(width);
  }
  expect(await app.used('previews')).toBe(1);
});

test('case 25: modules, fetch and localStorage work offline, and each project has its own', async ({
  app,
  context,
  preview,
}) => {
  const site = {
    'index.html': '<p></p><script type="module" src="main.js"></script>',
    'main.js': `import { sum } from './sum.js';
      const numbers = await (await fetch('data.json')).json();
      localStorage.setItem('loads', Number(localStorage.getItem('loads')) + 1);
      document.querySelector('p').textContent = sum(numbers) + ' at load ' + localStorage.loads;`,
    'sum.js': 'export const sum = (numbers) => numbers.reduce((a, b) => a + b);',
    'data.json': '[1, 2, 3]',
  };
  const text = preview.site.locator('p');
  await app.launch({ projects: { first: site, second: site }, unlocked: true });
  await preview.open('first');
  await expect(text).toHaveText('6 at load 1');
  await context.setOffline(true);
  await app.button('Refresh').tap();
  await expect(text).toHaveText('6 at load 2');
  await context.setOffline(false);

  await app.button('Close project').tap();
  await preview.open('second');
  await expect(text).toHaveText('6 at load 1');
  await app.button('Close project').tap();
  await app.button('first').waitFor();
  await app.restart();
  await preview.open('first');
  await expect(text).toHaveText('6 at load 3');
});

test('an edit can add a module cycle or remove one', async ({ app, editor, preview }) => {
  const site = {
    'index.html': '<p></p><script type="module" src="main.js"></script>',
    'main.js': `import { word } from './word.js'; export const name = 'cycle';
      document.querySelector('p').textContent = word();`,
    'word.js': "export const word = () => 'plain';",
  };
  await app.launch({ projects: { site } });
  await preview.open('site');
  await editor.open('word.js');
  await editor.setText("import { name } from './main.js'; export const word = () => name;");
  await expect(preview.site.locator('p')).toHaveText('cycle');
  await editor.setText(site['word.js']);
  await expect(preview.site.locator('p')).toHaveText('plain');
});

test('case 26: a logged object is readable, and an error opens its line', async ({
  app,
  editor,
  preview,
}) => {
  const site = {
    'index.html':
      '<script src="js/app.js"></script>\n<script>\n\nPromise.reject(new RangeError("late"))</script>\n<script>let = = 1</script>',
    'js/app.js':
      'console.log({ name: "Zoë", tags: new Set([1]), rows: [[1, 2]] });\n\nunknown();\n',
  };
  await app.launch({ projects: { site } });
  await preview.open('site');
  await expect(preview.console).toContainText('{ name: "Zoë", tags: Set { 1 }, rows: [[1, 2]] }');
  const row = (name: RegExp) => preview.console.getByRole('button', { name });
  await expect(row(/RangeError: late/)).toContainText('index.html:4');
  await expect(row(/SyntaxError/)).toContainText('index.html:5');
  await expect(row(/unknown is not defined/)).toContainText('js/app.js:3');
  await app.expectAccessible();

  await row(/unknown is not defined/).tap();
  await expect(editor.code).toContainText('unknown();');
  await expect(app.button('Line 3, column 1')).toBeVisible();
  await editor.setText('// Fixed');
  await expect(row(/unknown is not defined/)).toHaveCount(0);
});

test('an error in an inline handler names the line of its attribute', async ({ app, preview }) => {
  const site = {
    'index.html': `<!doctype html>
      <button onclick="sayHello()">Misspelled</button>
      <button onclick="alert('Hello'">Unclosed</button>`,
  };
  await app.launch({ projects: { site } });
  await preview.open('site');
  await preview.site.getByText('Misspelled').tap();
  await preview.site.getByText('Unclosed').tap();
  await expect(preview.console.getByRole('button')).toHaveText([
    /sayHello is not defined.*index\.html:2/,
    /SyntaxError.*index\.html:3/,
  ]);
});
