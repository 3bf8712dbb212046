import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { app, failOn, output, repository, run } from './run.mts';

interface Manifest {
  name: string;
  dependencies?: Record<string, string>;
  peerDependencies?: Record<string, string>;
  codegenConfig?: {
    name: string;
    android: { javaPackageName: string };
    ios: { modulesProvider: Record<string, string> };
  };
}

interface LinkedDependency {
  platforms: { ios: object | null; android: { packageInstance?: string } | null };
}

const packageFolders = readdirSync(path.join(repository, 'packages'))
  .map((name) => path.join(repository, 'packages', name))
  .filter((folder) => existsSync(path.join(folder, 'package.json')));

function manifestIn(folder: string): Manifest {
  return JSON.parse(readFileSync(path.join(folder, 'package.json'), 'utf8')) as Manifest;
}

/** The text of every file below a folder whose path has this ending. */
function textOf(folder: string, ending: string): string {
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  return files
    .filter((file) => file.endsWith(ending))
    .map((file) => readFileSync(path.join(folder, file), 'utf8'))
    .join('\n');
}

/** Each Objective-C method with its parameter types, such as `stat:(NSString*)resolve:(…)`. */
function objectiveCMethods(source: string): string[] {
  return [...source.matchAll(/^- \([^)]*\)([^;{]+)/gm)].map(([, method = '']) =>
    method.replace(/\)\s*\w+/g, ')').replace(/\s|_Nullable|_Nonnull/g, ''),
  );
}

/** Each Java or Kotlin method with its parameter types in lower case, such as `stat(string,promise)`. */
function jvmMethods(source: string, method: RegExp, parameterType: RegExp): string[] {
  return [...source.matchAll(method)].map(
    ([, name, parameters = '']) =>
      `${name}(${[...parameters.matchAll(parameterType)].map(([, type]) => type?.toLowerCase())})`,
  );
}

function lacking(owner: string, wanted: string[], present: string[]): string[] {
  if (wanted.length === 0) return [`Codegen made no methods for ${owner}.`];
  return wanted
    .filter((method) => !present.includes(method))
    .map((method) => `${owner} lacks ${method}.`);
}

/** What keeps a package's two shells from fitting the code that codegen made for it. */
function shellProblems(folder: string, generated: string): string[] {
  const config = manifestIn(folder).codegenConfig;
  if (!config) return [];
  return Object.entries(config.ios.modulesProvider).flatMap(([module, provider]) => {
    const header = textOf(generated, `${path.sep}${config.name}.h`);
    const protocol = new RegExp(`@protocol Native${module}Spec[^]*?@end`).exec(header)?.[0] ?? '';
    const java = textOf(generated, `Native${module}Spec.java`);
    const objectiveC = textOf(path.join(folder, 'ios'), '.mm');
    const kotlin = textOf(path.join(folder, 'android/src'), `${module}Module.kt`);
    const { javaPackageName } = config.android;
    return [
      ...lacking(`${module} on iOS`, objectiveCMethods(protocol), objectiveCMethods(objectiveC)),
      ...lacking(
        `${module} on iOS`,
        [provider],
        objectiveC.match(/(?<=@implementation )\w+/g) ?? [],
      ),
      ...lacking(
        `${module} on Android`,
        jvmMethods(java, /public abstract \w+ (\w+)\(([^)]*)\)/g, /(\w+) \w+(?:,|$)/g),
        jvmMethods(kotlin, /override fun (\w+)\(([^)]*)\)/g, /: (\w+)/g),
      ),
      ...lacking(
        `${module} on Android`,
        [javaPackageName],
        kotlin.match(/(?<=^package )\S+/m) ?? [],
      ),
      ...[...new Set(`${objectiveC}${kotlin}`.match(/\bemitOn\w+/g))]
        .filter((emitter) => !java.includes(` ${emitter}(`))
        .map((emitter) => `${module} calls ${emitter}, which its spec does not have.`),
    ];
  });
}

/** Runs React Native's codegen, and holds both shells of each of our modules against its output. */
export async function checkCodegen(): Promise<void> {
  const generated = path.join(output, 'codegen');
  rmSync(generated, { recursive: true, force: true });
  await run('react-native', ['codegen', '--platform=all', `--outputPath=${generated}`], app);
  failOn(packageFolders.flatMap((folder) => shellProblems(folder, generated)));
}

function hasNativeCode(name: string): boolean {
  const folder = [app, repository]
    .map((parent) => path.join(parent, 'node_modules', name))
    .find(existsSync);
  return !!folder && readdirSync(folder).some((file) => file.endsWith('.podspec'));
}

/** Each package of ours with native code, and each such dependency, must be linked into both apps. */
export async function checkAutolinking(): Promise<void> {
  const { dependencies: linked } = JSON.parse(await run('react-native', ['config'], app)) as {
    dependencies: Record<string, LinkedDependency>;
  };
  const names = [app, ...packageFolders]
    .map(manifestIn)
    .flatMap(({ name, dependencies, peerDependencies }) => [
      name,
      ...Object.keys({ ...dependencies, ...peerDependencies }),
    ]);
  failOn(
    [...new Set(names)]
      .filter((name) => name !== 'react-native' && hasNativeCode(name))
      .filter(
        (name) => !linked[name]?.platforms.ios || !linked[name].platforms.android?.packageInstance,
      )
      .map((name) => `${name} does not autolink on both platforms.`),
  );
}
