import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { app, failOn, output, repository, run } from './run.mts';

interface Manifest {
  name: string;
  dependencies: Record<string, string>;
  codegenConfig?: { name: string; ios: { modulesProvider: Record<string, string> } };
}

interface LinkedDependency {
  platforms: { ios: object | null; android: { packageInstance?: string } | null };
}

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

/** Runs React Native's codegen, and holds both shells of each of our modules against its output. */
export async function checkCodegen(): Promise<void> {
  const generated = path.join(output, 'codegen');
  rmSync(generated, { recursive: true, force: true });
  await run('react-native', ['codegen', '--platform=all', `--outputPath=${generated}`], app);

  const folders = readdirSync(path.join(repository, 'packages')).map((name) =>
    path.join(repository, 'packages', name),
  );
  failOn(
    folders.flatMap((folder) => {
      const config = manifestIn(folder).codegenConfig;
      return Object.keys(config?.ios.modulesProvider ?? {}).flatMap((module) => {
        const header = textOf(generated, `${path.sep}${config?.name}.h`);
        const protocol =
          new RegExp(`@protocol Native${module}Spec[^]*?@end`).exec(header)?.[0] ?? '';
        const java = jvmMethods(
          textOf(generated, `Native${module}Spec.java`),
          /public abstract \w+ (\w+)\(([^)]*)\)/g,
          /(\w+) \w+(?:,|$)/g,
        );
        const kotlin = jvmMethods(
          textOf(path.join(folder, 'android/src'), `${module}Module.kt`),
          /override fun (\w+)\(([^)]*)\)/g,
          /: (\w+)/g,
        );
        return [
          ...lacking(
            `${module} on iOS`,
            objectiveCMethods(protocol),
            objectiveCMethods(textOf(path.join(folder, 'ios'), '.mm')),
          ),
          ...lacking(`${module} on Android`, java, kotlin),
        ];
      });
    }),
  );
}

/** Every dependency with native code must be linked into both apps. */
export async function checkAutolinking(): Promise<void> {
  const { dependencies } = JSON.parse(await run('react-native', ['config'], app)) as {
    dependencies: Record<string, LinkedDependency>;
  };
  const isNative = (name: string): boolean =>
    name !== 'react-native' &&
    /react-native|^@coilpad/.test(name) &&
    readdirSync(path.join(repository, 'node_modules', name)).some((file) =>
      file.endsWith('.podspec'),
    );
  failOn(
    Object.keys(manifestIn(app).dependencies)
      .filter(isNative)
      .filter(
        (name) =>
          !dependencies[name]?.platforms.ios ||
          !dependencies[name].platforms.android?.packageInstance,
      )
      .map((name) => `${name} does not autolink on both platforms.`),
  );
}
