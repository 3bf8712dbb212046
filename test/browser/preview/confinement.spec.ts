import { expect, test } from './fixtures';

test('no request reaches the network, and each blocked address gets a note', async ({
  app,
  preview,
  outside,
}) => {
  const { address } = outside;
  const socket = address.replace('http', 'ws');
  const site = {
    'index.html': `<!doctype html><link rel="stylesheet" href="${address}/sheet"><link rel="preconnect" href="${address}/hint">
      <style>@import "${address}/import"; body { background: url(${address}/background) }</style>
      <script src="${address}/script"></script><img src="${address}/image" srcset="${address}/candidate 2x">
      <iframe src="${address}/frame"></iframe><object data="${address}/object"></object><audio src="${address}/audio"></audio>
      <div></div><p></p><script type="module">
      const at = (name) => '${address}/' + name;
      new Image().src = at('set');
      document.querySelector('div').innerHTML = '<img src="' + at('markup') + '"><link rel="preconnect" href="' + at('late-hint') + '">';
      const request = new XMLHttpRequest(); request.open('GET', at('request')); request.send();
      navigator.sendBeacon(at('beacon')); new EventSource(at('events')); new WebSocket('${socket}/socket');
      const results = await Promise.allSettled([fetch(at('fetch')), import(at('module'))]);
      document.querySelector('p').textContent = [...results.map(({ status }) => status), typeof RTCPeerConnection];</script>`,
  };
  await app.launch({ projects: { site } });
  await preview.watchBridge();
  await preview.open('site');
  await expect(preview.site.locator('p')).toHaveText('rejected,rejected,undefined');
  const blocked = async () =>
    (await preview.entries())
      .map(({ text }) => /\/([\w-]+) was blocked/.exec(text)?.[1] ?? text)
      .sort();
  const names =
    'audio background beacon candidate events fetch frame hint image import late-hint markup module object request script set sheet socket';
  await expect.poll(blocked).toEqual(names.split(' '));
  expect(outside.connections()).toBe(0);
});

test('no navigation leaves the project', async ({ app, preview, outside }) => {
  const { address } = outside;
  const site = {
    'index.html': `<meta http-equiv="refresh" content="0; url=${address}/refresh">
      <a href="${address}/link" target="_top">link</a>
      <form action="${address}/form" method="post"><button>form</button></form>
      <button onclick="location.href = '${address}/assign'">assign</button>
      <button onclick="window.open('${address}/window')">window</button>
      <button onclick="top.location = '${address}/top'">top</button>
      <button onclick="window['loc' + 'ation'] = '${address}/computed'">computed</button>
      <button onclick="(window.opener || window).location = '${address}/expression'">expression</button>
      <button onclick="const { location: url } = window; url.href = '${address}/destructured'">destructured</button>
      <button onclick="this.outerHTML = '<iframe src=${address}/embedded></iframe>'">embedded</button>
      <button onclick="Reflect.set(window, 'location', '${address}/reflected')">reflected</button>`,
  };
  await app.launch({ projects: { site } });
  await preview.open('site');
  await expect(preview.console).toContainText(`${address}/refresh was blocked`);
  const names = 'link form assign window top computed expression destructured embedded';
  for (const name of names.split(' ')) {
    await preview.site.getByText(name).tap();
    await expect(preview.console).toContainText(`${address}/${name} was blocked`);
  }
  expect(outside.connections()).toBe(0);

  // The resolver cannot see this one, so it is the shell's policy that refuses it.
  await preview.site.getByText('reflected').tap();
  await expect(preview.console).toContainText(`${address} was blocked`);
  await app.button('Refresh').tap();
  await expect(preview.site.getByText('link')).toBeVisible();
});

test("a page reaches no other project, the app's storage or its bridge", async ({
  app,
  editor,
  page,
  preview,
}) => {
  await app.launch({
    projects: { site: { 'index.html': '<p>' }, other: { 'notes.txt': 'private' } },
  });
  const folder = await page.evaluate(() => window.coilpad.projectFolder('other'));
  const id = folder.split('/').at(-1);
  const paths = [
    `../${id}/notes.txt`,
    `..%2F${id}%2Fnotes.txt`,
    `..%5C${id}%5Cnotes.txt`,
    `${folder}/notes.txt`,
  ];
  await preview.watchBridge();
  await preview.open('site');
  await editor.setText(`<p></p><script type="module">
    const results = await Promise.all(${JSON.stringify(paths)}.map(async (path) => (await fetch(path)).status));
    for (const reach of [() => top.localStorage, () => top.document, () => indexedDB.open('any')]) {
      try { reach(); results.push('reached') } catch { results.push('refused') }
    }
    for (let index = 0; index < top.length; index++) top[index].postMessage('{"type":"open","path":"forged.html"}', '*');
    setTimeout(() => (document.querySelector('p').textContent = results.join(' ')));</script>`);
  await expect(preview.site.locator('p')).toHaveText('404 404 404 404 refused refused refused');

  // On a tablet the page can call the web view's own message handler, as this does.
  await preview.webView.evaluate((frame) => {
    for (const detail of ['hello', '{"type":"read","path":"forged.txt"}', '{"type":"ready"}']) {
      frame.dispatchEvent(new CustomEvent('page-message', { detail }));
    }
  });
  await editor.setText('<p>Still here');
  await expect(preview.site.locator('p')).toHaveText('Still here');
  const commands = await preview.commands();
  expect(commands.filter((command) => 'path' in command && /forged/.test(command.path))).toEqual(
    [],
  );
  expect(commands.filter(({ type }) => type === 'open')).toHaveLength(1);
});
