// Turns the Library's Markdown files into what the app loads: articles, search index, exceptions.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { exceptionArticles } from '../src/features/library/look-up';
import { buildIndex } from '../src/features/library/search';
import { readArticles } from './read-articles';

const app = path.resolve(import.meta.dirname, '..');
const articles = readArticles(path.join(app, 'library'));
const contents = {
  'articles.json': articles,
  'search-index.json': { serialised: buildIndex(articles) },
  'exceptions.json': exceptionArticles(articles),
};

const output = path.join(app, 'src/features/library/generated');
mkdirSync(output, { recursive: true });
for (const [name, content] of Object.entries(contents))
  writeFileSync(path.join(output, name), JSON.stringify(content));
