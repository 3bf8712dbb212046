import { completeAnyWord } from '@codemirror/autocomplete';
import { css } from '@codemirror/lang-css';
import { html } from '@codemirror/lang-html';
import { javascript } from '@codemirror/lang-javascript';
import { json } from '@codemirror/lang-json';
import { markdown, markdownLanguage } from '@codemirror/lang-markdown';
import { bracketMatching, indentUnit, StreamLanguage } from '@codemirror/language';
import { css as cssMode } from '@codemirror/legacy-modes/mode/css';
import {
  javascript as javascriptMode,
  json as jsonMode,
} from '@codemirror/legacy-modes/mode/javascript';
import { html as htmlMode } from '@codemirror/legacy-modes/mode/xml';
import {
  Compartment,
  EditorState,
  type Extension,
  type StateEffect,
  type Text,
} from '@codemirror/state';
import type { EditorDocumentId } from '@coilpad/contracts';
import { identity } from '../document-state';
import { detectIndentUnit, INDENT_SAMPLE_LINES } from '../editing/indentation';
import { foldingByIndentation, foldingBySyntax } from '../gutters/folding';
import { mask } from '../python/scan';
import { python } from '../python/support';
import { browserCompletion } from './browser-completion';
import { paletteHighlighting } from './highlighter';
import { type LanguageName, languageOf } from './language-name';

/**
 * In characters. A syntax tree is built from the top, so in a longer file the text would stay
 * uncoloured for seconds after a jump. Those files get a tokenizer that starts where the view is.
 */
const SYNTAX_TREE_LIMIT = 200_000;

const parsed = [paletteHighlighting, bracketMatching(), foldingBySyntax];
const plain = [bracketMatching(), foldingByIndentation()];
const wordCompletion = [{ autocomplete: completeAnyWord }];
const tokenized = [paletteHighlighting, plain, EditorState.languageData.of(() => wordCompletion)];

const SUPPORT: Record<LanguageName, { usual: Extension; large?: Extension }> = {
  python: { usual: python },
  html: {
    usual: [html({ selfClosingTags: true }), browserCompletion, parsed],
    large: [StreamLanguage.define(htmlMode), tokenized],
  },
  css: { usual: [css(), parsed], large: [StreamLanguage.define(cssMode), tokenized] },
  javascript: {
    usual: [javascript(), browserCompletion, parsed],
    large: [StreamLanguage.define(javascriptMode), tokenized],
  },
  json: {
    usual: [json(), parsed],
    large: [StreamLanguage.define(jsonMode), paletteHighlighting, plain],
  },
  markdown: { usual: [markdown({ base: markdownLanguage }), parsed] },
  text: { usual: plain },
};

const compartment = new Compartment();

function getIndentUnit(path: string, text: Text): string {
  const language = languageOf(path);
  const sample = text.sliceString(0, text.line(Math.min(text.lines, INDENT_SAMPLE_LINES)).to);
  // An indented list under `Usage:` in a docstring is not a block.
  const code = language === 'python' ? mask(sample) : sample;
  const defaultUnit = ['python', 'text'].includes(language) ? '    ' : '  ';
  return detectIndentUnit(code.split('\n')) ?? defaultUnit;
}

function createLanguageSupport(doc: EditorDocumentId, path: string, text: Text): Extension {
  const { usual, large = usual } = SUPPORT[languageOf(path)];
  return [
    identity.of({ doc, path }),
    indentUnit.of(getIndentUnit(path, text)),
    text.length > SYNTAX_TREE_LIMIT ? large : usual,
  ];
}

/** A paste, a format or a reload can change how a file is indented, and how large it is. */
const followText = EditorState.transactionExtender.of((transaction) => {
  const { startState, newDoc, docChanged } = transaction;
  const byKey = ['input.type', 'input.indent', 'delete'].some((kind) =>
    transaction.isUserEvent(kind),
  );
  if (!docChanged || byKey) return null;
  const { doc, path } = startState.facet(identity);
  const wasLarge = startState.doc.length > SYNTAX_TREE_LIMIT;
  const isLarge = newDoc.length > SYNTAX_TREE_LIMIT;
  if (wasLarge === isLarge && getIndentUnit(path, newDoc) === startState.facet(indentUnit))
    return null;
  return { effects: compartment.reconfigure(createLanguageSupport(doc, path, newDoc)) };
});

/** Everything that depends on which file a document is. */
export function fileSupport(doc: EditorDocumentId, path: string, text: Text): Extension {
  return [compartment.of(createLanguageSupport(doc, path, text)), followText];
}

export function renaming(state: EditorState, path: string): StateEffect<unknown> {
  return compartment.reconfigure(createLanguageSupport(state.facet(identity).doc, path, state.doc));
}
