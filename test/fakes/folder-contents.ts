import { getServices } from '../../apps/tablet/src/services';

/** File paths with their bytes, one character a byte, so that a failed comparison is readable. */
export type Contents = Record<string, string>;

export const bytesOf = (content: string) => new Uint8Array(Buffer.from(content, 'latin1'));

export async function readContent(location: string) {
  return Buffer.from(await getServices().files.read(location)).toString('latin1');
}

export async function writeContents(folder: string, contents: Contents) {
  const { files } = getServices();
  await files.makeFolder(folder);
  for (const [path, content] of Object.entries(contents)) {
    await files.makeFolder(`${folder}/${path}`.replace(/\/[^/]*$/, ''));
    await files.write(`${folder}/${path}`, bytesOf(content));
  }
}

export async function readContents(folder: string) {
  const contents: Contents = {};
  for (const { kind, path } of await getServices().files.walk(folder)) {
    if (kind === 'file') contents[path] = await readContent(`${folder}/${path}`);
  }
  return contents;
}
