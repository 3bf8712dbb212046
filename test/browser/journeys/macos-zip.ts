import { posix } from 'node:path';
import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

const APPLE_DOUBLE = Buffer.from('\x00\x05\x16\x07\x00\x02\x00\x00Mac OS X        \x00\x00');
const DS_STORE = Buffer.from('\x00\x00\x00\x01Bud1');
const UNIX_HOST_SYSTEM = 3;
const UTF8_NAME_FLAG = 0x0800;
/** The byte offset of the general purpose flags, by header signature. */
const FLAGS_OFFSETS = { 'PK\x03\x04': 6, 'PK\x01\x02': 8 };

function clearUtf8NameFlags(archive: Buffer) {
  for (const [signature, flagsOffset] of Object.entries(FLAGS_OFFSETS)) {
    for (const { index } of archive.toString('latin1').matchAll(new RegExp(signature, 'g'))) {
      const offset = index + flagsOffset;
      archive.writeUInt16LE(archive.readUInt16LE(offset) & ~UTF8_NAME_FLAG, offset);
    }
  }
}

/**
 * Builds an archive as Finder's Compress does: directory entries, data descriptors, NFD names in
 * UTF-8 without the UTF-8 flag, a `.DS_Store`, and an AppleDouble entry for each file.
 */
export function buildMacosZip(rootDirectory: string, files: Record<string, string>) {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  function addEntry(path: string, content: Buffer) {
    const name = path.normalize('NFD');
    const entry = path.endsWith('/') ? new ZipPassThrough(name) : new ZipDeflate(name);
    entry.os = UNIX_HOST_SYSTEM;
    zip.add(entry);
    entry.push(content, true);
  }

  const directories = Object.keys(files).map((path) => posix.dirname(`${rootDirectory}/${path}`));
  for (const directory of new Set(directories)) addEntry(`${directory}/`, Buffer.alloc(0));
  for (const [path, content] of Object.entries({ '.DS_Store': DS_STORE, ...files })) {
    const { dir, base } = posix.parse(`${rootDirectory}/${path}`);
    addEntry(`${dir}/${base}`, Buffer.from(content));
    addEntry(`__MACOSX/${dir}/._${base}`, APPLE_DOUBLE);
  }
  zip.end();

  const archive = Buffer.concat(chunks);
  clearUtf8NameFlags(archive);
  return archive;
}
