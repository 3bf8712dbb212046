import * as v from 'valibot';
import type { EditorRequestName, EditorRequests, MessageFromEditorPage } from '@coilpad/contracts';

const count = v.pipe(v.number(), v.integer(), v.minValue(0));
const place = { line: count, column: count };
const cursor = v.tuple([count, count, count, count]);

/** A response's result is checked later, against the request that it answers. */
export type PageMessage =
  | Exclude<MessageFromEditorPage, { type: 'response' }>
  | { type: 'response'; id: number; result: unknown };

const pageMessage: v.GenericSchema<string, PageMessage> = v.pipe(
  v.string(),
  v.parseJson(),
  v.variant('type', [
    v.object({
      type: v.literal('change'),
      doc: count,
      version: count,
      changes: v.array(v.tuple([count, count, v.string()])),
      cursor,
    }),
    v.object({ type: v.literal('cursor'), doc: count, cursor }),
    v.object({ type: v.literal('scroll'), doc: count, top: count }),
    v.object({ type: v.literal('ready') }),
    v.object({ type: v.literal('response'), id: count, result: v.unknown() }),
    v.object({ type: v.literal('failure'), id: count, message: v.string() }),
    v.object({ type: v.literal('focus'), focused: v.boolean() }),
    v.object({ type: v.literal('shortcut'), id: v.string() }),
    v.object({ type: v.literal('fontSize'), fontSize: v.number() }),
    v.object({ type: v.literal('checked'), doc: count, errors: count, warnings: count }),
    v.object({
      type: v.literal('breakpoints'),
      doc: count,
      breakpoints: v.array(v.object({ line: count, condition: v.optional(v.string()) })),
    }),
    v.object({ type: v.literal('editBreakpoint'), doc: count, line: count }),
    v.object({ type: v.literal('readFile'), id: count, path: v.string() }),
    v.object({ type: v.literal('openLocation'), path: v.string(), ...place }),
    v.object({ type: v.literal('lookUp'), word: v.string() }),
    v.object({
      type: v.literal('notice'),
      tone: v.picklist(['info', 'error']),
      message: v.string(),
    }),
  ]),
);

export type ResultOf<Name extends EditorRequestName> = EditorRequests[Name]['result'];

const results: { [Name in EditorRequestName]: v.GenericSchema<unknown, ResultOf<Name>> } = {
  flush: v.null(),
  insert: v.null(),
  replace: v.boolean(),
  text: v.object({ text: v.string(), version: count }),
  wordAtCursor: v.nullable(v.string()),
  outline: v.array(
    v.object({
      name: v.string(),
      kind: v.picklist(['class', 'function', 'variable', 'heading', 'element', 'rule']),
      depth: count,
      ...place,
    }),
  ),
  problems: v.array(
    v.object({
      id: count,
      severity: v.picklist(['error', 'warning']),
      message: v.string(),
      fix: v.nullable(v.string()),
      ...place,
    }),
  ),
  applyFix: v.boolean(),
  search: v.array(
    v.object({
      path: v.string(),
      matches: v.array(
        v.object({
          from: count,
          to: count,
          before: v.string(),
          text: v.string(),
          after: v.string(),
          replacement: v.optional(v.string()),
          ...place,
        }),
      ),
    }),
  ),
};

/** Null for anything that the protocol does not describe. */
export function parsePageMessage(text: string): PageMessage | null {
  const parsed = v.safeParse(pageMessage, text);
  return parsed.success ? parsed.output : null;
}

/** Throws unless `result` has the shape that the request promises. */
export function parseResult<Name extends EditorRequestName>(
  name: Name,
  result: unknown,
): ResultOf<Name> {
  return v.parse(results[name], result, { message: 'The editor gave an unreadable answer.' });
}
