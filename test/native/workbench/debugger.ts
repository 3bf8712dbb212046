import { py, type TestPython } from '../support';
import { messagesOf, openSession } from './session';

const at = (line: number, condition?: string, path = 'main.py') => ({ path, line, condition });

const SHAPES = {
  'main.py': py`
    import json, shapes
    total = 0
    for side in range(1, 6):
        # Add it up.
        total += shapes.area(side)
        json.dumps(total)
    print(total)
  `,
  'shapes.py': 'def area(side):\r\n    result = side * side\r\n    return result\r\n',
};

export function debuggerContract(python: TestPython) {
  const debug = (files: typeof SHAPES | string, ...breakpoints: ReturnType<typeof at>[]) =>
    openSession(python, files, { mode: 'debug', breakpoints });

  test('steps over, into and out, through the project’s code alone', async () => {
    const session = await debug(SHAPES, at(4));
    expect((await session.next('paused')).frames).toEqual([
      { name: '<module>', path: 'main.py', line: 5, source: 'total += shapes.area(side)' },
    ]);
    expect(await session.step('into')).toBe('area:2 <module>:5');
    expect(await session.step('over')).toBe('area:3 <module>:5');
    expect(await session.variables(0, 'locals')).toEqual({ side: '1', result: '1' });
    expect(await session.variables(1, 'locals')).toEqual({ side: '1', total: '0' });
    expect(await session.step('out')).toBe('<module>:5');
    expect(session.job.messages.at(-1)).toMatchObject({ detail: 'area returned 1' });
    expect(await session.step('over')).toBe('<module>:6');
    expect(await session.step('into')).toBe('<module>:3');
    expect(await session.step('continue')).toBe('<module>:5');
    expect(await session.step('over')).toBe('<module>:6');
    session.send({ type: 'breakpoints', breakpoints: [] });
    expect(await session.finish()).toMatchObject({ exitCode: 0 });
    expect(session.job.stdout).toBe('55\n');
  });

  test('a breakpoint stops once on each pass, in loops, generators and handlers', async () => {
    const source = py`
      def numbers():
          yield 1
          return
      for _ in "ab":
          try: 1 / [n for n in numbers()][1]
          except IndexError: pass
    `;
    const session = await debug(source, at(2), at(3), at(4), at(6));
    const lines = [(await session.next('paused')).frames[0]?.line];
    while (lines.length < 9) lines.push(Number(/\d+/.exec(await session.step('continue'))));
    expect(lines).toEqual([4, 2, 3, 6, 4, 2, 3, 6, 4]);
    expect(await session.finish()).toMatchObject({ exitCode: 0 });

    const brief = await debug('def f():\n  return 7\nx = f()', at(2));
    await brief.next('paused');
    expect(await brief.step('over')).toBe('<module>:3');
    await brief.finish();
  });

  test('a breakpoint on a line without bytecode moves to the next executable line', async () => {
    const source = py`
      def count():
          """A docstring."""
          global total
          total = [
              1, 2, 3,
          ]
          return total
      count()
    `;
    const session = await debug(source, at(2), at(5));
    expect(await session.nextPlace()).toBe('count:4 <module>:8');
    expect(await session.step('continue')).toBe('count:7 <module>:8');
    await session.finish();
  });

  test('a breakpoint does not stop again in a lambda that its own line calls', async () => {
    const source = 'ordered = sorted([1, 2], key=lambda n: -n)\nprint(ordered)';
    const session = await debug(source, at(1));
    await session.next('paused');
    expect(await session.step('over')).toBe('<module>:2');
    await session.finish();
  });

  test('stops in a module imported through a sys.path entry with ".."', async () => {
    const files = {
      'app/main.py': py`
        import os, sys
        sys.path.append(os.path.join(os.path.dirname(__file__), ".."))
        import rates
      `,
      'rates.py': 'VAT = 19',
    };
    const breakpoints = [{ path: 'rates.py', line: 1 }];
    const session = await openSession(python, files, { mode: 'debug', breakpoints }, 'app/main.py');
    expect((await session.next('paused')).frames[0]).toMatchObject({ path: 'rates.py', line: 1 });
    await session.finish();
  });

  test('assigns a global from a module frame that is inside a comprehension', async () => {
    const source = 'rate = 1\ndef scale(n):\n  return n * rate\nprint([scale(n) for n in [3]])';
    const session = await debug(source, at(3));
    await session.next('paused');
    await session.execute('rate = 5', 1);
    await session.finish();
    expect(session.job.stdout).toContain('[15]');
  });

  test('shows a named tuple by its field names', async () => {
    const source = 'import collections\npoint = collections.namedtuple("Point", "x y")(1, 2)\npass';
    const session = await debug(source, at(3));
    await session.next('paused');
    expect(await session.variables(0, 'locals')).toEqual({ point: 'Point(x=1, y=2)' });
    expect(await session.variables(0, 'locals', 'point')).toEqual({ x: '1', y: '2' });
    await session.finish();
  });

  test('steps over a recursive call as one step', async () => {
    const source = 'def fact(n):\n  r = n * fact(n - 1) if n else 1\n  return r\nfact(9)';
    const session = await debug(source, at(2, 'n == 8'));
    await session.next('paused');
    expect(await session.step('over')).toBe('fact:3 fact:2 <module>:4');
    expect(await session.variables(0, 'locals')).toEqual({ n: '8', r: '40320' });
    expect(await session.stop()).toMatchObject({ stopped: true, exitCode: 130 });
    expect(session.job.stderr).toBe('');
  });

  test('honours conditions, and evaluates and assigns in any frame', async () => {
    const session = await debug(SHAPES, at(3, 'side == 4', 'shapes.py'), at(7, 'typo > 1'));
    await session.next('paused');
    expect(await session.execute('sum(side for _ in "ab")')).toBe('8\n');
    expect(await session.execute('total', 1)).toBe('14\n');
    expect(await session.complete('resu')).toEqual(['result']);
    await session.execute('result = 1016');
    await session.execute('total');
    expect(session.job.stderr).toContain("NameError: name 'total'");
    session.send({ type: 'execute', source: 'print("spin" * 2)\nwhile True: pass' });
    await session.job.until(() => session.job.stdout.includes('spinspin'));
    session.signal({ type: 'interrupt' });
    await session.next('ready');
    expect(await session.step('continue')).toBe('<module>:7');
    expect(messagesOf(session.job, 'paused').at(-1)?.detail).toMatch(/typo > 1 raised NameError/);
    await session.finish();
    expect(session.job.stdout).toMatch(/1055\n$/);
  });

  test('pauses running code, and takes new breakpoints as it runs', async () => {
    const session = await debug(py`
      import signal, time
      signal.signal(signal.SIGINT, lambda *_: exit("the script's handler"))
      go = True; print("loop")
      while go: pass
      print("sleep"); time.sleep(0.5)
      print("count")
      while True:
          go += 1
    `);
    await session.job.until(() => session.job.stdout);
    session.signal({ type: 'pause' });
    expect(await session.nextPlace()).toMatch(/:[34]$/);
    await session.execute('go = False');
    session.send({ type: 'resume', how: 'continue' });
    await session.job.until(() => session.job.stdout.includes('sleep'));
    session.signal({ type: 'breakpoints', breakpoints: [] });
    await session.job.until(() => session.job.stdout.includes('count'));
    session.signal({ type: 'breakpoints', breakpoints: [at(8)] });
    expect(await session.nextPlace()).toBe('<module>:8');
    await session.stop();
    expect(session.job.stderr).toBe('');
  });

  test('Stop forces a debugged script that catches everything', async () => {
    const source =
      'while True:\n  try:\n    print(1)\n    while True: x = 1\n  except BaseException: x = 2\n  if x == 3:\n    x = 4';
    const session = await debug(source, at(7));
    await session.job.until(() => session.job.stdout);
    expect(await session.stop()).toEqual({ jobId: session.job.id, stopped: true, exitCode: 137 });
  });

  test('stops on an uncaught exception, with its frames', async () => {
    const session = await debug('def share(n):\n  return 1 / n\ntry: share(0)\nexcept: share(0.0)');
    expect(await session.next('paused')).toMatchObject({
      reason: 'exception',
      detail: "ZeroDivisionError('float division by zero')",
      frames: [{ line: 2 }, { line: 4 }],
    });
    expect(await session.execute('n')).toBe('0.0\n');
    expect(await session.finish()).toMatchObject({ exitCode: 1 });
  });

  test('breakpoint() opens it, and no huge, cyclic or misbehaving object hangs it', async () => {
    const session = await openSession(
      python,
      py`
        import collections, datetime, enum, fractions, itertools
        def hang(*_):
            while True: pass
        class Meta(type): pass
        class Bad(list, metaclass=Meta): pass
        class Zone(datetime.tzinfo): __repr__ = utcoffset = hang
        class Point: __slots__ = ("x", "unset")
        bad = Bad([1]); bad.tag = "t"
        for name in "repr getattribute iter len dir eq hash bool".split():
            setattr(Meta, f"__{name}__", hang); setattr(Bad, f"__{name}__", hang)
        Bad.slow = property(hang)
        point = Point(); point.x = point
        loop = {"n": (1,)}; loop["self"] = loop
        huge, text, number, endless = [0] * 10**7, "é" * 10**7, 1 << 10**7, itertools.count()
        wide = []
        for _ in range(200): wide = [wide] * 1000
        when, odd = datetime.date(2024, 1, 2), datetime.time(tzinfo=Zone())
        misc = [fractions.Fraction(1, 3), enum.Enum("Suit", "CLUB").CLUB, collections.Counter("aa")]
        breakpoint()
      `,
    );
    await session.next('paused');
    const variables = await session.variables(0, 'locals');
    expect(variables).toMatchObject({
      bad: 'Bad(1)',
      point: 'Point(x=…)',
      loop: "{'n': (1,), 'self': …}",
      number: '<integer of 10,000,001 bits>',
      endless: '<count>',
      when: 'datetime.date(2024, 1, 2)',
      odd: '<time>',
      misc: "[Fraction(1, 3), Suit.CLUB, Counter('a': 2)]",
    });
    expect(Math.max(...Object.values(variables).map((text) => text.length))).toBeLessThan(250);
    expect(await session.variables(0, 'locals', 'bad')).toEqual({ tag: "'t'", 0: '1' });
    expect(await session.variables(0, 'locals', 'loop', 1, 1, 0)).toEqual({ 0: '1' });
    expect(await session.variables(7, 'locals', 'gone', 3)).toEqual({});
    expect(Object.keys(await session.variables(0, 'locals', 'huge'))).toHaveLength(100);
    expect(session.job.messages.at(-1)).toMatchObject({ total: 10 ** 7 });
    expect(await session.finish()).toMatchObject({ exitCode: 0 });
  });

  test('an ordinary run sends the failing frame’s variables, and nothing if it succeeds', async () => {
    const job = await python.run('import json\ndef f(rows):\n  json.loads("{")\nf([{"a": 1}])');
    expect(job.exit?.exitCode).toBe(1);
    const [failure] = messagesOf(job, 'failed');
    expect(failure?.frame).toMatchObject({ name: 'f', path: 'main.py', line: 3 });
    expect(failure?.listings.map(({ variables }) => variables[0]?.summary)).toEqual([
      "[{'a': 1}]",
      "{'a': 1}",
      '1',
    ]);
    const plain = await python.run('import sys\nprint(sys.monitoring.get_tool(0))');
    expect([plain.stdout, plain.messages]).toEqual(['None\n', []]);
  });

  if (python.kind === 'browser') return;

  test('stops in a thread, and Stop frees it', async () => {
    const source = py`
      from threading import Thread
      def work(n):
          print(n)
      for n in (1, 2):
          thread = Thread(target=work, args=[n]); thread.start(); thread.join()
    `;
    const session = await debug(source, at(3));
    expect(await session.nextPlace()).toBe('work:3');
    expect(await session.step('continue')).toBe('work:3');
    expect(await session.variables(0, 'locals')).toEqual({ n: '2' });
    expect(await session.stop()).toMatchObject({ stopped: true });
    expect(session.job.stdout).toBe('1\n');
  });
}
