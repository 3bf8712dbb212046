import type { Target } from './address';

export const REFERENCE_KINDS = ['file', 'image', 'style', 'script', 'module', 'import'] as const;

/** An address in the user's code, and how the file there is used. */
export interface Reference {
  /**
   * An `image` is sure to be shown, unlike a `srcset` candidate, which is a plain `file`. An
   * `import` is a module named by a specifier, to which the import map applies.
   */
  kind: (typeof REFERENCE_KINDS)[number];
  written: string;
  /** From 1, or 0 when a script made the address. */
  line: number;
}

/** Source text with holes where its addresses were. */
export type Parts<Hole = Reference> = (string | Hole)[];

export interface Template {
  parts: Parts;
  /** Files that the code names, and will need without a chance to wait for them. */
  hints: Reference[];
}

export interface Edit<Hole = Reference> {
  start: number;
  end: number;
  parts: Parts<Hole>;
}

/** Edits at the same position keep their order. One that overlaps an earlier edit is dropped. */
export function applyEdits<Hole>(source: string, edits: Edit<Hole>[]): Parts<Hole> {
  const parts: Parts<Hole> = [];
  let text = '';
  let position = 0;
  for (const edit of [...edits].sort((first, second) => first.start - second.start)) {
    if (edit.start < position) continue;
    text += source.slice(position, edit.start);
    position = edit.end;
    for (const part of edit.parts) {
      if (typeof part === 'string') {
        text += part;
      } else {
        parts.push(text, part);
        text = '';
      }
    }
  }
  parts.push(text + source.slice(position));
  return parts;
}

/** Gives the line of an offset. Offsets must be asked for in rising order. */
export function lineCounter(source: string, firstLine: number): (offset: number) => number {
  let line = firstLine;
  let nextBreak = source.indexOf('\n');
  return (offset) => {
    while (nextBreak !== -1 && nextBreak < offset) {
      line += 1;
      nextBreak = source.indexOf('\n', nextBreak + 1);
    }
    return line;
  };
}

export function isModule(kind: Reference['kind']): boolean {
  return kind === 'module' || kind === 'import';
}

/** Browsers run a module once for each address, query included. Other files are the same for any. */
export function assetKey(kind: Reference['kind'], target: Target & { place: 'project' }): string {
  if (isModule(kind)) return `module:${target.address}`;
  return `${kind === 'image' ? 'file' : kind}:${target.path}`;
}
