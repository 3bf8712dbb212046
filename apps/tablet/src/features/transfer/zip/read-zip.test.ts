import CRC32 from 'crc-32';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { bytesOf } from '../../../../../../test/fakes/folder-contents';
import { installTestServices } from '../../../../../../test/fakes/services';
import { getServices, makeScratchFolder } from '../../../services';
import { openZip } from './read-zip';

/** Two entries from Python's zipfile, with its zip64 thresholds lowered so that all of it is used. */
const ZIP64 =
  'UEsDBC0AAAAIAAucJ15qOeDQ//////////8FABQAYS50eHQBABAABQAAAAAAAAAHAAAAAAAAAEvMKchIBABQSwMELQAA' +
  'AAgAC5wnXmMEkY///////////wUAFABiLnR4dAEAEAAEAAAAAAAAAAYAAAAAAAAAS0otSQQAUEsBAi0DLQAAAAgAC5wn' +
  'Xmo54ND//////////wUAFAAAAAAAAAAAAIABAAAAAGEudHh0AQAQAAUAAAAAAAAABwAAAAAAAABQSwECLQMtAAAACAAL' +
  'nCdeYwSRj///////////BQAcAAAAAAAAAAAAgAH/////Yi50eHQBABgABAAAAAAAAAAGAAAAAAAAAD4AAAAAAAAAUEsG' +
  'BiwAAAAAAAAALQAtAAAAAAAAAAAAAgAAAAAAAAACAAAAAAAAAJYAAAAAAAAAewAAAAAAAABQSwYHAAAAABEBAAAAAAAA' +
  'AQAAAFBLBQYAAAAAAgACAJYAAAB7AAAAAAA=';

async function open(zip: Uint8Array) {
  const location = `${await makeScratchFolder()}/a.zip`;
  await getServices().files.write(location, new Uint8Array(zip));
  return openZip(location);
}

async function unzip(zip: Uint8Array) {
  const contents: Record<string, string> = {};
  for (const entry of await open(zip)) {
    contents[entry.path] = Buffer.from(await entry.read()).toString('latin1');
  }
  return contents;
}

/** A zip of one entry, with a 16-bit field of its directory header changed. */
function withHeaderField(offset: number, value: number, content = 'text') {
  const zip = Buffer.from(zipSync({ 'a.txt': bytesOf(content) }));
  zip.writeUInt16LE(value, zip.lastIndexOf('PK\x01\x02') + offset);
  return zip;
}

beforeEach(() => void installTestServices());

test('zip64 records are read', async () => {
  expect(await unzip(Buffer.from(ZIP64, 'base64'))).toEqual({ 'a.txt': 'alpha', 'b.txt': 'beta' });
});

test('names are read as Windows, macOS and Info-ZIP write them', async () => {
  const unicodePath = Buffer.concat([Buffer.of(1, 0, 0, 0, 0), Buffer.from('файл')]);
  unicodePath.writeInt32LE(CRC32.str('????'), 1);
  const zip = zipSync({
    'dos\\caf#': bytesOf('1'),
    'mac/cafe##': bytesOf('2'),
    '????': [bytesOf('3'), { extra: { 0x7075: unicodePath } }],
  });
  const patched = Buffer.from(zip)
    .toString('latin1')
    .replaceAll('caf#', 'caf\x82')
    .replaceAll('cafe##', 'cafe\xcc\x81');
  expect(await unzip(bytesOf(patched))).toEqual({
    'dos/café': '1',
    'mac/cafe\u0301': '2',
    файл: '3',
  });
});

test('a symbolic link is told from a file', async () => {
  const zip = zipSync({ latest: [bytesOf('a.txt'), { os: 3, attrs: 0o120777 << 16 }] });
  expect(await open(zip)).toMatchObject([{ path: 'latest', kind: 'link' }]);
});

test.each([
  ['is encrypted', withHeaderField(8, 1), /encrypted/],
  ['uses LZMA', withHeaderField(10, 14), /compressed with LZMA/],
  ['has a wrong CRC', withHeaderField(16, 0), /damaged at “a.txt”/],
  ['holds more than it declares', withHeaderField(26, 0, 'x'.repeat(1e6)), /damaged at “a.txt”/],
  ['holds less than it declares', withHeaderField(24, 9), /damaged at “a.txt”/],
  ['is a web page', bytesOf('<!doctype html><title>Sign in to download</title>'), /not a zip file/],
  ['is empty', bytesOf(''), /not a zip file/],
])('an archive that %s is refused by cause', async (_, zip, cause) => {
  await expect(unzip(zip)).rejects.toThrow(cause);
});

test('a changed byte anywhere gives the right content or a cause, never wrong content', async () => {
  const text = 'some text, '.repeat(20);
  const zip = zipSync({ 'a.txt': bytesOf(text) }, { mtime: '2030-01-01' });
  await fc.assert(
    fc.asyncProperty(fc.nat(zip.length - 1), fc.nat(255), async (at, byte) => {
      const changed = zip.map((old, index) => (index === at ? byte : old));
      await unzip(changed).then(
        (contents) => expect(Object.values(contents)).toEqual([text]),
        (error) => expect(error.message).toMatch(/archive|zip file/),
      );
    }),
    { seed: 5, numRuns: 500 },
  );
});
