/** How far one logged value is spelled out: levels, items in each, and items in all. */
const MAX_DEPTH = 4;
const MAX_ITEMS = 100;
const MAX_TOTAL_ITEMS = 500;
/** Characters of a string inside an object. */
const MAX_STRING = 500;
/** Characters up to which an object stays on one line. */
const LINE_WIDTH = 60;

function describeNode(node: Node): string {
  if (!(node instanceof Element)) return `${node.nodeName} ${node.nodeValue ?? ''}`.trim();
  const attributes = node
    .getAttributeNames()
    .map((name) => ` ${name}="${node.getAttribute(name)}"`)
    .join('');
  const content = node.childElementCount > 0 ? '…' : node.textContent.slice(0, LINE_WIDTH);
  return `<${node.localName}${attributes}>${content}</${node.localName}>`;
}

function describeLeaf(value: unknown): string | null {
  if (typeof value === 'string') {
    return JSON.stringify(value.length > MAX_STRING ? `${value.slice(0, MAX_STRING)}…` : value);
  }
  if (typeof value === 'bigint') return `${value}n`;
  if (typeof value === 'function') return `function ${value.name}()`;
  if (typeof value !== 'object' || !value) return Object.is(value, -0) ? '-0' : String(value);
  if (value instanceof Error || value instanceof RegExp || value instanceof URL) return `${value}`;
  if (value instanceof Date) return value.toJSON() ?? 'Invalid Date';
  return value instanceof Node ? describeNode(value) : null;
}

function enclose(open: string, items: string[], close: string): string {
  const line = items.join(', ');
  const isSimpleList = close === ']' && !/[{[]/.test(line);
  if (line.length > LINE_WIDTH && !isSimpleList) {
    return `${open}\n  ${items.join(',\n').replaceAll('\n', '\n  ')}\n${close}`;
  }
  return close === '}' && line ? `${open} ${line} ${close}` : open + line + close;
}

/** Describes any value as readable text. It runs no getter and consumes no iterator. */
function inspect(root: unknown): string {
  let budget = MAX_TOTAL_ITEMS;

  function list<Item>(
    items: Iterable<Item>,
    count: number,
    show: (item: Item) => string,
  ): string[] {
    const shown: string[] = [];
    for (const item of items) {
      if (shown.length >= MAX_ITEMS || budget <= 0) break;
      budget -= 1;
      shown.push(show(item));
    }
    return count > shown.length ? [...shown, `… ${count - shown.length} more`] : shown;
  }

  function describe(value: unknown, parents: unknown[]): string {
    const leaf = describeLeaf(value);
    if (leaf !== null) return leaf;
    if (parents.includes(value)) return '[Circular]';
    const name: string = Object.getPrototypeOf(value)?.constructor?.name ?? 'Object';
    if (parents.length >= MAX_DEPTH) return `[${name}]`;
    const label = name === 'Object' || name === 'Array' ? '' : `${name} `;
    const child = (item: unknown): string => describe(item, [...parents, value]);

    if (value instanceof Map) {
      const pairs = list(value, value.size, ([key, item]) => `${child(key)} => ${child(item)}`);
      return enclose(`${label}{`, pairs, '}');
    }
    if (value instanceof Set) return enclose(`${label}{`, list(value, value.size, child), '}');
    const object = value as Iterable<unknown> & { length?: unknown };
    if (Symbol.iterator in object && typeof object.length === 'number') {
      return enclose(`${label}[`, list(object, object.length, child), ']');
    }
    const keys = Object.keys(object);
    const fields = list(keys, keys.length, (key) => {
      const field = Object.getOwnPropertyDescriptor(object, key);
      const shownKey = /^[\p{L}\d_$]+$/u.test(key) ? key : JSON.stringify(key);
      return `${shownKey}: ${field?.get ? '[Getter]' : child(field?.value)}`;
    });
    return enclose(`${label}{`, fields, '}');
  }

  try {
    return describe(root, []);
  } catch {
    // Another frame's window and a revoked proxy refuse every question.
    return '[Unreadable object]';
  }
}

/** Joins the arguments of a console call, following `%s` and its kin in the first. */
export function formatValues(values: unknown[]): string {
  const plain = (value: unknown): string => (typeof value === 'string' ? value : inspect(value));
  const [first, ...rest] = values;
  if (typeof first !== 'string' || rest.length === 0) return values.map(plain).join(' ');
  const opening = first.replace(/%[sdifoOc%]/g, (mark) => {
    if (mark === '%%') return '%';
    if (rest.length === 0) return mark;
    const text = plain(rest.shift());
    if (mark === '%d' || mark === '%i') return `${parseInt(text, 10)}`;
    if (mark === '%f') return `${parseFloat(text)}`;
    return mark === '%c' ? '' : text;
  });
  return [opening, ...rest.map(plain)].join(' ');
}
