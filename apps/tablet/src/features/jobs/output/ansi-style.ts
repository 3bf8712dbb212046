import Anser from 'anser';

/** The parameters of one colour code that sets a whole look, such as `38;5;2;1`. Empty for none. */
export type Style = string;

/** One of the theme's sixteen terminal colours by its number, or an exact colour. */
type AnsiColor = number | string;

export interface AnsiLook {
  color: AnsiColor | null;
  background: AnsiColor | null;
  decorations: Anser.DecorationName[];
}

const DECORATION_CODES: Partial<Record<Anser.DecorationName, number>> = {
  bold: 1,
  dim: 2,
  underline: 4,
  reverse: 7,
  strikethrough: 9,
};

/** Changes of style that are remembered. Most programs repeat a handful; a gradient never does. */
const MOST_REMEMBERED = 2000;

const anser = new Anser();
const changes = new Map<Style, Map<string, Style>>();
let changeCount = 0;

function read(parameters: string): Anser.AnserJsonEntry {
  return anser.processChunkJson(`0;${parameters}m`, {}, true);
}

/** Anser's values for the sixteen standard colours, which each theme replaces with its own. */
const STANDARD_COLORS = Array.from(
  { length: 16 },
  (_, index) => read(String(index < 8 ? 30 + index : 82 + index)).fg,
);

function encodeColor(code: number, rgb: string | null): string[] {
  if (!rgb) return [];
  const index = STANDARD_COLORS.indexOf(rgb);
  return [index < 0 ? `${code};2;${rgb.replaceAll(', ', ';')}` : `${code};5;${index}`];
}

function decodeColor(rgb: string | null): AnsiColor | null {
  if (!rgb) return null;
  const index = STANDARD_COLORS.indexOf(rgb);
  return index < 0 ? `rgb(${rgb})` : index;
}

/** The style after a colour code with these parameters. */
export function changeStyle(style: Style, parameters: string): Style {
  const remembered = changes.get(style)?.get(parameters);
  if (remembered !== undefined) return remembered;
  const { fg, bg, decorations } = read(`${style};${parameters}`);
  const codes = decorations.flatMap((name) => DECORATION_CODES[name] ?? []);
  const changed = [...encodeColor(38, fg), ...encodeColor(48, bg), ...codes].join(';');
  if (++changeCount % MOST_REMEMBERED === 0) changes.clear();
  changes.set(style, (changes.get(style) ?? new Map<string, Style>()).set(parameters, changed));
  return changed;
}

export function decodeStyle(style: Style): AnsiLook {
  const { fg, bg, decorations } = read(style);
  return { color: decodeColor(fg), background: decodeColor(bg), decorations };
}
