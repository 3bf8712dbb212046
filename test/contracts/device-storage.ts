import type { FileSystem, RecordStore, SecretStore } from '@coilpad/contracts';

const bytes = (text: string) => Uint8Array.from(Buffer.from(text));

export function describeFileSystem(name: string, create: () => FileSystem | Promise<FileSystem>) {
  describe(`FileSystem: ${name}`, () => {
    let files: FileSystem;
    let root: string;
    let count = 0;
    const text = async (path: string, range?: { offset: number; length: number }) =>
      Buffer.from(await files.read(`${root}/${path}`, range)).toString();

    beforeEach(async () => {
      files = await create();
      root = `${files.documentsFolder}/case ${++count}`;
      await files.makeFolder(`${root}/a/b`);
      await files.write(`${root}/a/données #1.txt`, bytes('one'));
    });

    test('keeps every byte, and overwrites with a shorter or empty file', async () => {
      const all = Uint8Array.from({ length: 256 }, (_, index) => index);
      await files.write(`${root}/f`, all);
      expect([...(await files.read(`${root}/f`))]).toEqual([...all]);
      await files.write(`${root}/f`, new Uint8Array());
      expect(await files.stat(`${root}/f`)).toEqual({
        kind: 'file',
        size: 0,
        modifiedAt: expect.any(Number),
      });
    });

    test('appends, and reads ranges up to and past the end', async () => {
      for (const part of ['abc', 'def', 'ghi']) await files.append(`${root}/log`, bytes(part));
      const ranges = [
        [2, 5],
        [7, 100],
        [9, 4],
        [20, 4],
        [3, 0],
      ];
      expect(
        await Promise.all(ranges.map(([offset, length]) => text('log', { offset, length }))),
      ).toEqual(['cdefg', 'hi', '', '', '']);
    });

    test('lists one level, and walks all of them with the times that stat gives', async () => {
      expect((await files.list(root)).map((entry) => entry.path)).toEqual(['a']);
      const [first, ...rest] = await files.walk(root);
      expect(first).toMatchObject({ path: 'a', kind: 'folder', size: 0 });
      expect(rest).toHaveLength(2);
      expect(rest).toContainEqual({
        path: 'a/données #1.txt',
        ...(await files.stat(`${root}/a/données #1.txt`)),
      });
    });

    test('replace overwrites, and move and copy refuse to', async () => {
      const taken = `${root}/a/données #1.txt`;
      await files.write(`${root}/new`, bytes('two'));
      await expect(files.move(`${root}/new`, taken)).rejects.toMatchObject({ code: 'exists' });
      await expect(files.copy(`${root}/new`, taken)).rejects.toMatchObject({ code: 'exists' });
      await files.copy(taken, `${root}/old`);
      await files.replace(`${root}/new`, taken);
      await files.move(`${root}/a`, `${root}/z`);
      expect([
        await text('old'),
        await text('z/données #1.txt'),
        await files.stat(`${root}/new`),
      ]).toEqual(['one', 'two', null]);
    });

    test('makes a folder twice, but not where a file is in the way', async () => {
      await files.makeFolder(`${root}/a/b`);
      for (const path of ['a/données #1.txt', 'a/données #1.txt/c/d']) {
        await expect(files.makeFolder(`${root}/${path}`)).rejects.toMatchObject({ code: 'exists' });
      }
    });

    test('names what is missing, and removes whole folders', async () => {
      await files.remove(`${root}/a`);
      await files.remove(`${root}/a`);
      for (const attempt of [
        () => text('a/données #1.txt'),
        () => files.list(`${root}/a`),
        () => files.write(`${root}/a/f`, bytes('x')),
      ]) {
        await expect(attempt()).rejects.toMatchObject({ code: 'not-found' });
      }
    });
  });
}

export function describeStores(
  name: string,
  create: () => Promise<{ records: RecordStore; secrets: SecretStore }>,
) {
  test(`RecordStore: ${name} finds and removes more records than one call may name`, async () => {
    const { records } = await create();
    const keys = Array.from({ length: 1100 }, (_, index) => `job/${index}`);
    await Promise.all([...keys, 'jobs'].map((key) => records.set(key, `é ${key}`)));
    expect((await records.entries('job/')).map(String).sort()).toEqual(
      keys.map((key) => `${key},é ${key}`).sort(),
    );
    await records.remove(keys);
    expect([
      await records.get('job/1'),
      await records.get('jobs'),
      (await records.entries('job/')).length,
    ]).toEqual([null, 'é jobs', 0]);
  });

  test(`SecretStore: ${name} keeps each secret under its own name`, async () => {
    const { secrets } = await create();
    await secrets.set('first', '1');
    await secrets.set('second', '2');
    await secrets.remove('first');
    expect([await secrets.get('first'), await secrets.get('second')]).toEqual([null, '2']);
    await secrets.clear();
    expect(await secrets.get('second')).toBeNull();
  });
}
