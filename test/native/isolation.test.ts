import { readdirSync } from 'node:fs';

import { describeRuntimes, py, useCore } from './support';

/** What a job can change, beside an expression that would show it to the next job. */
const CHANGES: [modules: string, change: string, probe: string][] = [
  ['builtins', 'builtins.extra = 1; builtins.abs = str', 'hasattr(builtins, "extra"), abs(-1)'],
  ['sys', 'sys.path = [*sys.path, "x"]; sys.extra = 1', 'sys.path[1:], hasattr(sys, "extra")'],
  ['sys', 'sys.modules["fake"] = 1', '"fake" in sys.modules'],
  ['sys', 'sys.setrecursionlimit(60)', 'sys.getrecursionlimit()'],
  ['sys', 'sys.set_int_max_str_digits(0)', 'sys.get_int_max_str_digits()'],
  ['sys', 'sys.setswitchinterval(1)', 'sys.getswitchinterval()'],
  ['sys', 'sys.settrace(lambda *_: None)', 'sys.gettrace()'],
  ['sys', 'sys.monitoring.use_tool_id(1, "mine")', 'sys.monitoring.get_tool(1)'],
  ['sys', 'sys.addaudithook(lambda name, _: name == "x" and print("heard"))', 'sys.audit("x")'],
  ['gc', 'gc.disable(); gc.set_threshold(1)', 'gc.isenabled(), gc.get_threshold()'],
  ['json', 'json.dumps.__doc__ = "x"', 'json.dumps.__doc__'],
  ['os', 'os.environ["EXTRA"] = "1"', 'os.getenv("EXTRA")'],
  ['builtins', 'type(builtins.quit).extra = 1', 'hasattr(quit, "extra")'],
  ['os', 'os.mkdir("sub"); os.chdir("sub")', 'os.listdir()'],
  ['signal', 'signal.signal(signal.SIGTERM, print)', 'signal.getsignal(signal.SIGTERM)'],
  ['atexit', 'atexit.register(print, "bye")', '0'],
  ['logging', 'logging.basicConfig(level=1)', 'logging.root.level, logging.root.handlers'],
  ['warnings', 'warnings.simplefilter("error")', 'warnings.filters[0]'],
  ['decimal', 'decimal.getcontext().prec = 3', 'decimal.getcontext().prec'],
  ['decimal', 'decimal.DefaultContext.prec = 3', 'decimal.Context().prec'],
  ['socket', 'socket.setdefaulttimeout(1)', 'socket.getdefaulttimeout()'],
  [
    'csv',
    'csv.register_dialect("x"); csv.field_size_limit(1)',
    'csv.list_dialects(), csv.field_size_limit()',
  ],
  ['calendar', 'calendar.setfirstweekday(6)', 'calendar.firstweekday()'],
  ['random', 'random.seed(1)', 'random.getstate() == random.Random(1).getstate()'],
  ['math, time', 'math.pi = 3; del time.time', 'math.pi, hasattr(time, "time")'],
  ['json', 'json.JSONEncoder.item_separator = ";"', 'json.dumps([1, 2])'],
  ['json', 'json.dumps.__kwdefaults__["indent"] = 1', 'json.dumps([1, 2])'],
  ['fractions', 'fractions.Fraction.__str__ = lambda _: "x"', 'fractions.Fraction(1, 2)'],
  ['collections.abc as abc', 'abc.Sequence.register(dict)', 'isinstance({}, abc.Sequence)'],
  ['copyreg', 'copyreg.pickle(range, print)', 'range in copyreg.dispatch_table'],
  ['codecs', 'codecs.register_error("replace", print)', 'codecs.lookup_error("replace")'],
  ['os, tempfile', 'tempfile.mkdtemp()', 'len(os.listdir(tempfile.gettempdir()))'],
];

