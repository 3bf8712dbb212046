import { send } from '../bridge';
import { identity } from '../document-state';
import { openStates } from '../documents';

let paths: string[] = [];
let nextId = 0;
const texts = new Map<string, Promise<string>>();
const waiting = new Map<number, (text: string) => void>();

export function projectFiles(): string[] {
  return paths;
}

export function setProjectFiles(next: string[]): void {
  paths = next;
  forgetFileTexts();
}

export function forgetFileTexts(): void {
  texts.clear();
}

export function receiveFileText(id: number, text: string | null): void {
  waiting.get(id)?.(text ?? '');
  waiting.delete(id);
}

/** An open file's text as it stands; otherwise the app's, asked for once. Empty if unreadable. */
export async function readProjectFile(path: string): Promise<string> {
  const open = openStates().find((state) => state.facet(identity).path === path);
  if (open) return open.doc.toString();
  const text =
    texts.get(path) ??
    new Promise<string>((resolve) => {
      const id = nextId++;
      waiting.set(id, resolve);
      send({ type: 'readFile', id, path });
    });
  texts.set(path, text);
  return text;
}
