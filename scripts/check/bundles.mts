import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { hermesGaps } from './hermes-gaps.mts';
import { app, failOn, output, repository, run } from './run.mts';

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const NOT_SHIPPED =
  /^(dev|test|bench)\/|^(?!node_modules).*\.test\.|^node_modules\/(pyodide|react-native-web)\//;

/** Bundles the production entry, compiles it to Hermes bytecode, and inspects what went in. */
export async function checkBundle(platform: 'ios' | 'android'): Promise<void> {
  const bundle = path.join(output, `${platform}.bundle`);
  await mkdir(output, { recursive: true });
  await run(
    'react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.ts',
      `--bundle-output=${bundle}`,
      `--sourcemap-output=${bundle}.map`,
    ],
    app,
  );

  const hermesc = path.join(
    repository,
    'node_modules/hermes-compiler/hermesc',
    HERMESC[process.platform] ?? 'linux64-bin/hermesc',
  );
  await run(hermesc, ['-emit-binary', '-O', '-w', '-out', `${bundle}.hbc`, bundle]);

  const map = JSON.parse(await readFile(`${bundle}.map`, 'utf8')) as {
    sources: string[];
    sourcesContent: string[];
  };
  const files = map.sources.map((source) =>
    path.relative(repository, source).replaceAll(path.sep, '/'),
  );
  if (!files.includes('apps/tablet/src/App.tsx'))
    throw new Error(`The ${platform} source map does not list the app.`);
  failOn([
    ...files
      .filter((file) => NOT_SHIPPED.test(file))
      .map((file) => `The ${platform} bundle holds ${file}.`),
    ...files.flatMap((file, index) => hermesGaps(file, map.sourcesContent[index] ?? '')),
  ]);
}
