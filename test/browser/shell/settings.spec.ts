import { expect, test } from '../fixtures';

test('settings change the sample at once and survive a restart', async ({ app, page }) => {
  await app.launch();
  await app.tab('Settings').tap();
  await app.expectAccessible();
  await app.button('Larger font').tap();
  await page.getByRole('switch', { name: 'Word wrap' }).tap();
  await page.getByRole('radio', { name: 'Ember' }).tap();
  await page.getByRole('radio', { name: 'Light', exact: true }).tap();
  const sample = page.getByRole('group', { name: 'Sample' });
  await expect(sample).toHaveCSS('background-color', 'rgb(27, 21, 18)');
  await app.expectAccessible();

  await app.restart();
  await app.tab('Settings').tap();
  await expect(sample.getByText('def', { exact: true })).toHaveCSS('font-size', '14px');
  await expect(page.getByRole('switch', { name: 'Word wrap' })).toBeChecked();
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(38, 37, 30)',
  );
});

test('About gives the versions, the privacy statement and each licence', async ({ app, page }) => {
  await app.launch();
  await app.tab('Settings').tap();
  await expect(page.getByRole('group', { name: 'About' })).toContainText(
    /Version 1\.\d.*Python3\.12.*collects nothing/,
  );
  await app.button('Open-source licences').tap();
  await app.button('@codemirror/commands').tap();
  await expect(app.dialog()).toContainText('Permission is hereby granted');
  await app.button('Done').tap();
  await app.expectAccessible();
});
