import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build, type BuildOptions } from 'esbuild';

const root = join(import.meta.dirname, '..');
const output = join(root, 'generated/preview');

async function bundle(entry: string, options: BuildOptions = {}): Promise<string> {
  const { outputFiles } = await build({
    absWorkingDir: root,
    entryPoints: [entry],
    bundle: true,
    minify: true,
    target: ['safari16.4', 'chrome100'],
    ...options,
    write: false,
  });
  // Inside a script element, `<!--` changes where the HTML parser finds the end tag.
  return outputFiles.map((file) => file.text.replaceAll('<!--', '\\x3C!--')).join('');
}

const [page, shell, guest] = await Promise.all([
  readFile(join(root, 'src/index.html'), 'utf8'),
  bundle('src/shell/main.ts'),
  bundle('src/guest/main.ts', { inject: ['src/guest/natives.ts'] }),
]);

// The scripts are inline, so that the page's security policy has to allow no address at all.
await mkdir(output, { recursive: true });
await writeFile(
  join(output, 'index.html'),
  page.replace(/\/\* (shell|guest) \*\//g, (_, name) => (name === 'shell' ? shell : guest)),
);
