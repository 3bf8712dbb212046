import type { LucideIcon } from 'lucide-react-native';

export interface RowKey {
  /** The accessible name, and what the key shows unless it has an icon. */
  label: string;
  icon?: LucideIcon;
  onPress(): unknown;
  /** Offered on a long press. */
  related?: RowKey[];
}

/** Each entry is a key's symbol, then its related symbols, with spaces between. */
const PYTHON = [
  ': ; ->',
  '( )',
  '" \' """',
  '= == != +=',
  '_ __ @',
  '[ ]',
  '{ }',
  '. ,',
  '# \\ | &',
  '+ - * / % **',
  '< > <= >=',
];
const HTML = ['< </ <!--', '> />', '/ \\', '= -', '" \'', '! & ;', '# . :', '{ }', '( )'];
const CSS = ['{ }', ': ::', '; !', '. ,', '# @', '- -- + *', '% /', '( )', '" \'', '> ~ [ ]'];
const SCRIPT = [
  '( )',
  '{ }',
  '; :',
  '= => === !==',
  '\' " `',
  '[ ]',
  '. , ?.',
  '+ - * / %',
  '< > <= >=',
  '! && || ?',
  '$ _ \\',
];
const JSON_DATA = ['{ }', '[ ]', '" \\', ':', ',', '- .'];
const PROSE = ['# ## ###', '- + >', '* ** _', '` ```', '[ ]', '( )', ', ; :', '" \'', '/ | \\'];

const SYMBOLS = new Map(
  Object.entries({
    py: PYTHON,
    html: HTML,
    htm: HTML,
    svg: HTML,
    xml: HTML,
    css: CSS,
    js: SCRIPT,
    mjs: SCRIPT,
    json: JSON_DATA,
  }),
);

/** The symbols that a language needs most, for a file extension such as `py`. */
export function symbolKeys(extension: string, type: (symbol: string) => void): RowKey[] {
  const keyFor = (symbol: string): RowKey => ({ label: symbol, onPress: () => type(symbol) });
  return (SYMBOLS.get(extension) ?? PROSE).map((group) => {
    const [symbol = '', ...related] = group.split(' ');
    return { ...keyFor(symbol), related: related.map(keyFor) };
  });
}
