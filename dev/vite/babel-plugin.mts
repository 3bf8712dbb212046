import { transformAsync } from '@babel/core';
import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Plugin } from 'vite';

const APP_SOURCE = /\/apps\/tablet\/src\/.*(?<!\.test)\.tsx?$/;
const ANIMATION_LIBRARY =
  /\/node_modules\/react-native-(reanimated|worklets|gesture-handler|actions-sheet|keyboard-controller)\/.*\.[jt]sx?$/;
/** Matches source that has a worklet, a hook or JSX. Neither plugin changes any other source. */
const TRANSFORMABLE_SOURCE = /worklet|\buse[A-Z]|runOnUI|scheduleOnUI|Gesture\.|<\/|\/>/;

async function transformSource(source: string, filename: string): Promise<string> {
  const typescript = /\.tsx?$/.test(filename) ? (['typescript'] as const) : [];
  const jsx = filename.endsWith('.ts') ? [] : (['jsx'] as const);
  const result = await transformAsync(source, {
    filename,
    babelrc: false,
    configFile: false,
    parserOpts: { plugins: [...typescript, ...jsx] },
    plugins: [
      ...(APP_SOURCE.test(filename) ? ['babel-plugin-react-compiler'] : []),
      ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
    ],
  });
  return result?.code ?? source;
}

/** Runs the tablet build's two Babel plugins, React Compiler and worklets, with a cache on disk. */
export function createBabelPlugin(repository: string): Plugin {
  const cacheDirectory = path.join(repository, 'build/babel');
  const versionsHash = createHash('sha1').update(
    readFileSync(path.join(repository, 'apps/tablet/package.json')),
  );
  mkdirSync(cacheDirectory, { recursive: true });

  async function transformWithCache(source: string, filename: string): Promise<string> {
    const cacheKey = versionsHash.copy().update(filename).update(source).digest('hex');
    const cachePath = path.join(cacheDirectory, cacheKey);
    const cachedCode = await readFile(cachePath, 'utf8').catch(() => '');
    if (cachedCode) return cachedCode;
    const code = await transformSource(source, filename);
    await writeFile(cachePath, code);
    return code;
  }

  async function populateCache(): Promise<void> {
    const sourceDirectory = path.join(repository, 'apps/tablet/src');
    for (const relativePath of await readdir(sourceDirectory, { recursive: true })) {
      const filename = path.join(sourceDirectory, relativePath);
      if (!APP_SOURCE.test(filename)) continue;
      const source = await readFile(filename, 'utf8');
      if (TRANSFORMABLE_SOURCE.test(source)) await transformWithCache(source, filename);
    }
  }

  return {
    name: 'tablet-babel',
    enforce: 'pre',
    // Vite awaits this hook before it listens, so the first page load finds the cache populated.
    async configureServer(server) {
      server.config.logger.info('Compiling the app. The first start takes up to a minute.');
      await populateCache();
    },
    transform: {
      filter: { id: [APP_SOURCE, ANIMATION_LIBRARY], code: TRANSFORMABLE_SOURCE },
      handler: async (source, id) => ({ code: await transformWithCache(source, id), map: null }),
    },
  };
}
