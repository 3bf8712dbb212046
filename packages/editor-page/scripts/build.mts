import { createHash } from 'node:crypto';
import {
  cpSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { build, type BuildOptions } from 'esbuild';
import type { WorkerName } from '../src/workers/protocol';

const { resolve } = createRequire(import.meta.url);
const root = join(import.meta.dirname, '..');
const manifest = join(root, 'package.json');
const pageFolder = join(root, 'generated/editor');
const indexFile = join(root, 'generated/library-index.json');
const turtleFolder = join(root, '../python-runtime/python/coilpad_runner/workbench/turtle');
const fonts = ['FiraCode-Regular.ttf', 'Inter-Regular.ttf'].map((name) =>
  join(root, '../../apps/tablet/assets/fonts', name),
);

const BUNDLING = {
  absWorkingDir: root,
  bundle: true,
  minify: true,
  format: 'iife',
  target: ['safari16', 'chrome100'],
  logLevel: 'error',
} satisfies BuildOptions;

/** Runs `make` unless `output` was last made from the same inputs. */
async function whenStale(
  output: string,
  inputs: string[],
  make: () => Promise<void>,
): Promise<void> {
  const stampFile = `${output}.stamp`;
  const hash = createHash('sha256');
  for (const input of inputs) hash.update(readFileSync(input));
  const stamp = hash.digest('hex');
  if (existsSync(output) && existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp)
    return;
  rmSync(stampFile, { force: true });
  await make();
  writeFileSync(stampFile, stamp);
}

async function buildLibraryIndex(): Promise<void> {
  const { loadPyodide } = await import('pyodide');
  const python = await loadPyodide({ indexURL: dirname(resolve('pyodide')) });
  const typeshed = join(dirname(resolve('basedpyright/package.json')), 'dist/typeshed-fallback');
  python.mountNodeFS('/typeshed', join(typeshed, 'stdlib'));
  python.mountNodeFS('/scripts', import.meta.dirname);
  python.mountNodeFS('/turtle', turtleFolder);
  python.runPython('import sys; sys.dont_write_bytecode = True; sys.path.append("/scripts")');
  try {
    writeFileSync(indexFile, python.pyimport('library_index').build_index());
  } catch (cause) {
    // Node prints the line that threw, and Pyodide's is a megabyte long.
    throw new Error('The standard library could not be indexed.', { cause });
  }
}

/** Writes a worker as a script that offers it to the page as a blob, with `constants` defined. */
async function buildWorker(
  name: WorkerName,
  constants: Record<string, string> = {},
): Promise<void> {
  const { outputFiles } = await build({
    ...BUNDLING,
    entryPoints: [`src/workers/${name}.worker.ts`],
    write: false,
  });
  const parts = [
    ...Object.entries(constants).map(([key, value]) => `const ${key} = ${JSON.stringify(value)};`),
    ...outputFiles.map(({ text }) => text),
  ];
  const blob = `new Blob(${JSON.stringify(parts)}, { type: 'text/javascript' })`;
  writeFileSync(
    join(pageFolder, `${name}.worker.js`),
    `(window.workerAddresses ??= {}).${name} = URL.createObjectURL(${blob});\n`,
  );
}

async function buildPage(): Promise<void> {
  const ruff = readFileSync(resolve('@astral-sh/ruff-wasm-web/ruff_wasm_bg.wasm'));
  for (const file of [join(root, 'src/index.html'), ...fonts])
    cpSync(file, join(pageFolder, basename(file)));
  await Promise.all([
    build({
      ...BUNDLING,
      entryPoints: ['src/index.ts', 'src/styles/page.css'].map((file) => ({
        in: file,
        out: 'page',
      })),
      external: ['*.ttf'],
      outdir: pageFolder,
    }),
    buildWorker('analysis', { LIBRARY_INDEX: readFileSync(indexFile, 'utf8') }),
    buildWorker('search'),
    buildWorker('web'),
    buildWorker('ruff', { RUFF_WASM: gzipSync(ruff).toString('base64') }),
  ]);
}

function filesIn(folder: string, pattern: RegExp): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => pattern.test(name))
    .map((name) => join(folder, name));
}

const indexSources = [import.meta.dirname, turtleFolder].flatMap((folder) =>
  filesIn(folder, /\.py$/),
);
const sources = filesIn(join(root, 'src'), /(?<!\.test)\.(ts|css|html)$/);

mkdirSync(pageFolder, { recursive: true });
await whenStale(
  indexFile,
  [...indexSources, resolve('basedpyright/package.json'), resolve('pyodide/package.json')],
  buildLibraryIndex,
);
await whenStale(
  pageFolder,
  [...sources, ...fonts, indexFile, manifest, import.meta.filename],
  buildPage,
);
