import type { AppDriver } from '../app-driver';
import { expect, test } from '../fixtures';

async function answerStore(app: AppDriver, answer: string) {
  await app.dialog('Test store').getByRole('button', { name: answer }).tap();
}

async function triggerStoreEvent(app: AppDriver, event: string) {
  await app.page.evaluate(() => (location.hash = 'test-store'));
  await answerStore(app, event);
}

test('acceptance 1: a fresh install shows the empty state and 3/3 for all six counters', async ({
  app,
  page,
}) => {
  await app.launch();
  await expect(page.getByText('No projects yet')).toBeVisible();
  await expect(app.button('New')).toBeVisible();
  await expect(app.button('Import')).toContainText('3 left');
  await expect(page.getByText('3/3')).toHaveCount(6);
  await app.expectAccessible();
});

test('acceptance 11: Buy removes every limit, and Restore does after a reinstall', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.tab('Settings').tap();
  await app.button('Restore').tap();
  await expect(page.getByRole('alert')).toContainText('No purchase was found');
  await app.button('Buy').tap();
  await answerStore(app, 'Purchased');
  await expect(page.getByText('Unlimited')).toHaveCount(6);

  await triggerStoreEvent(app, 'Reinstall the app');
  await expect(page.getByText('3/3')).toHaveCount(6);
  await app.tab('Settings').tap();
  await app.button('Restore').tap();
  await expect(page.getByText('Unlimited')).toHaveCount(6);
});

test('the fourth project open shows the Paywall, and proceeds after a purchase', async ({
  app,
}) => {
  await app.launch({ projects: { demo: {} } });
  for (let open = 1; open <= 3; open++) {
    await app.openProject('demo');
    await app.tab('Jobs').tap();
    await app.tab('Projects').tap();
    await app.tab('Projects').tap();
    await app.openProject('demo');
    expect(await app.used('codingSessions')).toBe(open);
    await app.button('Close project').tap();
  }

  await app.button('demo').tap();
  const paywall = app.dialog('Unlock Coilpad');
  await expect(paywall).toContainText(/0\/3\s*Coding sessions.*\$14\.99/);
  await app.expectAccessible();
  await app.button('Buy').tap();
  await answerStore(app, 'Cancelled');
  await app.button('Buy').tap();
  await answerStore(app, 'Store unreachable');
  await expect(paywall.getByRole('alert')).toContainText('cannot be reached');
  await expect(app.button('Close project')).toBeHidden();

  await app.button('Buy').tap();
  await answerStore(app, 'Already owned');
  await expect(app.button('Close project')).toBeVisible();
});

test('a pending purchase waits for approval, and a refund brings the old counts back', async ({
  app,
  page,
}) => {
  await app.launch({ used: { jobs: 2 } });
  await app.tab('Settings').tap();
  await app.button('Buy').tap();
  await answerStore(app, 'Pending');
  const unlock = page.getByRole('group', { name: 'Unlock' });
  await expect(unlock).toContainText('Waiting for approval');
  await triggerStoreEvent(app, 'Approve the purchase');
  await expect(unlock.getByText('Unlimited')).toHaveCount(6);
  await triggerStoreEvent(app, 'Refund the purchase');
  await expect(unlock).toContainText(/1\/3\s*Jobs/);
});