const VANDALS = [
  'import builtins; vars(builtins).clear()',
  'import sys; sys.modules.clear(); sys.meta_path.clear(); del sys.path',
  'import sys; sys.stdout = sys.stderr = sys.excepthook = None; 1 / 0',
  'import gc, os, sys, threading\nfor m in gc, os, threading, sys: vars(m).clear()',
  'import contextlib, weakref\ncontextlib.suppress.__enter__ = weakref.WeakSet.__iter__ = None',
  'import sys; sys.setprofile(lambda *_: 1 / 0)',
];

describeRuntimes((python) => {
  // A new process has nothing to inherit but files.
  const changes = python.kind === 'android' ? CHANGES.slice(-1) : CHANGES;

  test.each(changes)('the next job does not see: import %s; %s', async (modules, change, probe) => {
    const show = async (setUp: string) => {
      const job = await python.run(`import ${modules}\n${setUp}\nprint(${probe})`);
      expect(job.stderr).toBe('');
      return job.stdout;
    };
    const before = await show('');
    expect(await show(change)).not.toBe(before);
    expect(await show('')).toBe(before);
  });
});

describe('in one process', () => {
  const python = useCore();

  test.each(VANDALS)('the next job runs after: %s', async (script) => {
    await python.run(script);
    expect((await python.run('import csv, os; print(len(os.listdir()))')).stdout).toBe('1\n');
  });

  test("the process's own settings come back", async () => {
    const probe = 'print(time.strftime("%Z"), locale.setlocale(locale.LC_ALL), os.umask(0o777))';
    const run = (setUp: string) =>
      python.run(`import locale, os, signal, time\n${setUp}\n${probe}`);
    const before = await run('');
    await run(
      'os.environ["TZ"] = "JST-9"; time.tzset(); signal.setitimer(signal.ITIMER_REAL, 0.3)',
    );
    expect((await run('time.sleep(0.4)')).stdout).toBe(before.stdout);
  });

  test.each([
    ['signal.pthread_sigmask(signal.SIG_BLOCK, [signal.SIGALRM])', 'signal.pthread_sigmask(0, [])'],
    ['sys.setdlopenflags(os.RTLD_LAZY)', 'sys.getdlopenflags()'],
    ['threading.stack_size(2**20)', 'threading.stack_size()'],
  ])('the next job does not see: %s', async (change, probe) => {
    const imports = 'import os, signal, sys, threading';
    const expected = await python.run(`${imports}; print(${probe})`);
    expect((await python.run(`${imports}; ${change}`)).stderr).toBe('');
    expect((await python.run(`${imports}; print(${probe})`)).stdout).toBe(expected.stdout);
  });

  test("a job's TMPDIR is not set for the rest of the process", async () => {
    const job = await python.run(py`
      import ctypes, os
      getenv = ctypes.CDLL(None).getenv
      getenv.restype = ctypes.c_char_p
      print(getenv(b"TMPDIR") == os.environb[b"TMPDIR"])
    `);
    expect(job.stdout).toBe('False\n');
  });

  test('removing a temporary tree does not recurse', async () => {
    // A tree deeper than the default recursion limit takes a minute to remove under the guard.
    const job = await python.run(py`
      import os, sys
      from coilpad_runner.lifecycle import _remove_tree
      os.makedirs("a/" * 50)
      sys.setrecursionlimit(25)
      _remove_tree("a")
      print(os.listdir())
    `);
    expect(job.stdout + job.stderr).toBe("['main.py']\n");
  });

  test("a job's daemon threads end with it, and take nothing from the next", async () => {
    await python.run(py`
      import queue, sys, threading, time
      def chatter():
          while True:
              try: time.sleep(0.05); print("stale")
              except BaseException: pass
      def spin():
          while True: pass
      for target in chatter, spin, input, queue.Queue().get, threading.Event().wait:
          threading.Thread(target=target, daemon=True).start()
      threading.Thread(target=time.sleep, args=[600], daemon=True).start()
    `);
    const job = await python.start(py`
      import sys, threading, time
      while len(sys._current_frames()) > 1: time.sleep(0.01)
      print(input(), threading.active_count())
    `);
    python.runtime.sendInput(job.id, 'mine\n');
    await job.ended;
    expect(job.stdout + job.stderr).toBe('mine 1\n');
  });

  test("a daemon thread's server gives up its port", async () => {
    const script = py`
      import socket, sys, threading, time
      server = socket.create_server(("127.0.0.1", int(sys.argv[1])))
      threading.Thread(target=server.accept, daemon=True).start()
      time.sleep(0.05)
      print(server.getsockname()[1])
    `;
    const { stdout: port } = await python.run(script, { args: ['0'] });
    expect(Number(port)).toBeGreaterThan(0);
    expect((await python.run(script, { args: [port] })).stdout).toBe(port);
  });

  test.each([
    'io.TextIOWrapper(open("out.txt", "wb"))',
    'io.TextIOWrapper(io.BufferedWriter(io.FileIO("out.txt", "w")))',
  ])('%s is flushed when left open in a reference cycle', async (expression) => {
    const job = await python.run(py`
      import io
      cycle = [${expression}]
      cycle.append(cycle)
      cycle[0].write("saved")
    `);
    expect(job.read('out.txt')).toBe('saved');
  });

  test.each(['os.open("main.py", os.O_RDONLY)', 'os.pipe()', 'os.dup(1)'])(
    'descriptors from %s are closed',
    async (expression) => {
      const countDescriptors = () => readdirSync(`/proc/${python.runtime.processId()}/fd`).length;
      await python.run('');
      const expectedCount = countDescriptors();
      expect((await python.run(`import os; ${expression}`)).stderr).toBe('');
      expect(countDescriptors()).toBe(expectedCount);
    },
  );

  test.each([
    ['socket', 'reader, writer = socket.socketpair(); file = writer.makefile("wb")'],
    ['pipe', 'reader, writer = os.pipe(); file = open(writer, "wb")'],
  ])('a job can exit while its daemon thread is blocked writing to a %s', async (_name, setup) => {
    const job = await python.run(py`
      import os, select, socket, threading
      ${setup}
      threading.Thread(target=file.write, args=[bytes(10_000_000)], daemon=True).start()
      select.select([reader], [], [])
    `);
    expect(job.exit).toEqual({ jobId: job.id, exitCode: 0 });
  });

  test('a SQLite connection with a user-defined function releases its lock', async () => {
    const first = await python.run(py`
      import sqlite3
      db = sqlite3.connect("a.db", timeout=0)
      db.create_function("one", 0, lambda: 1)
      db.execute("begin exclusive")
      print("locked")
    `);
    const second = await python.run({}, { folder: first.folder });
    expect(second.stdout + second.stderr).toBe('locked\n');
  });

  test('a job can exit while its daemon thread is inside a SQLite statement', async () => {
    const job = await python.run(py`
      import sqlite3, threading, time
      db = sqlite3.connect("a.db", timeout=1, check_same_thread=False)
      db.execute("create table t(n)")
      lock_holder = sqlite3.connect("a.db")
      lock_holder.execute("begin exclusive")
      threading.Thread(target=db.execute, args=["insert into t values (1)"], daemon=True).start()
      time.sleep(0.3)
    `);
    expect(job.exit).toEqual({ jobId: job.id, exitCode: 0 });
    const next = await python.run(py`
      import sys, time
      while len(sys._current_frames()) > 1: time.sleep(0.01)
    `);
    expect(next.exit).toEqual({ jobId: next.id, exitCode: 0 });
  });

  test('a compressed file left open is whole, and no descriptor leaks', async () => {
    const script = py`
      import gzip, os, socket, sqlite3
      if os.path.exists("a.gz"): print(gzip.open("a.gz").read())
      held = gzip.open("a.gz", "w"), socket.socketpair(), sqlite3.connect("a.db")
      held[0].write(b"whole")
      print(open("main.py").fileno())
    `;
    const first = await python.run(script);
    const second = await python.run({}, { folder: first.folder });
    expect(second.stdout).toBe(`b'whole'\n${first.stdout}`);
  });
});
