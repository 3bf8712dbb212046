import {
  type CompletionContext,
  type CompletionResult,
  snippetCompletion,
} from '@codemirror/autocomplete';
import { askAnalysis } from './analysis-link';
import { stretchAt } from './context';
import { nameAtEnd } from './structure';

const SNIPPETS = Object.entries({
  class: 'class ${Name}:\n\tdef __init__(self):\n\t\t${pass}',
  def: 'def ${name}(${}):\n\t${pass}',
  for: 'for ${item} in ${items}:\n\t${pass}',
  if: 'if ${condition}:\n\t${pass}',
  main: 'if __name__ == "__main__":\n\t${main()}',
  try: 'try:\n\t${pass}\nexcept ${Exception} as error:\n\t${print(error)}',
  while: 'while ${condition}:\n\t${pass}',
  with: 'with open(${path}) as ${file}:\n\t${pass}',
}).map(([label, template]) =>
  snippetCompletion(template, {
    label,
    type: 'keyword',
    detail: `${template.replace(/\n[^]*|\$\{|\}/g, '')} …`,
  }),
);

export async function completePython({
  state,
  pos,
  explicit,
}: CompletionContext): Promise<CompletionResult | null> {
  const line = state.doc.lineAt(pos);
  const typed = nameAtEnd(line.text.slice(0, pos - line.from));
  const from = pos - typed.length;
  const isWanted = explicit || typed !== '' || line.text[from - line.from - 1] === '.';
  if (!isWanted || /^\d/.test(typed) || stretchAt(state, pos) !== 'code') return null;
  if (/(^|[^\w.])\d+\.$/.test(state.sliceDoc(Math.max(line.from, from - 20), from))) return null;

  const { list, isWhole, startsStatement } = await askAnalysis(state, 'suggestions', pos);
  return {
    from,
    options: startsStatement ? [...list, ...SNIPPETS] : list,
    validFor: (text) =>
      isWhole &&
      text.startsWith(typed) &&
      text === nameAtEnd(text) &&
      text.startsWith('_') === typed.startsWith('_'),
  };
}
