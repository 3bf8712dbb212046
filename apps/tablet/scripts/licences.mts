// Gathers the licence of every package that can end up in the app, for the About screen.
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  realpathSync,
  writeFileSync,
} from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import nativeNotices from '../assets/native-notices.json' with { type: 'json' };

interface Manifest {
  name: string;
  license?: string;
  dependencies?: Record<string, string>;
}

interface Notice {
  name: string;
  licence: string;
  text: string;
}

/** Build tools that React Native and its libraries list among their dependencies. */
const BUILD_TOOL =
  /^(@babel\/(?!runtime)|@types\/|@react-native\/(codegen|community-cli|gradle)|babel-|metro-(?!runtime)|hermes-compiler|commander$|tinyglobby|yargs|ws$)/;

const app = path.resolve(import.meta.dirname, '..');
const notices = new Map<string, Notice>();
const visited = new Set<string>();

function visit(folder: string): void {
  if (visited.has(folder)) return;
  visited.add(folder);
  const {
    name,
    license = '',
    dependencies = {},
  } = JSON.parse(readFileSync(path.join(folder, 'package.json'), 'utf8')) as Manifest;
  if (!name.startsWith('@coilpad/')) {
    const file = readdirSync(folder).find((entry) => /^licen[cs]e(\W|$)/i.test(entry));
    const text = file
      ? readFileSync(path.join(folder, file), 'utf8')
      : `Released under the ${license} licence.`;
    notices.set(name, { name, licence: license, text: text.trim() });
  }
  const places =
    createRequire(path.join(folder, 'package.json')).resolve.paths('any-package') ?? [];
  for (const dependency of Object.keys(dependencies).filter((each) => !BUILD_TOOL.test(each))) {
    const found = places.map((place) => path.join(place, dependency)).find(existsSync);
    if (!found) throw new Error(`${dependency} is not installed. Run npm ci.`);
    visit(realpathSync(found));
  }
}

visit(app);
for (const name of ['Inter', 'Fira Code']) {
  const text = readFileSync(
    path.join(app, `assets/fonts/${name.replace(' ', '')}-LICENSE.txt`),
    'utf8',
  );
  notices.set(name, { name, licence: 'OFL-1.1', text });
}

const packages = [...notices.values()].sort((first, second) =>
  first.name.localeCompare(second.name),
);
const nativeComponents = nativeNotices.map((notice): Notice => {
  const licenceText = readFileSync(path.join(app, `assets/licences/${notice.licence}.txt`), 'utf8');
  return { ...notice, text: `${notice.text}\n\n${licenceText.trim()}` };
});
const outputDirectory = path.join(app, 'src/features/settings/generated');
mkdirSync(outputDirectory, { recursive: true });
writeFileSync(
  path.join(outputDirectory, 'licences.json'),
  JSON.stringify([...nativeComponents, ...packages]),
);
