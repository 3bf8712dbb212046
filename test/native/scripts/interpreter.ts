import { py } from '../support';
import type { Files } from '../support/driver';

/** Scripts that lean on how the interpreter starts, reads source and ends. */
export const INTERPRETER_SCRIPTS: Record<string, Files | string> = {
  'the main module': py`
    import os, sys, __main__
    print(__name__, __file__, __spec__, __package__, __doc__, sorted(globals()))
    print(sys.argv, sys.path[0], os.getcwd(), vars(__main__) is globals())
  `,
  'an empty file': '',
  'sys.exit()': 'import sys; sys.exit()',
  'sys.exit(7)': 'import sys; sys.exit(7)',
  'sys.exit(-1)': 'import sys; sys.exit(-1)',
  'sys.exit(256)': 'import sys; sys.exit(256)',
  'sys.exit(2**70)': 'import sys; sys.exit(2**70)',
  'sys.exit(True)': 'import sys; sys.exit(True)',
  'sys.exit(text)': 'import sys; sys.stderr = sys.stdout; sys.exit("no good")',
  'sys.exit(0.0)': 'import sys; sys.exit(0.0)',
  'exit()': 'try: exit(4)\nfinally: print("finally")',
  'quit()': 'quit()\nprint("never")',
  'os._exit': py`
    import atexit, os
    atexit.register(print, "never")
    print("before", flush=True)
    try: os._exit(5)
    except BaseException: print("never")
    finally: print("never")
  `,
  'os._exit in a thread': py`
    import os, threading, time
    class Loud:
        def __del__(self): print("never")
    loud = Loud()
    threading.Timer(0.01, os._exit, [6]).start()
    time.sleep(600)
  `,
  'an exception group': 'print("a")\nraise ExceptionGroup("two", [ValueError(1), TypeError(2)])',
  'a syntax error': 'print("never")\ndef',
  'a null byte': 'print(1)\0',
  'an exception hook': py`
    import sys
    def hook(kind, error, frames): print(kind.__name__, frames.tb_lineno, frames.tb_next)
    sys.excepthook = hook
    1 / 0
  `,
  'an exception hook that exits': 'import sys\nsys.excepthook = lambda *_: sys.exit(9)\n1 / 0',
  'a caught traceback': py`
    import traceback
    try: int("x")
    except ValueError: print(traceback.format_exc())
    try: open("missing")
    except OSError: print(traceback.format_exc())
  `,
  'the order of threads, atexit and finalizers': py`
    import atexit, threading, time, weakref
    class Loud:
        def __del__(self): print("finalizer")
    loud = Loud()
    weakref.finalize(loud, print, "weakref")
    atexit.register(print, "first registered")
    atexit.register(lambda: 1 / 0)
    atexit.register(print, "last registered")
    threading.Thread(target=lambda: (threading.main_thread().join(), print("thread"))).start()
    threading.Thread(target=time.sleep, args=[600], daemon=True).start()
    print(threading.current_thread().name, [thread.name for thread in threading.enumerate()])
  `,
  'an exception in a thread': 'import threading\nthreading.Thread(target=lambda: 1 / 0).start()',
  'a BOM and CRLF': '\ufeffprint("""é\r\nb""")\r\n',
  'a coding line': { 'main.py': Buffer.from('# coding: latin-1\nprint("café")', 'latin1') },
  'source that is not UTF-8': { 'main.py': Buffer.from('print("café")', 'latin1') },
  'UTF-8 by default': py`
    import sys
    with open("é.txt", "w") as file: file.write("한글")
    print(open("é.txt", "rb").read(), sys.stdout.encoding, sys.getfilesystemencoding())
    try: print("\ud800")
    except UnicodeEncodeError: print("refused")
  `,
  'the ways to reach stdout': py`
    import contextlib, io, os, sys
    sys.stdout.buffer.write("é\n".encode()); sys.stdout.flush()
    os.write(sys.stdout.fileno(), b"descriptor\n")
    sys.stdout.writelines(["a\n", "b\n"])
    with contextlib.redirect_stdout(io.StringIO()) as text: print("held")
    print(text.getvalue(), isinstance(sys.stdout, io.TextIOWrapper), sys.stdout.name)
    sys.stdout.reconfigure(encoding="ascii", errors="replace"); print("é")
    sys.stdout = io.TextIOWrapper(sys.stdout.detach(), "utf-8"); print("é, unflushed")
  `,
  'the ways to reach stdin': 'print(open(0).read().split())',
  'a duplicate of stdout': py`
    import os
    with os.fdopen(os.dup(1), "w", encoding="ascii", errors="replace") as duplicate:
        print("café", file=duplicate)
  `,
  'stdin opened with an encoding': 'print(open(0, encoding="latin-1").read())',
  'the call stack': py`
    import inspect, sys
    print(len(inspect.stack()), sys._getframe().f_back)
  `,
  'the maximum recursion depth': py`
    def measure_depth():
        try: return measure_depth() + 1
        except RecursionError: return 1
    print(measure_depth())
  `,
  'a low recursion limit': 'import sys; sys.setrecursionlimit(5); print("done")',
  'sys.last_value in an exit handler': py`
    import atexit, sys
    atexit.register(lambda: print(repr(sys.last_value)))
    1 / 0
  `,
  fileinput: 'import fileinput\nprint(list(fileinput.input("-")))\ninput()',
  'a closed stdout': 'import sys\nprint("a")\nsys.stdout.close()\nprint("b")',
  'packages and relative imports': {
    'main.py': py`
      import importlib, importlib.resources, runpy, shop.cart
      print(importlib.reload(shop.cart).TOTAL, runpy.run_module("shop.prices")["TEA"])
      print(importlib.resources.files("shop").joinpath("menu.txt").read_text())
    `,
    'shop/__init__.py': '',
    'shop/cart.py': 'from .prices import TEA\nTOTAL = 2 * TEA',
    'shop/prices.py': 'TEA = 3',
    'shop/menu.txt': 'tea',
  },
  'modules named like the library': {
    'main.py': 'import calendar, json, random, os\nprint(calendar.X, json.X, random.X, os.sep)',
    'calendar.py': 'X = 1',
    'json/__init__.py': 'X = 2',
    'random.py': 'X = 3',
    'os.py': 'raise SystemExit(1)',
  },
  'deep recursion': py`
    import functools, sys, threading
    def depth(n): return n and depth(n - 1) + 1
    try: depth(5000)
    except RecursionError: print("limit", sys.getrecursionlimit())
    sys.setrecursionlimit(200_000)
    print(depth(100_000))
    nested = functools.reduce(lambda inner, _: [inner], range(100_000), [])
    def show():
        try: repr(nested)
        except RecursionError: print("limit in C")
    show()
    threading.Thread(target=show).start()
  `,
  signals: py`
    import os, signal, time
    def ring(*_): raise TimeoutError
    signal.signal(signal.SIGALRM, ring)
    try:
        signal.setitimer(signal.ITIMER_REAL, 0.05)
        time.sleep(30)
    except TimeoutError: print("rang")
    try:
        os.kill(os.getpid(), signal.SIGINT)
        for _ in range(3000): time.sleep(0.01)
    except KeyboardInterrupt: print("interrupted")
  `,
};
