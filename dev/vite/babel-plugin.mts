import { transformAsync } from '@babel/core';
import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Plugin } from 'vite';

const APP_SOURCE = /\/apps\/tablet\/src\/.*\.tsx?$/;
const ANIMATION_LIBRARY =
  /\/node_modules\/react-native-(reanimated|worklets|gesture-handler|actions-sheet|keyboard-controller)\/.*\.[jt]sx?$/;

/** Runs the tablet build's two Babel plugins, React Compiler and worklets, with a cache on disk. */
export function tabletBabel(repository: string): Plugin {
  const cache = path.join(repository, 'build/babel');
  const versions = createHash('sha1').update(
    readFileSync(path.join(repository, 'apps/tablet/package.json')),
  );
  mkdirSync(cache, { recursive: true });

  async function compile(source: string, filename: string): Promise<string> {
    const typescript = /\.tsx?$/.test(filename) ? (['typescript'] as const) : [];
    const jsx = filename.endsWith('.ts') ? [] : (['jsx'] as const);
    const result = await transformAsync(source, {
      filename,
      cwd: repository,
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

  return {
    name: 'tablet-babel',
    enforce: 'pre',
    transform: {
      filter: {
        id: [APP_SOURCE, ANIMATION_LIBRARY],
        code: /worklet|\buse[A-Z]|runOnUI|scheduleOnUI|Gesture\.|<\/|\/>/,
      },
      async handler(source, id) {
        const entry = path.join(cache, versions.copy().update(id).update(source).digest('hex'));
        const cached = await readFile(entry, 'utf8').catch(() => '');
        const code = cached || (await compile(source, id));
        if (!cached) await writeFile(entry, code);
        return { code, map: null };
      },
    },
  };
}
