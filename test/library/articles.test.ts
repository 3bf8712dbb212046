import { format } from 'node:util';
import { runInNewContext } from 'node:vm';
import { linkTarget, partsOf, sectionOf } from '../../apps/tablet/src/features/library/article';
import { FIRST_VISIT } from '../../apps/tablet/src/features/library/library-store';
import { exceptionArticles } from '../../apps/tablet/src/features/library/look-up';
import { articles, examplesIn } from './examples';

test('every link leads to an article', () => {
  const ids = articles.map(({ id }) => id);
  const broken = articles.flatMap((article) =>
    [...article.body.replace(/```[\s\S]*?```/g, '').matchAll(/\]\((.*?)\)/g)]
      .filter(([, link]) => !ids.includes(linkTarget(article, link)))
      .map(([, link]) => `${article.id}: ${link}`),
  );
  expect(broken).toEqual([]);
  expect(ids).toContain(FIRST_VISIT.articleId);
});

test('no two articles of one language claim the same term', () => {
  const claims = articles.flatMap((article) =>
    article.terms.map((term) => `${sectionOf(article).language}: ${term}`),
  );
  expect(claims.filter((claim, index) => claims.indexOf(claim) !== index)).toEqual([]);
});

test('no line of code is taken for a heading', () => {
  const cut = articles.flatMap(partsOf).filter((part) => part.split(/^```/m).length % 2 === 0);
  expect(cut).toEqual([]);
});

test('every exception that an example raises has an article', () => {
  const raised = examplesIn('python').flatMap(({ error }) => /\w+(?=:)/.exec(error) ?? []);
  expect(raised).toContain('ValueError');
  expect(Object.keys(exceptionArticles(articles))).toEqual(expect.arrayContaining(raised));
});

test.each(examplesIn('js'))('$name logs what the article says', async ({ code, output }) => {
  jest.useFakeTimers();
  let logged = '';
  const log = (...values) => (logged += `${format(...values)}\n`);
  runInNewContext(code, { console: { log }, setTimeout, setInterval, clearInterval });
  await jest.runAllTimersAsync();
  expect(logged).toBe(output);
});
