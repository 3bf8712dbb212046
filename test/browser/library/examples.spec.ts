import { lookup } from 'mrmime';
import { examplesIn } from '../../library/examples';
import { expect, test } from '../fixtures';

/** What the articles say that these pages show. */
const PROMISED = {
  'javascript/dom, example 1': 'Ready',
  'javascript/async, example 1': 'tea, cake',
  'javascript/storage, example 1': 'Visit 1',
  'javascript/modules, example 1': '12.57',
};

test("the Library's HTML examples load without an error", async ({ page }) => {
  let site: Record<string, string> = {};
  await page.route('**/example/*', (route) => {
    const name = route.request().url().split('/').at(-1)!;
    return route.fulfill({ body: site[name], contentType: `${lookup(name)}; charset=utf-8` });
  });

  const examples = examplesIn('html');
  expect(examples.map(({ name }) => name)).toEqual(expect.arrayContaining(Object.keys(PROMISED)));
  for (const { name, code, files } of examples)
    await test.step(name, async () => {
      site = { ...files, 'index.html': code };
      await page.goto('/example/index.html');
      if (name in PROMISED) await expect(page.locator('p')).toHaveText(PROMISED[name]);
    });
});
