import { NAME, OPENERS, splitOutside } from '../python/structure';
import { bracketed } from './bindings';
import type { Entity } from './entity';

export interface Surroundings {
  lookUp(name: string): Entity | null;
  /** A value of a built-in type. */
  builtin(type: string): Entity | null;
}

const ATOM = new RegExp(String.raw`^(?:${NAME}|\d[\d_]*(?:\.\d+)?)`, 'u');
const ATTRIBUTE = new RegExp(String.raw`^\s*\.\s*(${NAME})`, 'u');
/** A masked string with the fields of an f-string in it, which never begin with a dot or a space. */
const STRING = /^(["'])\1*(?:[^.\s"',)\]}[+*%][^"']*\1+)*/;
/** What may follow a value without making the whole a value of another type. */
const KEEPS_TYPE = /^\s*($|[)\]}:+*%/]|(if|for|or)\b)/;
/** Brackets inside brackets that are still read for the type of what they hold. */
const NESTING_LIMIT = 8;

function holding(container: Entity | null, item: () => Entity | null): Entity | null {
  return container && { ...container, item };
}

function display(
  opener: string,
  inside: string,
  around: Surroundings,
  nesting: number,
): Entity | null {
  const parts = splitOutside(inside, ',');
  const first = (): Entity | null => evaluate(parts[0]?.text ?? '', around, nesting + 1);
  const isEmpty = inside.trim() === '';
  if (opener === '[') return holding(around.builtin('list'), first);
  if (opener === '{') {
    const isDictionary = isEmpty || /^\s*\*\*/.test(inside) || splitOutside(inside, ':').length > 1;
    return holding(around.builtin(isDictionary ? 'dict' : 'set'), first);
  }
  if (isEmpty || parts.length > 1) return holding(around.builtin('tuple'), first);
  return /\sfor\s/.test(inside) ? null : first();
}

/** The value that an expression begins with, and the length of its text. */
function atomOf(code: string, around: Surroundings, nesting: number): [Entity | null, number] {
  const string = STRING.exec(code);
  if (string) return [around.builtin(string[1] === '"' ? 'str' : 'bytes'), string[0].length];
  if (code !== '' && OPENERS.includes(code.charAt(0))) {
    const inside = bracketed(code, 0);
    return [display(code.charAt(0), inside, around, nesting), inside.length + 2];
  }
  const word = ATOM.exec(code)?.[0];
  if (!word) return [null, 0];
  const isNumber = /^\d/.test(word);
  return [
    isNumber ? around.builtin(word.includes('.') ? 'float' : 'int') : around.lookUp(word),
    word.length,
  ];
}

function subscript(value: Entity, index: string): Entity | null {
  if (splitOutside(index, ':').length > 1) return value;
  // A mapping's items are its keys, and a tuple's differ by place.
  return value.member('keys') || value.libraryName === 'tuple' ? null : value.item();
}

/** What a masked expression evidently stands for; null rather than a guess. */
export function evaluate(expression: string, around: Surroundings, nesting = 0): Entity | null {
  if (nesting > NESTING_LIMIT) return null;
  let rest = expression.replace(/^\s*(await\s+)?/, '');
  let [value, length] = atomOf(rest, around, nesting);
  while (value) {
    rest = rest.slice(length);
    const attribute = ATTRIBUTE.exec(rest);
    if (attribute) {
      [value, length] = [value.member(attribute[1] ?? ''), attribute[0].length];
    } else if (rest.startsWith('(') || rest.startsWith('[')) {
      const inside = bracketed(rest, 0);
      [value, length] = [
        rest.startsWith('(') ? value.call() : subscript(value, inside),
        inside.length + 2,
      ];
    } else {
      return KEEPS_TYPE.test(rest) ? value : null;
    }
  }
  return null;
}

/** A value of the type that an annotation names, such as `Path`, `list[str]` or `str | None`. */
export function instanceOf(annotation: string, around: Surroundings): Entity | null {
  const type = splitOutside(annotation, '|').find(({ text }) => text.trim() !== 'None')?.text ?? '';
  const opener = type.indexOf('[');
  if (opener < 0) return evaluate(type, around)?.call() ?? null;
  const first = splitOutside(bracketed(type, opener), ',')[0]?.text ?? '';
  const generic = type.slice(0, opener);
  if (/\b(Optional|Final|ClassVar|Annotated)$/.test(generic)) return instanceOf(first, around);
  return holding(instanceOf(generic, around), () => instanceOf(first, around));
}
