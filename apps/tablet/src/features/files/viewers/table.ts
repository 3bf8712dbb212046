import Papa from 'papaparse';

/** In order of preference: commas are the likeliest to be part of a value, as in `1,5`. */
const SEPARATORS = ['\t', ';', ','] as const;

export type Separator = (typeof SEPARATORS)[number];

/** Parsing holds up the screen, so a table stops at whichever of these comes first. */
const MAX_ROWS = 10_000;
const MAX_CHARACTERS = 1_000_000;

/** Every column of a visible row is drawn, on screen or not. */
export const MAX_COLUMNS = 50;

/** The rows that decide the separator and the columns' widths. */
const SAMPLE_ROWS = 100;

/** Single-valued rows above the header are its title, if there are no more than this. */
const MAX_TITLE_ROWS = 10;

/** Excel reads such a first line as naming the separator. */
const SEPARATOR_LINE = /^"?sep=([,;\t])"?\n/i;

const NUMBER = /^[-+−(]?[$€£]?\d[\d.,' \u00a0]*(e[-+]?\d+)?[%€)]?$/i;

export interface Column {
  name: string;
  /** The characters in its longest sampled value. */
  length: number;
  numeric: boolean;
}

export interface Table {
  separator: Separator;
  titles: string[];
  columns: Column[];
  /** Values exactly as written. Empty rows are left out. */
  rows: string[][];
  /** The text goes on after the last row. */
  cut: boolean;
  /** The first row, counted from 1, whose quotes do not pair up. The header is row 0. */
  misquotedRow: number | null;
}

function isFilled(value: string): boolean {
  return value.trim() !== '';
}

/** Removes spaces before a quoted field, as in `1, "a, b"`, which Papa Parse would split. */
function trimQuotedFields(text: string, delimiter: Separator): string {
  const quotedField = new RegExp(`(^|${delimiter}) *((?:"[^"]*")+)(?= *(?:${delimiter}|$))`, 'gm');
  return text.replace(quotedField, '$1$2');
}

function parseRows(
  text: string,
  delimiter: Separator,
  maxRows: number,
): Papa.ParseResult<string[]> {
  const options = { delimiter, newline: '\n', preview: maxRows, fastMode: false } as const;
  return Papa.parse<string[]>(text, options);
}

/** How many sampled rows a separator splits into one same number of values, less its errors. */
function scoreSeparator(text: string, separator: Separator): number {
  const { data, errors } = parseRows(trimQuotedFields(text, separator), separator, SAMPLE_ROWS);
  const widths = data.map((row) => row.length).filter((width) => width > 1);
  const agreeing = widths.map((width) => widths.filter((other) => other === width).length);
  return Math.max(0, Math.max(0, ...agreeing) - (errors.length > 0 ? 0.5 : 0));
}

function detectSeparator(text: string): Separator {
  const scores = SEPARATORS.map((separator) => scoreSeparator(text, separator));
  const best = Math.max(...scores);
  return (best > 0 && SEPARATORS[scores.indexOf(best)]) || ',';
}

function describeColumns(header: string[], rows: string[][]): Column[] {
  const usedWidth = (row: string[]): number =>
    row.reduce((width, value, index) => (value === '' ? width : index + 1), 0);
  const length = rows.reduce((widest, row) => Math.max(widest, usedWidth(row)), usedWidth(header));
  const sample = rows.slice(0, SAMPLE_ROWS);
  return Array.from({ length }, (_, index) => {
    const name = header[index] ?? '';
    const sampled = index < MAX_COLUMNS ? sample : [];
    const values = sampled.map((row) => row[index] ?? '').filter(isFilled);
    return {
      name,
      length: Math.max(name.length, ...values.map((value) => value.length)),
      numeric: values.length > 0 && values.every((value) => NUMBER.test(value.trim())),
    };
  });
}

/** Reads CSV or TSV text whose lines end in LF. The separator is worked out unless it is given. */
export function readTable(text: string, chosen?: Separator): Table {
  const [declaration = '', declared] = SEPARATOR_LINE.exec(text) ?? [];
  const isLong = text.length > MAX_CHARACTERS;
  const end = isLong ? text.lastIndexOf('\n', MAX_CHARACTERS) + 1 || MAX_CHARACTERS : text.length;
  const body = text.slice(declaration.length, end);
  const separator = chosen ?? (declared as Separator | undefined) ?? detectSeparator(body);
  const trimmedBody = trimQuotedFields(body, separator);
  const { data, errors, meta } = parseRows(trimmedBody, separator, MAX_ROWS + 1);

  const filled = data.filter((row) => row.some(isFilled));
  const firstWide = filled.findIndex((row) => row.slice(1).some(isFilled));
  const headerIndex = firstWide > 0 && firstWide <= MAX_TITLE_ROWS ? firstWide : 0;
  const rows = filled.slice(headerIndex + 1);
  const misquoted = data[errors[0]?.row ?? -1];
  return {
    separator,
    titles: filled.slice(0, headerIndex).map(([title = '']) => title),
    columns: describeColumns(filled[headerIndex] ?? [], rows),
    rows,
    cut: isLong || (meta.truncated && isFilled(trimmedBody.slice(meta.cursor))),
    misquotedRow: misquoted ? rows.indexOf(misquoted) + 1 : null,
  };
}
