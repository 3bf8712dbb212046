import { py, useCore } from './support';

describe('in the app’s own process', () => {
  const python = useCore('ios', ['--memory=64']);

  afterEach(async () => {
    expect((await python.run('print(len(bytearray(30_000_000)))')).stdout).toBe('30000000\n');
  });

  test.each([
    ['os.abort()', 134],
    [
      'import threading as t\nwhile True: t.Thread(target=time.sleep, args=[600], daemon=True).start()',
      1,
    ],
    ['os.kill(os.getpid(), signal.SIGKILL)', 137],
    ['signal.raise_signal(signal.SIGTERM)', 143],
    ['signal.setitimer(signal.ITIMER_REAL, 0.01); time.sleep(600)', 142],
    [
      'signal.signal(signal.SIGALRM, signal.SIG_DFL); signal.setitimer(0, 0.01); time.sleep(600)',
      142,
    ],
    ['import faulthandler; faulthandler.dump_traceback_later(0.01, exit=True); time.sleep(1)', 1],
    ['os.nice(1)', 1],
    ['sys.setrecursionlimit(10**9)\ndef key(n): sorted([n], key=key)\nkey(1)', 1],
    ['sys.stdout.close(); os.close(1); os.closerange(0, 100)', 0],
    ['sys.setrecursionlimit(10**9)\nclass A:\n def __getattr__(self, _): self.b\nA().b', 1],
  ])('%s ends only the job', async (statement, exitCode) => {
    const job = await python.run(`import os, signal, sys, time\n${statement}`);
    expect(job.exit).toEqual({ jobId: job.id, exitCode });
  });

  test.each([
    'kept = []\nwhile True: kept.append("x" * 1_000_000)',
    'kept = []\nwhile True: kept.append([len(kept)])',
    'kept = None\nwhile True: kept = (kept,)',
    'list(range(10**9))',
    'import sys\nsys.setrecursionlimit(10**9)\ndef f(): f()\nf()',
    'kept = []\nwhile True:\n try: kept.append(bytearray(1_000_000))\n except MemoryError: pass',
  ])('the memory ceiling stops: %s', async (script) => {
    const job = await python.run(script);
    expect(job.system).toBe('The script reached the memory limit of 64 MB.\n');
    expect(job.exit?.exitCode).toBeGreaterThan(0);
  });

  test('a small threading.stack_size does not turn RecursionError into a crash', async () => {
    const job = await python.run(py`
      import functools, threading
      nested = functools.reduce(lambda inner, _: [inner], range(100_000), [])
      threading.stack_size(65536)
      threading.Thread(target=repr, args=[nested]).start()
    `);
    expect(job.stderr).toContain('RecursionError');
  });

  test.each([
    ['gc.freeze()', 'import gc; cycle = [data]; cycle.append(cycle); gc.freeze()'],
    [
      'a blocked daemon thread',
      py`
        import threading, time
        lock = threading.Lock()
        def block(): lock.acquire(); lock.acquire()
        threading.Thread(target=block, daemon=True).start()
        time.sleep(0.05)
      `,
    ],
  ])("%s does not keep a job's memory allocated", async (_name, statements) => {
    const allocation = 'data = bytearray(40_000_000)';
    expect((await python.run(`${allocation}\n${statements}`)).stderr).toBe('');
    expect((await python.run(allocation)).stderr).toBe('');
  });

  test.each([
    ['a lock', 'lock = threading.Lock(); lock.acquire(); ready(); lock.acquire()'],
    ['a runaway regex', 'ready(); re.match("(a+)+$", "a" * 99 + "b")'],
    ['a huge power', 'ready(); 10**10**8'],
    ['a busy thread', 'threading.Thread(target=spin).start()'],
    ['a pool that is waited for', 'with ThreadPoolExecutor() as pool: pool.submit(spin).result()'],
    ['an exit handler', 'atexit.register(spin)'],
    ['a finalizer', 'class A:\n def __del__(self): spin()\na = A()'],
    [
      'a script that blocks every signal',
      'signal.pthread_sigmask(signal.SIG_BLOCK, signal.valid_signals()); spin()',
    ],
    [
      'a script that ignores SIGINT and SIGURG',
      'for number in signal.SIGINT, signal.SIGURG: signal.signal(number, signal.SIG_IGN)\nspin()',
    ],
    [
      'an endless query',
      'ready(); sqlite3.connect("").execute("with r as (select 1 union all select 1 from r) select count(*) from r")',
    ],
  ])('Stop ends %s, with no restart', async (_name, statement) => {
    const job = await python.start(py`
      import atexit, re, signal, sqlite3, threading
      from concurrent.futures import ThreadPoolExecutor
      def ready(): print("ready")
      def spin():
          ready()
          while True: pass
      ${statement}
    `);
    await job.until(() => job.stdout === 'ready\n');
    python.runtime.stop(job.id);
    expect(await job.ended).toEqual({ jobId: job.id, exitCode: expect.any(Number), stopped: true });
  });
});

describe('a stack overflow in C', () => {
  const python = useCore('ios');
  afterEach(() => python.close());

  test.each([
    ['the main thread', 'next(chain)'],
    ['another thread', 'threading.Thread(target=next, args=[chain]).start()'],
  ])('on %s fails the job, and the process survives', async (_name, statement) => {
    const job = await python.run(py`
      import threading
      chain = iter([1])
      for _ in range(2_000_000): chain = map(abs, chain)
      print("before")
      ${statement}
    `);
    expect(job.stdout + job.system).toBe(
      'before\nPython crashed. Restart Coilpad to run Python again.\n',
    );
    expect(job.exit).toEqual({ jobId: job.id, exitCode: 1, needsRestart: true });
    expect(await python.runtime.version()).toMatch(/^3\.12/);
  });
});

describe('in a process of its own', () => {
  const python = useCore('android');

  test('a crash fails only that job, and keeps its output', async () => {
    const job = await python.start('input("ready")');
    await job.until(() => job.waits.length > 0);
    process.kill(python.runtime.processId(), 'SIGKILL');
    expect(await job.ended).toEqual({ jobId: job.id, exitCode: 137 });
    expect(job.stdout).toBe('ready');
    expect(job.system).toContain('ended unexpectedly');
    expect((await python.run('print(1)')).stdout).toBe('1\n');
  });

  test('Stop ends a process that no longer answers', async () => {
    const job = await python.start('input()');
    await job.until(() => job.waits.length > 0);
    process.kill(python.runtime.processId(), 'SIGSTOP');
    python.runtime.stop(job.id);
    expect(await job.ended).toEqual({ jobId: job.id, exitCode: 137, stopped: true });
    expect((await python.run('print(1)')).stdout).toBe('1\n');
  });
});
