import path from 'node:path';
import { build, preview, type PreviewServer } from 'vite';

const repository = path.resolve(import.meta.dirname, '../..');

/** Builds the app with the test harness as its entry, and serves it on loopback. */
export async function serveHarness(port: number, name: string): Promise<PreviewServer> {
  const config = {
    configFile: path.join(repository, 'dev/vite.config.mts'),
    root: path.join(import.meta.dirname, 'harness'),
    logLevel: 'error' as const,
    build: {
      outDir: path.join(repository, 'build', name),
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
    },
    preview: { host: '127.0.0.1', port, strictPort: true },
  };
  await build(config);
  return preview(config);
}

if (process.argv[1] === import.meta.filename)
  await serveHarness(Number(process.argv[2]), 'browser-tests');
