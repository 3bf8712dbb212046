import { utf8fromString, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import * as v from 'valibot';
import { getServices, writeAtomically } from '../../../services';
import { Scrollback, type Output } from './scrollback';
import { spanSchema } from './span';

const VERSION = 1;

/** The file holds one entry a line, so that a crash can tear only the last. */
const entrySchema = v.object({
  version: v.literal(VERSION),
  /** Output came before this entry that the file no longer holds. */
  truncated: v.boolean(),
  /** Continues the entries before it. */
  spans: v.array(spanSchema),
  /** The cursor's line and any below it, which the next entry replaces. */
  line: v.array(spanSchema),
});
const lineSchema = v.pipe(v.string(), v.parseJson(), entrySchema);

type Entry = Omit<v.InferOutput<typeof entrySchema>, 'version'>;

function encode(entry: Entry): Uint8Array {
  return utf8fromString(`${JSON.stringify({ version: VERSION, ...entry })}\n`);
}

/** Resolves to the number of bytes added. */
export async function appendToOutputFile(path: string, entry: Entry): Promise<number> {
  const bytes = encode(entry);
  await getServices().files.append(path, bytes);
  return bytes.length;
}

export function replaceOutputFile(path: string, entry: Entry): Promise<void> {
  return writeAtomically(path, encode(entry));
}

/** A job that printed nothing has no file. */
export async function readOutputFile(path: string): Promise<Output> {
  const { files } = getServices();
  const text = (await files.stat(path)) ? utf8toStringLoose(await files.read(path)) : '';
  const scrollback = new Scrollback();
  let line: Entry['line'] = [];
  let truncated = false;
  for (const stored of text.split('\n').slice(0, -1)) {
    const entry = v.safeParse(lineSchema, stored);
    if (entry.success) {
      entry.output.spans.forEach((span) => scrollback.add(span));
      line = entry.output.line;
      truncated ||= entry.output.truncated;
    } else {
      const notice = 'Part of this output is damaged, or was saved by a newer Coilpad.\n';
      scrollback.add({ stream: 'system', text: notice, t: 0, style: '' });
    }
  }
  const output = scrollback.getTail(line);
  return { ...output, truncated: truncated || output.truncated };
}
