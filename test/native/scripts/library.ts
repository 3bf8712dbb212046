import { py } from '../support';

/** Scripts that use the parts of the library that keep state, or look at the main module. */
export const LIBRARY_SCRIPTS: Record<string, string> = {
  asyncio: py`
    import asyncio
    async def main():
        async with asyncio.TaskGroup() as group:
            task = group.create_task(asyncio.to_thread(sum, [1, 2]))
        try: await asyncio.wait_for(asyncio.sleep(30), 0.01)
        except TimeoutError: print(task.result(), task.get_name())
    asyncio.run(main())
  `,
  'an event loop left open': py`
    import asyncio
    loop = asyncio.new_event_loop()
    asyncio.set_event_loop(loop)
    loop.create_task(asyncio.sleep(600))
    print(loop.run_until_complete(asyncio.sleep(0.01, "done")))
  `,
  'an executor left open': py`
    import threading, time
    from concurrent.futures import ThreadPoolExecutor
    pool = ThreadPoolExecutor(2)
    print(list(pool.map(abs, [-1, -2])))
    pool.submit(lambda: (time.sleep(0.05), print("late")))
  `,
  'pickled dataclasses and enums': py`
    import copy, dataclasses, datetime, decimal, enum, pickle, re, typing
    Size = enum.Enum("Size", "S M")
    @dataclasses.dataclass(frozen=True, slots=True)
    class Order:
        size: "Size"
        more: tuple
    order = Order(Size.M, (datetime.date(2024, 2, 29), decimal.Decimal("1.10"), re.compile("a")))
    print(pickle.loads(pickle.dumps(order)), copy.deepcopy(order) == order)
    print(typing.get_type_hints(Order))
  `,
  'built-ins that the runner wraps': py`
    import copy, os, pickle, time
    class Files: opener = open
    print(open, pickle.loads(pickle.dumps([open, time.sleep])), copy.deepcopy(os.open) is os.open)
    print(Files().opener(file="main.py", mode="rb").read(6))
    try: os.remove("")
    except OSError as error: print(error)
  `,
  logging: py`
    import logging, sys
    logging.basicConfig(stream=sys.stdout, level="INFO", format="%(filename)s:%(lineno)d %(message)s")
    logging.getLogger("shop").info("open")
  `,
  warnings: py`
    import sys, warnings
    sys.stderr = sys.stdout
    for _ in range(2): warnings.warn("old", DeprecationWarning)
  `,
  'unittest.main()': py`
    import sys, unittest
    from unittest import mock
    class Tests(unittest.TestCase):
        def test_fails(self): self.assertEqual(1, 2)
        @mock.patch("builtins.open", mock.mock_open(read_data="mocked"))
        def test_mock(self): print(open("any").read())
    unittest.main(argv=sys.argv[:1])
  `,
  doctest: '"""\n>>> 1 + 1\n3\n"""\nimport doctest\nprint(doctest.testmod())',
  argparse: py`
    import argparse
    parser = argparse.ArgumentParser()
    parser.add_argument("--top", type=int)
    print(parser.parse_args(), parser.format_usage())
    parser.parse_args(["--wrong"])
  `,
  sqlite3: py`
    import sqlite3
    with sqlite3.connect("shop.db") as db:
        db.row_factory = sqlite3.Row
        db.create_function("twice", 1, lambda n: 2 * n)
        db.executescript("create table t(n); insert into t values (21); attach 'more.db' as more")
        db.execute("attach ? as bound", ["bound.db"])
        db.execute("vacuum into 'copy.db'")
        print(dict(db.execute("select twice(n) as n from t").fetchone()), type(db))
  `,
  'a finalizer that uses a younger object': py`
    import gc
    class Database:
        def __del__(self): print("database closed")
    class Store:
        def __del__(self): print("store saved")
    store = Store()
    gc.collect(0)
    store.database = Database()
  `,
  'dates and zones': py`
    from datetime import datetime
    from zoneinfo import ZoneInfo
    noon = datetime.strptime("31 Mar 2024 12", "%d %b %Y %H").replace(tzinfo=ZoneInfo("Europe/Paris"))
    print(noon.astimezone(ZoneInfo("Asia/Tokyo")))
  `,
  numbers: py`
    import decimal, fractions, numbers, random, statistics
    random.seed(1)
    print(decimal.Decimal(1) / 7, isinstance(decimal.Decimal(1), numbers.Number), random.random())
    print(decimal.Decimal("0.5") == fractions.Fraction(1, 2), statistics.stdev([1, 2, 4]))
  `,
  tempfile: py`
    import os, pathlib, tempfile
    with tempfile.TemporaryDirectory() as folder:
        pathlib.Path(folder, "a/b").mkdir(parents=True)
    with tempfile.TemporaryFile() as file, tempfile.NamedTemporaryFile() as named:
        print(file.write(b"ab"), os.path.exists(named.name), os.path.exists(folder))
    print(open(os.devnull, "r+").writable())
  `,
  archives: py`
    import os, pathlib, shelve, shutil
    pathlib.Path("in").mkdir(); pathlib.Path("in/a.txt").write_text("a")
    for kind in ("zip", "gztar", "xztar"):
        shutil.unpack_archive(shutil.make_archive("out", kind, "in"), kind)
        print(os.listdir(kind))
    with shelve.open("store") as store: store["a"] = [1]; print(dict(store))
  `,
  'text formats': py`
    import csv, hashlib, json, mimetypes, sys, tomllib, xml.etree.ElementTree as tree
    csv.writer(sys.stdout).writerow(["a,b", 1])
    print(json.dumps(tomllib.loads("a = 'é'")), tree.fromstring("<a b='1'/>").attrib)
    print(mimetypes.guess_type("a.png"), hashlib.sha256("é".encode("cp1252")).hexdigest())
    print("日本".encode("shift_jis"), "\N{SNOWMAN}")
  `,
  introspection: py`
    import cProfile, inspect, platform, timeit, uuid
    def f():
        "Says little."
    print(inspect.getsource(f), timeit.timeit(f, number=1) > 0, cProfile.Profile().runcall(abs, -1))
    print(platform.platform().startswith(("Linux", "macOS")), uuid.uuid1().version)
    help(f)
  `,
};
