import fc from 'fast-check';
import { partsOf } from './article';
import articles from './generated/articles.json';
import index from './generated/search-index.json';
import { findWord } from './look-up';
import { createSearch } from './search';

const search = createSearch(articles, index.serialised);
const idsFor = (query: string) => search(query).map(({ article }) => article.id);

describe('search', () => {
  test.each([
    ['dictionary', 'python/dictionaries'],
    ['DICTIONARIES', 'python/dictionaries'],
    ['compreh', 'python/comprehensions'],
    ['zip', 'python/loops'],
    ['json.loads', 'modules/json'],
    ['input_file_text', 'coilpad/input-files'],
    ['value error', 'errors/value-error'],
    ['how do I read a file line by line', 'python/files'],
    ['sort a dictionary by value', 'python/sorting'],
    ['remove duplicates', 'python/sets'],
    ['random number', 'modules/random'],
    ['center a div', 'css/flexbox'],
    ['javascript for loop', 'javascript/control-flow'],
    ['regex', 'modules/re'],
    ['restore purchase', 'coilpad/free-tier'],
    ['IndexError: list index out of range', 'errors/index-error'],
    ["'NoneType' object has no attribute 'append'", 'errors/attribute-error'],
    ['dictoinary', 'python/dictionaries'],
    ['lsit', 'python/lists'],
    ['flexbx', 'css/flexbox'],
    ['inheritence', 'python/inheritance'],
    ['keyeror', 'errors/key-error'],
    ['decoratter', 'python/decorators'],
  ])('"%s" puts %s first', (query, id) => {
    expect(idsFor(query)[0]).toBe(id);
  });

  test('every article is among the first three for its own title', () => {
    const lost = articles.filter(({ id, title }) => !idsFor(title).slice(0, 3).includes(id));
    expect(lost.map(({ id }) => id)).toEqual([]);
  });

  test.each(['', '   ', '?!', '...', 'qqqqzzzz', '한글'])('"%s" finds nothing', (query) => {
    expect(idsFor(query)).toEqual([]);
  });

  test('any text gives a short list with no repeats', () => {
    const word = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string(),
      fc.constantFrom('__proto__', 'constructor', ...articles.flatMap(({ terms }) => terms)),
    );
    fc.assert(
      fc.property(fc.array(word, { maxLength: 3 }), (words) => {
        const ids = idsFor(words.join(' '));
        expect(ids).toEqual([...new Set(ids)].slice(0, 15));
      }),
      { seed: 12, numRuns: 300 },
    );
  });
});

describe('looking up a word', () => {
  test.each([
    ['enumerate', 'main.py', 'python/loops', '## Number items'],
    ['str.strip', 'main.py', 'python/string-methods', 'A method gives'],
    ['upper', 'main.py', 'python/string-methods', '## Upper and lower'],
    ['collections.deque.popleft', 'main.py', 'modules/collections', '## Queues'],
    ['os.system', 'main.py', 'coilpad/limits', '## What scripts cannot'],
    ['for', 'main.py', 'python/loops', 'A `for` loop'],
    ['for', 'js/App.JS', 'javascript/control-flow', '## Loops'],
    ['input', 'main.py', 'python/print-and-input', '`print` writes'],
    ['input', 'index.html', 'html/forms', 'Wrap each field'],
    ['z-index', 'site.css', 'css/position', '## A header that stays'],
  ])('%s in %s opens %s', (word, path, id, start) => {
    const { article, part } = findWord(articles, word, path);
    expect([article.id, partsOf(article)[part].slice(0, start.length)]).toEqual([id, start]);
  });

  test("every Python keyword has an article, and a name of the user's own has none", () => {
    const words = `False None True and as assert async await break case class continue def del elif
      else except finally for from global if import in is lambda match nonlocal not or pass raise
      return try type while with yield my_total`.split(/\s+/);
    expect(words.filter((word) => !findWord(articles, word, 'main.py'))).toEqual(['my_total']);
  });
});
