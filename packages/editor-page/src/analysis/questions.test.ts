import index from '../../generated/library-index.json';
import { Library } from './library';
import { inquire } from './questions';

const library = new Library(index);

const PROJECT = {
  '.packages/tables-1.0/tables/__init__.py': 'from .grid import render\n',
  '.packages/tables-1.0/tables/grid.py': 'def render(rows):\n    return ""\n',
  'helper.py':
    'from shop.cart import *\n\ndef greet(name, mark="!, "):\n    """Says hello."""\n    return f"Hi {name}"\n',
  'shop/__init__.py': 'from . import cart\nCURRENCY = "EUR"\n',
  'shop/cart.py':
    'from helper import *\n\nclass Cart:\n    def __init__(self, owner):\n        self.items = []\n',
  'shop/prices.py': 'VAT = 19\n',
};

/** Asks about the place marked `¦`, supplying files as the page does. */
function ask(question, marked, path = 'main.py') {
  const files = new Map();
  const inquiry = {
    question,
    path,
    files,
    offset: marked.indexOf('¦'),
    projectPaths: Object.keys(PROJECT),
  };
  for (;;) {
    const { answer, missing } = inquire(library, inquiry, marked.replace('¦', ''));
    if (missing.length === 0) return answer;
    for (const file of missing) files.set(file, PROJECT[file]);
  }
}

const labels = (marked, path?) => ask('suggestions', marked, path).list.map(({ label }) => label);

test.each([
  ['wh¦', 'while'],
  ['pri¦', 'print'],
  ['input_f¦', 'input_file_text'],
  ['größe = 1\ngr¦', 'größe'],
  ['def f(width, *rest):\n    for a, (b, count) in rest:\n        print(f"{c¦}")', 'count'],
  ['def f():\n    l¦\ndef later(): pass', 'later'],
  ['if (found := 1): fo¦', 'found'],
  ['[wo¦ for word in text]', 'word'],
  ['sorted(items, key=lambda entry: ent¦', 'entry'],
  ['print(1, se¦', 'sep='],
  ['import os, sql¦', 'sqlite3'],
  ['import urllib.¦', 'parse'],
  ['import hel¦', 'helper'],
  ['from shop.¦', 'prices'],
  ['import tab¦', 'tables'],
  ['import tables\ntables.render([]).¦', 'upper'],
  ['from os im¦', 'import'],
  ['from math import (\n    pi,\n    sq¦', 'sqrt'],
  ['from shop import ¦', 'CURRENCY'],
  ['from turtle import *\nforw¦', 'forward'],
  ['import os\nos.path.¦', 'join'],
  ['import turtle as t\npen = t.Turtle()\npen.¦', 'circle'],
  ['import sqlite3\nsqlite3.connect("a").cursor().execute("b").¦', 'fetchall'],
  ['from pathlib import Path\nfor p in (Path("a") / "b").iterdir():\n    p.¦', 'suffix'],
  ['with open("a") as f:\n    for line in f:\n        line.split()[0].¦', 'upper'],
  ['name = input()\nname = name.strip()\nname.¦', 'title'],
  ['input_file_text.¦', 'splitlines'],
  ['f"{1} b".¦', 'upper'],
  ['b"a".¦', 'decode'],
  ['seen = {1}\nseen.¦', 'discard'],
  ['ages = {\n    "a": 1,\n}\nages.¦', 'setdefault'],
  ['def f(names: list[str] | None):\n    names[0].¦', 'lower'],
  ['try: pass\nexcept OSError as error:\n    error.¦', 'errno'],
  ['import helper\nhelper.greet("a").¦', 'upper'],
  ['import shop\nshop.cart.Cart("me").items.¦', 'append'],
  ['from helper import Cart\nclass Big(Cart):\n    def f(self):\n        self.¦', 'items'],
  ['class A:\n    def go(self): pass\nclass B(A):\n    def f(self):\n        super().¦', 'go'],
  ['broken = (1,\nfine = []\nfine.¦', 'append'],
])('completes %j with %s', (marked, label) => expect(labels(marked)).toContain(label));

test.each([
  ['def f():\n    secret = 1\nsec¦', 'secret'],
  ['class A:\n    size = 1\n    def f(self):\n        si¦', 'size'],
  ['"""\nhidden = 1\n"""\nhid¦', 'hidden'],
  ['f(keyword=1)\nkeyw¦', 'keyword'],
  ['value = []\nvalue = "a"\nvalue.¦', 'append'],
  ['same = "a" == "b"\nsame.¦', 'upper'],
  ['import os as o¦', 'open'],
  ['def pri¦', 'print'],
  ['print(re¦', 'return'],
  ['import tkin¦', 'tkinter'],
  ['import math\nmath.¦', 'fma'],
])('does not complete %j with %s', (marked, label) => expect(labels(marked)).not.toContain(label));

test('imports are resolved from the importing file', () => {
  expect(labels('from . import ¦', 'shop/new.py')).toContain('prices');
  expect(labels('from .prices import ¦', 'shop/new.py')).toEqual(['VAT']);
  expect(labels('import prices\nprices.¦', 'shop/new.py')).toEqual(['VAT']);
});

test.each([
  'a = b\nb = a\na.¦',
  'class A(A, B): pass\nclass B(A, B): pass\nA().¦',
  'def f():\n    return f()\nf().¦',
  'import constructor\nconstructor.¦',
])('knows nothing, and says so, of %j', (marked) => expect(labels(marked)).toEqual([]));

test('a long file gives the names just typed and those far away', () => {
  const filler = Array.from(
    { length: 3000 },
    (_, number) => `def f${number}(a):\n    return a\n`,
  ).join('');
  labels(`${filler}def far_away(): pass\n¦`, 'long.py');
  const marked = `def here():\n    fresh = 1\n    fr¦\n${filler}def far_away(): pass\n`;
  expect(labels(marked, 'long.py')).toEqual(expect.arrayContaining(['fresh', 'far_away']));
});

test.each([
  ['zip(¦', '(*iterables, strict=False)', 'Yield tuples until an input is exhausted.'],
  ['", ".join(¦', '(iterable)', 'Concatenate any number of strings.'],
  ['from helper import greet\ngreet(¦', '(name, mark="!, ")', 'Says hello.'],
  ['class Point:\n    "A place."\n    x: int\n    y: int = 0\nPoint(¦', '(x, y)', 'A place.'],
])('gives the signature for %j', (marked, signature, summary) => {
  expect(ask('signature', marked)).toMatchObject({ signature, summary });
});

test.each([
  ['def f(a):\n    return a¦', { path: 'main.py', line: 1, column: 7 }],
  ['total¦ = 1', { path: 'main.py', line: 1, column: 1 }],
  ['from helper import Cart¦', { path: 'shop/cart.py', line: 3, column: 7 }],
  ['import shop.prices¦', { path: 'shop/prices.py', line: 1, column: 1 }],
  ['import helper\nhelper.Cart(1).items¦', { path: 'shop/cart.py', line: 5, column: 14 }],
  ['import os\nos.getcwd¦', null],
])('finds the definition in %j', (marked, place) =>
  expect(ask('definition', marked)).toEqual(place),
);
