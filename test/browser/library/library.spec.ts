import { COUNTERS, FREE_USES } from '../../../apps/tablet/src/features/unlock/quota';
import type { AppDriver } from '../app-driver';
import { expect, test } from '../fixtures';
import { driveJobs } from '../jobs/jobs-driver';

function driveLibrary({ page }: AppDriver) {
  return {
    field: page.getByRole('textbox', { name: 'Search the Library' }),
    topics: page.getByRole('navigation', { name: 'Topics' }),
    results: page.getByRole('navigation', { name: 'Search results' }).getByRole('button'),
    article: (name: string) => page.getByRole('article', { name, exact: true }),
    heading: (name: string) => page.getByRole('heading', { name, exact: true }),
    link: (name: string) => page.getByRole('link', { name, exact: true }),
  };
}

test('acceptance 12: with every quota used up, an article is readable and no paywall opens', async ({
  app,
  page,
}) => {
  const library = driveLibrary(app);
  await app.launch({ used: Object.fromEntries(COUNTERS.map((counter) => [counter, FREE_USES])) });
  await app.tab('Library').tap();
  await expect(library.article('Getting started')).toBeVisible();

  await app.button('Python language').tap();
  await app.button('Lists').tap();
  await expect(library.article('Lists')).toContainText("['apple', 'fig', 'plum']");
  await app.button('Copy').first().tap();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/^fruit = \["apple", "pear", "plum"\]\n.*print\(fruit\)$/s);
  await library.article('Lists').getByRole('button', { name: 'Slicing' }).tap();
  await expect(library.heading('Slicing')).toBeInViewport();
  await expect(app.dialog()).toHaveCount(0);
  await app.expectAccessible();
});

test('search forgives a typo, and Back retraces links in a narrow window', async ({
  app,
  page,
}) => {
  const library = driveLibrary(app);
  await page.setViewportSize({ width: 375, height: 700 });
  await app.launch();
  await app.tab('Library').tap();

  await library.field.fill('qqqqzzzz');
  await expect(page.getByText('No articles found')).toBeVisible();
  await app.button('Clear search').tap();
  await expect(library.topics).toBeVisible();

  await library.field.fill('lsit');
  await expect(library.results.first()).toHaveAccessibleName('Lists, Python language');
  await app.expectAccessible();
  await library.results.first().tap();
  await expect(library.field).toBeHidden();

  await library.link('sorting').tap();
  await expect(library.heading('Sorting')).toBeInViewport();
  await app.button('Back').tap();
  await expect(library.link('sorting')).toBeInViewport();
  await app.button('Back').tap();
  await expect(library.field).toHaveValue('lsit');

  await library.field.fill('namedtuple');
  await library.field.press('Enter');
  await expect(library.heading('Tuples with names')).toBeInViewport();
});

test('a failed job and Look up in Library reach the right article', async ({ app }) => {
  const library = driveLibrary(app);
  const jobs = driveJobs(app);
  const lookUpFirstWord = async (path: string) => {
    await app.tab('Projects').tap();
    await jobs.editor.open(path);
    await jobs.editor.press('ControlOrMeta+Home');
    await jobs.editor.menu('Look up in Library');
  };
  const demo = {
    'main.py': 'int("ten")\n',
    'hex.py': 'hex(255)\n',
    'own.py': 'duplicates = []\n',
    'app.js': 'while (false) {}\n',
  };
  await app.launch({ projects: { demo } });
  await app.openProject('demo');

  await jobs.run('main.py');
  await jobs.expectStatus('Failed');
  await app.button('How to fix it').tap();
  await expect(library.article('ValueError')).toBeVisible();
  await expect(app.button('ValueError')).toBeInViewport();

  await lookUpFirstWord('hex.py');
  await expect(library.article('Numbers and arithmetic')).toBeVisible();
  await expect(library.heading('Binary and hexadecimal')).toBeInViewport();

  await lookUpFirstWord('own.py');
  await expect(library.field).toHaveValue('duplicates');
  await expect(library.results.first()).toHaveAccessibleName('Sets, Python language');

  await lookUpFirstWord('app.js');
  await expect(library.article('Conditions and loops')).toBeVisible();
  expect(await app.used('codingSessions')).toBe(1);
});
