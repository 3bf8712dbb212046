import CRC32 from 'crc-32';
import fc from 'fast-check';
import { zipSync, type ZipOptions } from 'fflate';
import { bytesOf } from '../../../../../../test/fakes/folder-contents';
import { installTestServices } from '../../../../../../test/fakes/services';
import { getServices, makeScratchFolder } from '../../../services';
import type { ChooseEncoding } from './entry-names';
import { openZip } from './read-zip';

/** Two entries from Python's zipfile, with its zip64 thresholds lowered so that all of it is used. */
const ZIP64 =
  'UEsDBC0AAAAIAAucJ15qOeDQ//////////8FABQAYS50eHQBABAABQAAAAAAAAAHAAAAAAAAAEvMKchIBABQSwMELQAA' +
  'AAgAC5wnXmMEkY///////////wUAFABiLnR4dAEAEAAEAAAAAAAAAAYAAAAAAAAAS0otSQQAUEsBAi0DLQAAAAgAC5wn' +
  'Xmo54ND//////////wUAFAAAAAAAAAAAAIABAAAAAGEudHh0AQAQAAUAAAAAAAAABwAAAAAAAABQSwECLQMtAAAACAAL' +
  'nCdeYwSRj///////////BQAcAAAAAAAAAAAAgAH/////Yi50eHQBABgABAAAAAAAAAAGAAAAAAAAAD4AAAAAAAAAUEsG' +
  'BiwAAAAAAAAALQAtAAAAAAAAAAAAAgAAAAAAAAACAAAAAAAAAJYAAAAAAAAAewAAAAAAAABQSwYHAAAAABEBAAAAAAAA' +
  'AQAAAFBLBQYAAAAAAgACAJYAAAB7AAAAAAA=';

async function openBytes(zip: Uint8Array, chooseEncoding?: ChooseEncoding) {
  const location = `${await makeScratchFolder()}/a.zip`;
  await getServices().files.write(location, new Uint8Array(zip));
  return openZip(location, chooseEncoding);
}

async function unzip(zip: Uint8Array) {
  const contents: Record<string, string> = {};
  for (const entry of await openBytes(zip)) {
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

describe('entry names', () => {
  const DOS = 0;
  const UNIX = 3;

  /** `rawName` has one character per byte, and is stored without the UTF-8 flag. */
  function createZipWithRawName(rawName: string, options: ZipOptions = { os: DOS }) {
    const placeholder = '#'.repeat(rawName.length);
    const zip = zipSync({ [`${placeholder}.txt`]: [bytesOf(''), options] });
    const text = Buffer.from(zip).toString('latin1');
    return bytesOf(text.replaceAll(`${placeholder}.txt`, `${rawName}.txt`));
  }

  async function listPaths(zip: Uint8Array, chooseEncoding?: ChooseEncoding) {
    return (await openBytes(zip, chooseEncoding)).map((entry) => entry.path);
  }

  const rejectPrompt = () => Promise.reject(new Error('chooseEncoding was called.'));

  test('a name with the UTF-8 flag needs no prompt', async () => {
    expect(await listPaths(zipSync({ 'é.txt': bytesOf('') }), rejectPrompt)).toEqual(['é.txt']);
  });

  test('a UTF-8 name from macOS, which sets no flag, needs no prompt', async () => {
    const zip = createZipWithRawName('cafe\xcc\x81', { os: UNIX });
    expect(await listPaths(zip, rejectPrompt)).toEqual(['cafe\u0301.txt']);
  });

  test('the Unicode path field overrides the stored name', async () => {
    const field = Buffer.concat([Buffer.of(1, 0, 0, 0, 0), Buffer.from('да.txt')]);
    field.writeInt32LE(CRC32.bstr('\xa4\xa0.txt'), 1);
    const zip = createZipWithRawName('\xa4\xa0', { extra: { 0x7075: field } });
    expect(await listPaths(zip, rejectPrompt)).toEqual(['да.txt']);
  });

  test('an undeclared encoding is code page 437 without chooseEncoding', async () => {
    expect(await listPaths(createZipWithRawName('dos\\caf\x82'))).toEqual(['dos/café.txt']);
  });

  test.each([
    ['code page 850', '\x9b\x9d', 'øØ.txt'],
    ['code page 852', '\x88\xa5', 'łą.txt'],
    ['code page 866', '\xa4\xa0', 'да.txt'],
    // The trail byte is a backslash in ASCII.
    ['Shift JIS', '\x95\\', '表.txt'],
    // These bytes are also valid UTF-8.
    ['GB 18030', '\xcd\xbc\xc6\xac', '图片.txt'],
  ])('a name in %s is decoded with the chosen encoding', async (label, rawName, expectedPath) => {
    const chooseEncoding: ChooseEncoding = async (options) =>
      options.find((option) => option.label.includes(label))!;
    expect(await listPaths(createZipWithRawName(rawName), chooseEncoding)).toEqual([expectedPath]);
  });
});

test('a symbolic link is identified by its Unix mode', async () => {
  const zip = zipSync({ latest: [bytesOf('a.txt'), { os: 3, attrs: 0o120777 << 16 }] });
  expect(await openBytes(zip)).toMatchObject([{ path: 'latest', kind: 'link' }]);
});

test('a folder without a trailing slash is identified by its DOS attribute', async () => {
  const zip = zipSync({ docs: [bytesOf(''), { attrs: 0x10 }] });
  expect(await openBytes(zip)).toMatchObject([{ path: 'docs', kind: 'folder' }]);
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
