import { parse } from '@bacons/xcode/json';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fonts } from '../../apps/tablet/src/theme/tokens.ts';
import { app, failOn, repository } from './run.mts';

type ProjectObjects = Record<
  string,
  { files?: string[]; fileRef?: string; path?: string } | undefined
>;

const PROJECT_FILE = 'ios/Coilpad.xcodeproj/project.pbxproj';

const RELEASE_FAULTS: [file: string, pattern: RegExp, fault: string][] = [
  [PROJECT_FILE, /DEVELOPMENT_TEAM/, 'names a team, which belongs in Signing.xcconfig'],
  ['ios/Coilpad/Info.plist', /NSAllows\w+<\/key>\s*<true/, 'allows cleartext traffic'],
  ['android/app/build.gradle', /signingConfigs\.debug/, 'signs with the debug key'],
  [
    'android/app/src/main/AndroidManifest.xml',
    /CleartextTraffic="true"/,
    'allows cleartext traffic',
  ],
];

function read(file: string): string {
  return readFileSync(path.join(app, file), 'utf8');
}

function mustHold(file: string, text: string): string[] {
  return read(file).includes(text) ? [] : [`${file} lacks ${text}`];
}

function mustExist(file: string): string[] {
  return existsSync(path.join(repository, file)) ? [] : [`${file} is missing.`];
}

function filesOutsideXcodeBuild(): string[] {
  const objects = parse(read(PROJECT_FILE)).objects as ProjectObjects;
  const built = Object.values(objects)
    .flatMap((phase) => phase?.files ?? [])
    .map((id) => objects[objects[id]?.fileRef ?? '']?.path);
  return readdirSync(path.join(app, 'ios/Coilpad'))
    .filter(
      (name) =>
        name !== 'Info.plist' && !name.startsWith('.') && !built.includes(`Coilpad/${name}`),
    )
    .map((name) => `No Xcode build phase takes ${name}.`);
}

/** React Native cannot disable the OpenType `calt` feature, so the code fonts must not have it. */
function findLigatureFonts(): string[] {
  return [fonts.mono, fonts.monoBold]
    .filter((font) => read(`assets/fonts/${font}.ttf`).includes('calt'))
    .map((font) => `${font}.ttf has a calt feature. Remove it as in assets/fonts/README.md.`);
}

/** Both app projects must take every source file, font and page, and agree on name and version. */
export async function checkProjects(): Promise<void> {
  const { version } = JSON.parse(read('package.json')) as { version: string };
  const { name } = JSON.parse(read('app.json')) as { name: string };
  const inBothBuilds = (folder: string): string[] => [
    ...mustHold('ios/copy-assets.sh', folder),
    ...mustHold('android/app/build.gradle', folder),
  ];

  failOn([
    ...filesOutsideXcodeBuild(),
    ...RELEASE_FAULTS.filter(([file, pattern]) => pattern.test(read(file))).map(
      ([file, , fault]) => `${file} ${fault}.`,
    ),
    ...inBothBuilds('assets/fonts'),
    ...Object.values(fonts).flatMap((font) => [
      ...mustExist(`apps/tablet/assets/fonts/${font}.ttf`),
      ...mustHold('ios/Coilpad/Info.plist', `${font}.ttf`),
    ]),
    ...findLigatureFonts(),
    ...['editor', 'preview']
      .map((page) => `packages/${page}-page/generated/${page}`)
      .flatMap((folder) => [...mustExist(`${folder}/index.html`), ...inBothBuilds(folder)]),
    ...mustHold('ios/Coilpad.xcconfig', `MARKETING_VERSION = ${version}\n`),
    ...mustHold('android/app/build.gradle', `versionName = "${version}"`),
    ...mustHold('ios/Coilpad/SceneDelegate.swift', `withModuleName: "${name}"`),
    ...mustHold('android/app/src/main/java/app/coilpad/MainActivity.kt', `= "${name}"`),
  ]);
}
