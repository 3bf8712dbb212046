import type { PreviewFile } from '@coilpad/contracts';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding-browser.js';
import { lookup } from 'mrmime';
import { tellApp } from './app-bridge';

/** Bytes in which browsers look for a declared encoding. */
const DECLARATION_WINDOW = 1024;
const DECLARED_ENCODING = /(?:^@charset\s+|<meta[^>]+charset\s*=\s*)["']?([\w-]+)/i;

let revisions = 0;

/** One version of a file. What is derived from it is made once, when first needed. */
export class SourceFile {
  readonly kind = 'source';
  readonly revision = (revisions += 1);
  readonly type: string;
  private readonly derived = new Map<string, unknown>();

  constructor(
    path: string,
    private readonly content: string | Uint8Array<ArrayBuffer>,
  ) {
    this.type = lookup(path) ?? 'application/octet-stream';
  }

  derive<Value>(name: string, make: () => Value): Value {
    if (!this.derived.has(name)) this.derived.set(name, make());
    return this.derived.get(name) as Value;
  }

  get blob(): Blob {
    return this.derive('blob', () => new Blob([this.content], { type: this.type }));
  }

  /** Follows a byte order mark, then what a page or style sheet declares, then UTF-8. */
  get text(): string {
    if (typeof this.content === 'string') return this.content;
    const start = legacyHookDecode(this.content.subarray(0, DECLARATION_WINDOW));
    const label = /html|css/.test(this.type) ? DECLARED_ENCODING.exec(start)?.[1] : undefined;
    const declared = label && normalizeEncoding(label);
    // A declaration that could be read as ASCII is not in UTF-16, whatever it says.
    const usable = declared && !/utf-16|replacement/.test(declared);
    return legacyHookDecode(this.content, usable ? declared : 'utf-8');
  }
}

export type ProjectFile = SourceFile | Exclude<PreviewFile, { kind: 'text' | 'bytes' }>;

const files = new Map<string, Promise<ProjectFile>>();
const awaited = new Map<string, (file: ProjectFile) => void>();

/** Asks the app once for each path. After that the app sends the file whenever it changes. */
export function readFile(path: string): Promise<ProjectFile> {
  let file = files.get(path);
  if (!file) {
    file = new Promise((resolve) => awaited.set(path, resolve));
    files.set(path, file);
    tellApp({ type: 'read', path });
  }
  return file;
}

function unpack(path: string, sent: PreviewFile): ProjectFile {
  if (sent.kind === 'text') return new SourceFile(path, sent.text);
  return sent.kind === 'bytes' ? new SourceFile(path, fromBase64(sent.base64)) : sent;
}

export function receiveFile(path: string, sent: PreviewFile): void {
  const file = unpack(path, sent);
  files.set(path, Promise.resolve(file));
  awaited.get(path)?.(file);
  awaited.delete(path);
}
