import { toHex } from '@exodus/bytes/hex.js';
import { utf8fromString, utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { sha1 } from '@noble/hashes/legacy.js';

export type ObjectType = 'commit' | 'tree' | 'blob';

export interface GitObject {
  type: ObjectType;
  id: string;
  content: Uint8Array;
}

export interface Author {
  name: string;
  email: string;
}

/** Git hashes this, followed by the content, to get an object's id. */
export function objectHeader(type: ObjectType, size: number): Uint8Array {
  return utf8fromString(`${type} ${size}\0`);
}

export function gitObject(type: ObjectType, content: Uint8Array): GitObject {
  const digest = sha1.create().update(objectHeader(type, content.length)).update(content).digest();
  return { type, id: toHex(digest), content };
}

/** Such as `1700000000 +0530`. */
function timestamp(time: Date): string {
  const minutesEast = -time.getTimezoneOffset();
  const minutes = Math.abs(minutesEast);
  const zone = String(Math.floor(minutes / 60) * 100 + (minutes % 60)).padStart(4, '0');
  return `${Math.floor(time.getTime() / 1000)} ${minutesEast < 0 ? '-' : '+'}${zone}`;
}

export function commitObject(commit: {
  tree: string;
  parent: string | null;
  author: Author;
  message: string;
}): GitObject {
  const signature = `${commit.author.name} <${commit.author.email}> ${timestamp(new Date())}`;
  const lines = [
    `tree ${commit.tree}`,
    ...(commit.parent === null ? [] : [`parent ${commit.parent}`]),
    `author ${signature}`,
    `committer ${signature}`,
    '',
    commit.message.replaceAll('\0', '').trim(),
    '',
  ];
  return gitObject('commit', utf8fromStringLoose(lines.join('\n')));
}
