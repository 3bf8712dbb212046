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

/** Size limit of `transitionCache`. Most programs repeat a few styles; a gradient repeats none. */
const MAX_CACHED_TRANSITIONS = 2000;
const SGR_RESET = '0';

const anser = new Anser();
const transitionCache = new Map<Style, Map<string, Style>>();
let cacheMissCount = 0;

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

/** Returns `style` after an SGR sequence with `parameters`. */
export function changeStyle(style: Style, parameters: string): Style {
  if (parameters === SGR_RESET) return '';
  const cachedStyle = transitionCache.get(style)?.get(parameters);
  if (cachedStyle !== undefined) return cachedStyle;
  const { fg, bg, decorations } = read(`${style};${parameters}`);
  const codes = decorations.flatMap((name) => DECORATION_CODES[name] ?? []);
  const nextStyle = [...encodeColor(38, fg), ...encodeColor(48, bg), ...codes].join(';');
  if (++cacheMissCount % MAX_CACHED_TRANSITIONS === 0) transitionCache.clear();
  const transitions = transitionCache.get(style) ?? new Map<string, Style>();
  transitionCache.set(style, transitions.set(parameters, nextStyle));
  return nextStyle;
}

export function decodeStyle(style: Style): AnsiLook {
  const { fg, bg, decorations } = read(style);
  return { color: decodeColor(fg), background: decodeColor(bg), decorations };
}
