import { EditorState, type Extension, type Line, Prec } from '@codemirror/state';
import { breakpointGutter } from '../gutters/breakpoints';
import { foldingByIndentation } from '../gutters/folding';
import { analysisWarmUp } from './analysis-link';
import { pythonBracketMatching } from './brackets';
import { completePython } from './completion';
import { carriedInto, checkpoints } from './context';
import { pythonHighlighting } from './highlight';
import { pythonIndentation, REINDENTED_ON_INPUT } from './indent';
import { pythonQuotes } from './quotes';
import { scanLine } from './scan';
import { signatureHelp } from './signature';

const languageData = [
  {
    autocomplete: completePython,
    commentTokens: { line: '#' },
    closeBrackets: { brackets: ['(', '[', '{'], before: ')]}:;,' },
    indentOnInput: REINDENTED_ON_INPUT,
  },
];

/** Comments and the lines of a string do not end a block, however they are indented. */
function freeLinesAfter(state: EditorState, first: Line): (text: string) => boolean {
  let open = carriedInto(state, first.number + 1);
  return (text) => {
    const isFree = open !== null || /^\s*#/.test(text);
    open = scanLine(text, open);
    return isFree;
  };
}

/** Python without a syntax tree, so that a key costs the same in a file of any size. */
export const python: Extension = [
  checkpoints,
  EditorState.languageData.of(() => languageData),
  pythonHighlighting,
  pythonIndentation,
  pythonQuotes,
  pythonBracketMatching,
  analysisWarmUp,
  signatureHelp,
  Prec.high(breakpointGutter),
  foldingByIndentation(freeLinesAfter),
];
