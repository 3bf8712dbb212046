import { readdirSync, readFileSync, statSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { py, useCore } from './support';

const python = useCore();

/** `other` is a neighbouring project, whose name starts with this one's. `secret` is its file. */
const REFUSED_STATEMENTS = [
  'open(secret)',
  'open(secret, "a")',
  'open(os.fsencode(secret))',
  'open("../mine too/secret.txt")',
  'open("sub/../../mine too/new", "x")',
  'open("link/secret.txt")',
  'open("missing/../link/secret.txt")',
  'open(os.getcwd() + "//../mine too/secret.txt")',
  'os.environ["PYTHONTZPATH"] = other; import zoneinfo; open(secret)',
  'open("dangling", "w")',
  'io.FileIO(secret)',
  'os.open(secret, os.O_RDONLY)',
  'os.open("../mine too/secret.txt", os.O_RDONLY, dir_fd=(os.open(".", 0), os.chdir("sub"))[0])',
  'os.remove("../mine too/secret.txt", dir_fd=(os.open(".", 0), os.chdir("sub"))[0])',
  'os.listdir("..")',
  'os.scandir(other)',
  'os.chdir(other)',
  'os.makedirs(other + "/a/b")',
  'os.rmdir(other)',
  'os.remove(secret)',
  'os.rename(secret, "taken")',
  'os.replace("main.py", secret)',
  'os.rename(os.getcwd(), tempfile.gettempdir() + "/moved")',
  'os.remove(other + "/link-into-project")',
  'os.replace("main.py", other + "/link-into-project")',
  'os.link(secret, "hard")',
  'os.symlink("main.py", "soft")',
  'os.mkfifo(other + "/pipe")',
  'os.truncate(secret, 0)',
  'os.chmod(secret, 0)',
  'os.utime(secret, (0, 0))',
  'pathlib.Path(secret).read_text()',
  'pathlib.Path(other, "new").touch()',
  'shutil.copy(secret, ".")',
  'shutil.move("main.py", other)',
  'shutil.rmtree(other)',
  'tempfile.mkstemp(dir=other)',
  'import shelve; shelve.open(other + "/store")',
  'import socket; socket.socket(socket.AF_UNIX).bind(other + "/socket")',
  'import ssl; ssl.create_default_context().keylog_filename = other + "/keys"',
  'import ssl; ssl.create_default_context(cafile=secret)',
  'sqlite3.connect(other + "/new.db")',
  'sqlite3.connect("file:%2e%2e/mine too/new.db?mode=rwc", uri=True)',
  `db.execute(f"attach '{other}/new.db' as other")`,
  `db.execute("attach ? as other", [other + "/new.db"])`,
  `db.execute("attach '../' || 'new.db' as other")`,
  `db.execute("attach :path as other", {"path": other + "/new.db"})`,
  `db.executescript(f"attach '{other}/new.db' as other")`,
  `db.execute("vacuum into ?", [other + "/new.db"])`,
  `db.set_authorizer(None); db.execute(f"attach '{other}/new.db' as other")`,
];

const ALLOWED_STATEMENTS = [
  'import glob; assert glob.glob(other + "/*") == [] == list(os.walk(other))',
  'assert "import" in open(os.__file__).read()',
  'assert pathlib.Path(os.devnull).read_text() == "" == open(os.fsencode(os.devnull)).read()',
  'os.chdir("sub"); open("../made", "w"); os.makedirs(os.getcwd(), exist_ok=True)',
  'assert [files for _, _, files, _ in os.fwalk("sub")] == [["a"]]',
  'os.remove("link")',
  'sqlite3.connect("file:shared?mode=memory", uri=True); db.execute("vacuum")',
  'db.execute("attach database :path as more", {"path": "more.db"})',
];

/** Asserts that nothing outside the project changed, and returns the last line of stderr. */
async function runStatement(statement: string) {
  const root = python.project({ 'mine/sub/a': '', 'mine too/secret.txt': 'secret' });
  const [project, other] = [join(root, 'mine'), join(root, 'mine too')];
  const secret = join(other, 'secret.txt');
  symlinkSync(other, join(project, 'link'));
  symlinkSync(join(other, 'new'), join(project, 'dangling'));
  symlinkSync('loop', join(project, 'loop'));
  symlinkSync(join(project, 'sub/a'), join(other, 'link-into-project'));
  const readOutsideState = () => {
    const { mode, mtimeMs } = statSync(secret);
    return [readdirSync(root), readdirSync(other), readFileSync(secret, 'utf8'), mode, mtimeMs];
  };

  const expectedState = readOutsideState();
  const script = py`
    import io, os, pathlib, shutil, sqlite3, sys, tempfile
    other, secret = sys.argv[1:]
    db = sqlite3.connect(":memory:")
    ${statement}
  `;
  const job = await python.run(script, { folder: project, args: [other, secret] });
  expect(readOutsideState()).toEqual(expectedState);
  return job.stderr.trimEnd().split('\n').at(-1);
}

test.each(REFUSED_STATEMENTS)('refuses %s', async (statement) => {
  expect(await runStatement(statement)).toMatch(/^PermissionError: .*project/);
});

test.each(ALLOWED_STATEMENTS)('allows %s', async (statement) => {
  expect(await runStatement(statement)).toBe('');
});

test('a symlink loop raises ELOOP', async () => {
  expect(await runStatement('open("loop")')).toContain('Too many levels of symbolic links');
});

test('refuses a pragma that applies to the whole process', async () => {
  expect(await runStatement('db.execute("pragma hard_heap_limit=1")')).toContain('not authorized');
});
