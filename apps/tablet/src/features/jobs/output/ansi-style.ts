import Anser from 'anser';

/** One of the theme's sixteen terminal colours by its number, or an exact colour. */
export type AnsiColor = number | string;

export interface AnsiStyle {
  color: AnsiColor | null;
  background: AnsiColor | null;
  /** Such as `bold`, `dim` and `underline`. */
  decorations: string[];
}

function applyCode(anser: Anser, sequence: string): Anser.AnserJsonEntry | undefined {
  return anser.ansiToJson(sequence).at(-1);
}

/** Anser's values for the sixteen standard colours, which each theme replaces with its own. */
const STANDARD_COLORS = Array.from(
  { length: 16 },
  (_, index) => applyCode(new Anser(), `\x1b[${index < 8 ? 30 + index : 82 + index}m`)?.fg,
);

function encodeColor(rgb: string | null): string {
  if (!rgb) return '';
  const index = STANDARD_COLORS.indexOf(rgb);
  return index < 0 ? `rgb(${rgb})` : String(index);
}

function decodeColor(text: string | undefined): AnsiColor | null {
  if (!text) return null;
  return text.startsWith('rgb') ? text : Number(text);
}

/**
 * Follows a run's colour codes. Each call gives the style now in force as
 * `colour|background|decorations`, which is cheap to compare and to store, or undefined for none.
 */
export function createStyleTracker(): (sequence: string) => string | undefined {
  const anser = new Anser();
  return (sequence) => {
    const entry = applyCode(anser, sequence);
    if (!entry?.was_processed) return undefined;
    return `${encodeColor(entry.fg)}|${encodeColor(entry.bg)}|${entry.decorations.join(' ')}`;
  };
}

export function decodeStyle(style: string): AnsiStyle {
  const [color, background, decorations = ''] = style.split('|');
  return {
    color: decodeColor(color),
    background: decodeColor(background),
    decorations: decorations.split(' '),
  };
}
