import { indentOnInput, indentUnit } from '@codemirror/language';
import { EditorState } from '@codemirror/state';
import { checkpoints } from './context';
import { pythonIndentation, REINDENTED_ON_INPUT } from './indent';

/** Types a colon at the end of `doc`, and returns the last line. */
function typeColon(doc: string) {
  const { newDoc } = EditorState.create({
    doc,
    extensions: [
      checkpoints,
      pythonIndentation,
      indentUnit.of('  '),
      indentOnInput(),
      EditorState.languageData.of(() => [{ indentOnInput: REINDENTED_ON_INPUT }]),
    ],
  }).update({
    changes: { from: doc.length, insert: ':' },
    selection: { anchor: doc.length + 1 },
    userEvent: 'input.type',
  });
  return newDoc.line(newDoc.lines).text;
}

test.each([
  ['if a:\n  b\n  else', 'else:'],
  ['try:\n  if a:\n    b\n    except', 'except:'],
  ['match a:\n  case 1:\n    b\n    case _', '  case _:'],
  ['match a:\n  case 1:\n    match b:\n      case 2', '      case 2:'],
  ['match a:\n  case 1:\n    case = b[1', '    case = b[1:'],
])('a colon after %j gives the line %j', (doc, expectedLine) => {
  expect(typeColon(doc)).toBe(expectedLine);
});
