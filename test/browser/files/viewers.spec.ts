import { expect, test } from '../fixtures';
import { treeRow } from './steps';

const ONE_PIXEL_GIF = Buffer.from('R0lGODlhAQABAIAAAAAAAP///ywAAAAAAQABAAACAUwAOw==', 'base64');

test('case 22: a 200 MB CSV shows its first rows read-only, and the rest is never read', async ({
  app,
  page,
}) => {
  await app.launch({ projects: { demo: { 'big.csv': 'city;price\r\n' } } });
  const tally = await page.evaluateHandle(async () => {
    const { files } = window.coilpad.services;
    const location = `${await window.coilpad.projectFolder('demo')}/big.csv`;
    const megabyte = new TextEncoder().encode('Zürich;1234,5\r\n'.repeat(65_536));
    for (let count = 0; count < 200; count++) await files.append(location, megabyte);
    const { read } = files;
    const counted = { bytes: 0 };
    files.read = async (...args) => {
      const bytes = await read(...args);
      counted.bytes += bytes.length;
      return bytes;
    };
    return counted;
  });
  await app.openProject('demo');
  await treeRow(app, 'big.csv').tap();
  await expect(page.getByText('Read-only: this is the first part of 200 MB.')).toBeVisible();
  await expect(app.button('Row 1: Zürich, 1234,5')).toBeVisible();
  await app.expectAccessible();
  await app.button('Row 1: Zürich, 1234,5').tap();
  await expect(app.dialog('Row 1')).toContainText('cityZürich');
  const { bytes } = await tally.jsonValue();
  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThan(1024 * 1024);
});

test('pictures, Markdown and other binaries each get their viewer', async ({ app, page }) => {
  await app.launch({
    projects: {
      demo: {
        'dot.gif': [...ONE_PIXEL_GIF],
        'broken.png': [0, 1, 2],
        'cache.db': [0, 1, 2],
        'notes.md': '# Plan\n\n<script>alert(1)</script>',
      },
    },
  });
  await app.openProject('demo');
  await treeRow(app, 'dot.gif').tap();
  await expect(page.getByText('GIF image · 34 bytes')).toBeVisible();
  await app.expectAccessible();
  await treeRow(app, 'broken.png').tap();
  await expect(page.getByText('This image is damaged')).toBeVisible();
  await treeRow(app, 'cache.db').tap();
  await expect(page.getByText('This is not a text file.')).toBeVisible();
  await treeRow(app, 'notes.md').tap();
  await app.button('Formatted').tap();
  await expect(page.getByText('Plan', { exact: true })).toBeVisible();
  await expect(page.getByText('<script>alert(1)</script>')).toBeVisible();
});

test('an SVG file is shown as an image', async ({ app, page }) => {
  const markup = '<svg xmlns="http://www.w3.org/2000/svg" width="40" height="20" />';
  await app.launch({ projects: { demo: { 'logo.svg': markup } } });
  await app.openProject('demo');
  await treeRow(app, 'logo.svg').tap();
  await app.button('Image').tap();
  const image = page.getByRole('img', { name: 'logo.svg' }).locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 40);
});

test('a malformed SVG file shows an error', async ({ app, page }) => {
  await app.launch({ projects: { demo: { 'logo.svg': '<svg><circle></svg>' } } });
  await app.openProject('demo');
  await treeRow(app, 'logo.svg').tap();
  await app.button('Image').tap();
  await expect(page.getByText('Check that every tag is closed')).toBeVisible();
});
