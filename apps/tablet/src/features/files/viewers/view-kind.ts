import { extensionOf } from '../paths';

type ViewKind = 'image' | 'table' | 'markdown' | 'svg';

const EXTENSIONS: [ViewKind, string[]][] = [
  ['image', ['bmp', 'gif', 'heic', 'ico', 'jpeg', 'jpg', 'png', 'webp']],
  ['table', ['csv', 'tsv']],
  ['markdown', ['md', 'markdown']],
  ['svg', ['svg']],
];

/** The viewer that a file has besides the editor, by its extension. */
export function viewKindOf(path: string): ViewKind | null {
  const extension = extensionOf(path);
  return EXTENSIONS.find(([, extensions]) => extensions.includes(extension))?.[0] ?? null;
}
