// What can be checked without a platform SDK. Nothing here checks types.
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { execFileSync, spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { PLAIN_PYTHON } from './support';

const tracked = (...patterns: string[]) =>
  execFileSync('git', ['ls-files', '-z', ...patterns], { encoding: 'utf8' })
    .split('\0')
    .slice(0, -1);
const read = (path: string) => readFileSync(path, 'utf8');

function expectToPass(command: string, ...args: string[]) {
  const { status, stdout, stderr } = spawnSync(command, args, { encoding: 'utf8' });
  expect(status === 0 ? '' : `${command} failed:\n${stdout}${stderr}`).toBe('');
}

registerDynamicLanguage({ swift: require('@ast-grep/lang-swift') });

test.each(tracked('*.swift'))('Swift: %s', (path) => {
  const errors = parse('swift', read(path))
    .root()
    .findAll({ rule: { kind: 'ERROR' } });
  expect(
    errors.map((node) => `${node.range().start.line + 1}: ${node.text().slice(0, 40)}`),
  ).toEqual([]);
});

test('Kotlin', () => expectToPass('ktlint', '--relative', ...tracked('*.kt', '*.kts')));

test.each(tracked('*.rb', '*.podspec', '*Podfile', '*Gemfile'))('Ruby: %s', (path) =>
  expectToPass('ruby', '-c', path),
);

test.each(tracked('*.sh'))('shell: %s', (path) => expectToPass('bash', '-n', path));

test('XML and property lists', () => {
  const paths = tracked('*.xml', '*.plist', '*.xcprivacy', '*.xcscheme', '*.storyboard');
  const script = 'import sys, xml.dom.minidom as x\nfor p in sys.argv[1:]: print(p); x.parse(p)';
  expectToPass(PLAIN_PYTHON, '-c', script, ...paths);
});

test.each(tracked('*.pbxproj'))('%s parses, and names no object that it lacks', (path) => {
  const { objects } = require('@bacons/xcode/json').parse(read(path));
  const ids = read(path).match(/\b[0-9A-F]{24}\b/g)!;
  expect(ids.filter((id) => !(id in objects))).toEqual([]);
});

const withoutTextOrComments = (source: string) =>
  source.replace(/\/\/.*|\/\*[^]*?\*\/|"(?:\\.|[^"\\\n])*"|'(?:\\.|[^'\\])'/g, '');

test.each(tracked('*.mm', '*.m'))('Objective-C++ closes all that it opens: %s', (path) => {
  const closers: Record<string, string> = {
    '(': ')',
    '[': ']',
    '{': '}',
    '#if': '#endif',
    '@interface': '@end',
    '@implementation': '@end',
  };
  const open: string[] = [];
  const tokens = /[()[\]{}"]|#if|#endif|@interface|@implementation|@end/g;
  for (const [token] of withoutTextOrComments(read(path)).matchAll(tokens)) {
    if (token in closers) open.push(closers[token]!);
    else expect(token).toBe(open.pop());
  }
  expect(open).toEqual([]);
});
