import { readFileSync } from 'node:fs';
import { test } from '../deploy/deploy-driver';
import { EditorDriver } from '../editor/editor-driver';
import { chooseAndPick, fileNamed } from '../files/steps';
import { expect } from '../fixtures';
import { PreviewDriver } from '../preview/preview-driver';

const LOGO = fileNamed(
  'Café logo.png',
  readFileSync('apps/tablet/ios/Coilpad/Images.xcassets/AppIcon.appiconset/icon.png'),
);

function buildPage(title: string, text: string) {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>${title}</title>
  </head>
  <body>
    <img src="${LOGO.name}" alt="Logo" width="64" />
    <nav>
      <a href="index.html">Home</a>
      <a href="menu.html">Menu</a>
      <a href="hours.html">Hours</a>
    </nav>
    <h1>${title}</h1>
    <p>${text}</p>
  </body>
</html>
`;
}

test('journey: build a three-page site, push it, take a remote change and push again', async ({
  app,
  page,
  github,
  deploy,
}) => {
  const editor = new EditorDriver(app);
  const preview = new PreviewDriver(app);
  await app.launch({ github: github.settings });

  await test.step('write three pages and add the logo', async () => {
    await app.createProject('Corner Café');
    await app.openProject('Corner Café');
    await app.button('Create index.html').tap();
    await editor.expectActive('index.html');
    await editor.setText(buildPage('Home', 'Welcome'));
    await editor.tool('New file or folder').tap();
    await chooseAndPick(app, 'Add files', LOGO);
    await editor.createFile('menu.html');
    await editor.setText(buildPage('Menu', 'Espresso 2 €'));
    await editor.createFile('hours.html');
    await editor.setText(buildPage('Hours', 'Open 8 to 17'));
  });

  await test.step('follow the links in Preview', async () => {
    await preview.show();
    for (const title of ['Home', 'Menu', 'Hours']) {
      await preview.site.getByRole('link', { name: title }).tap();
      await expect(preview.site.getByRole('heading')).toHaveText(title);
      await expect(preview.site.getByAltText('Logo')).toHaveJSProperty('naturalWidth', 1024);
    }
  });

  await test.step('push to a new repository', async () => {
    await deploy.open();
    await deploy.connect();
    await deploy.createRepo('cafe');
    await deploy.push('Add the site');
  });

  await test.step('take a remote change and push again', async () => {
    github.repos.commit('cafe', { 'hours.html': buildPage('Hours', 'Open 7 to 18') });
    await app.button('Back').tap();
    await editor.open('menu.html');
    await editor.setText(buildPage('Menu', 'Espresso 3 €'));
    await deploy.open();
    await expect(page.getByText('Remote has new commits')).toBeVisible();
    await app.button('Get changes').tap();
    await expect(page.getByText('Got changes to 1 file.')).toBeVisible();
    await deploy.push('Update the price');
  });

  await test.step('the repository and Preview hold both changes', async () => {
    expect(github.repos.checkOut('cafe')).toEqual({
      'index.html': buildPage('Home', 'Welcome'),
      'menu.html': buildPage('Menu', 'Espresso 3 €'),
      'hours.html': buildPage('Hours', 'Open 7 to 18'),
      [LOGO.name]: expect.any(String),
    });
    const base64Files = github.repos.checkOut('cafe', 'main', 'base64');
    expect(base64Files[LOGO.name]).toBe(LOGO.buffer.toString('base64'));
    await app.button('Back').tap();
    await preview.site.getByRole('link', { name: 'Hours' }).tap();
    await expect(preview.site.getByText('Open 7 to 18')).toBeVisible();
    expect(await app.used('previews')).toBe(1);
    expect(await app.used('deployments')).toBe(2);
  });
});
