import fc from 'fast-check';
import { runInNewContext } from 'node:vm';
import { addressOf, locate, PROJECT_ORIGIN } from './address';
import { compileCss } from './css';
import { compileHtml } from './html';
import { moduleResolver } from './import-map';
import { compileScript, compileSnippet, RUNTIME } from './script';

const seeded = { seed: 6, numRuns: 300 };
const references = (parts: unknown[]) =>
  (parts as { kind?: string; written?: string; line?: number }[])
    .filter((part) => part.written !== undefined)
    .map(({ kind, written, line }) => `${line} ${kind} ${written}`);

describe('addresses', () => {
  test.each([
    ['../css/site.css', 'css/site.css'],
    ['/css/extra.css?v=2#top', 'css/extra.css'],
    ['my%20logo.png', 'pages/my logo.png'],
    ['100%.png', 'pages/100%.png'],
    ['../../../../up.txt', 'up.txt'],
    ['..\\img\\a.png', 'img/a.png'],
    ['./', 'pages/index.html'],
  ])('%s is %s', (written, path) => {
    expect(locate(written, addressOf('pages/about.html'))).toMatchObject({ path });
  });

  test.each([
    '//other.invalid/a',
    'file:///a',
    'mailto:a',
    'http://',
    `${PROJECT_ORIGIN}.invalid/`,
  ])('%s is outside', (written) => expect(locate(written).place).toBe('outside'));

  test("any file's address leads back to it", () => {
    const name = fc
      .string({ unit: fc.constantFrom(...'a%20?#. é&+🙂"'), minLength: 1 })
      .filter((text) => !/^\.\.?$/.test(text));
    fc.assert(
      fc.property(fc.array(name, { minLength: 1 }), (names) => {
        const path = names.join('/');
        expect(locate(addressOf(path))).toMatchObject({ path });
      }),
      seeded,
    );
  });

  test('an import map prefers the closest scope and the longest name', () => {
    const map = {
      imports: { a: './a.js', 'lib/': './lib/' },
      scopes: { './old/': { a: './a1.js' } },
    };
    const resolve = moduleResolver(JSON.stringify(map), addressOf('index.html'));
    expect(resolve('a', addressOf('main.js'))).toBe(addressOf('a.js'));
    expect(resolve('a', addressOf('old/main.js'))).toBe(addressOf('a1.js'));
    expect(resolve('lib/b.js', addressOf('old/main.js'))).toBe(addressOf('lib/b.js'));
    expect(resolve('react', addressOf('main.js'))).toBeNull();
  });
});

test('a style sheet gives up its addresses, and nothing that only looks like one', () => {
  const source = `@namespace url(space); @import 'a.css' supports(content: "x");
    /* url(no.png) */ p { content: "url(no.png)"; fill: url(#fade); mask: URL(b\\ c.svg) }
    i { background: image-set("d.png" 1x type("image/png")), url("data:,") }`;
  expect(references(compileCss(source))).toEqual([
    '1 style a.css',
    '2 file b c.svg',
    '3 file d.png',
  ]);
});

describe('pages', () => {
  test('give up their addresses with their lines', () => {
    const source = `<!-- <img src="no.png"> --><LINK REL=stylesheet HREF=a.css><link rel=canonical href=no>
      <img srcset="b,c.png 1x,d.png 2x, e.png, data:,f 3x"><textarea><img src=no></textarea>
      <template><p style="background: url(&quot;g&amp;h.png&quot;)"></template><a href="no.html">`;
    expect(references(compileHtml(source).parts)).toEqual([
      '1 style a.css',
      '2 file b,c.png',
      '2 file d.png',
      '2 file e.png',
      '3 file g&h.png',
    ]);
  });

  test('compile at every point of being typed', () => {
    const source = `<!doctype html><head><style>p{mask:url("a")}</style></head><b style="mask:url(b)"><p>x</b>
      <svg><script>for(;;);</script></svg><script type=module>import "./a.js"; while (1) {}</script>`;
    for (let end = 0; end <= source.length; end++) {
      expect(compileHtml(source.slice(0, end)).parts).toContainEqual({ kind: 'head' });
    }
  });
});

describe('scripts', () => {
  const same = (value: unknown) => value;
  function run(code: string, refuel = () => undefined) {
    const runtime = {
      fuel: 0,
      refuel,
      read: same,
      owner: same,
      mapKey: (_: unknown, key: unknown) => key,
      code: compileSnippet,
      assign: (_: unknown, value: unknown) => value,
    };
    return runInNewContext(code, { [RUNTIME]: runtime }, { timeout: 10_000 });
  }

  const { statement } = fc.letrec<{ statement: string }>((tie) => ({
    statement: fc.oneof(
      { maxDepth: 4 },
      fc.constantFrom(
        'n++;',
        ';',
        '{}',
        'n+=2\n',
        'location=location+1;',
        'location++;',
        'n+=({location}).location;',
        'box.location=n;',
        '(n++,box).location=n;',
        'n+=typeof(box).location0.location;',
        'n+=box.none?.a().location??1;',
        '{const window=box;window[n++,"location"]=n;const{location:a=5}=window;n+=a}',
        'n+=new box.location0().size;',
        'n+=(()=>()=>location)()();',
        'n+=(a=>({a}))(1).a;',
        'n+=eval("for(var e=0;e<2;e++)n++");',
        'for(location of [4])n+=box.none?.location.x??location;',
      ),
      tie('statement').map((body) => `for(let i=0;i<2;i++)${body}`),
      tie('statement').map((body) => `do ${body} while(false);`),
      tie('statement').map((body) => `if(n%2)for(const k in box)${body} else n+=3;`),
      tie('statement').map((body) => `void function(){"use strict"\nn+=this?9:1;${body}}();`),
    ),
  }));

  test('compiled code gives the same result, on the same lines', () => {
    fc.assert(
      fc.property(fc.array(statement, { maxLength: 4 }), (statements) => {
        const source = `let n=0,location=1,box={location0:Set};${statements.join('')};JSON.stringify([n,location,box])`;
        const compiled = compileScript(source).parts.join('');
        expect(compiled).toContain(RUNTIME);
        expect(run(compiled)).toBe(run(source));
        expect(compiled.split('\n')).toHaveLength(source.split('\n').length);
      }),
      seeded,
    );
  });

  test.each([
    'while(1);',
    'a:for(;;)continue a',
    'do{}while(1)',
    '(f=>f(f))(f=>f(f))',
    'eval("for(;;);")',
  ])('%s meets a guard', (source) => {
    const stop = () => {
      throw new Error('stopped');
    };
    expect(() => run(compileSnippet(source), stop)).toThrow('stopped');
  });
});
