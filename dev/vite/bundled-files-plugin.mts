import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sirv from 'sirv';
import type { Connect, Plugin } from 'vite';

/** Pyodide's worker blocks on shared memory, which only an isolated page may have. */
const ISOLATION_HEADERS = new Map([
  ['Cross-Origin-Opener-Policy', 'same-origin'],
  ['Cross-Origin-Embedder-Policy', 'require-corp'],
]);

/** What a tablet's web view gives its page before any of the page's own scripts run. */
const BRIDGE = `<script>
window.ReactNativeWebView = {
  postMessage: (detail) => (frameElement ?? window).dispatchEvent(new CustomEvent('page-message', { detail })),
};
</script>`;

/** Serves the two built pages under `/pages/`, and Pyodide's npm package under `/pyodide/`. */
export function bundledFiles(repository: string): Plugin {
  function install({ middlewares }: { middlewares: Connect.Server }): void {
    middlewares.use((_request, response, next) => {
      response.setHeaders(ISOLATION_HEADERS);
      next();
    });
    middlewares.use(
      '/pyodide',
      sirv(path.join(repository, 'node_modules/pyodide'), { maxAge: 3600, etag: true }),
    );
    for (const page of ['editor', 'preview']) {
      const folder = path.join(repository, `packages/${page}-page/generated/${page}`);
      middlewares.use(`/pages/${page}/index.html`, (_request, response, next) => {
        readFile(path.join(folder, 'index.html'), 'utf8').then((html) => {
          response.setHeader('Content-Type', 'text/html; charset=utf-8');
          response.end(html.replace(/<!doctype html>/i, (doctype) => doctype + BRIDGE));
        }, next);
      });
      middlewares.use(`/pages/${page}`, sirv(folder, { dev: true, etag: true }));
    }
  }
  return { name: 'bundled-files', configureServer: install, configurePreviewServer: install };
}
