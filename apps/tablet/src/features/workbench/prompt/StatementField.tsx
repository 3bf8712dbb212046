import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import Hand from 'lucide-react-native/icons/hand';
import Pilcrow from 'lucide-react-native/icons/pilcrow';
import { useEffect, useState, type ReactNode } from 'react';
import { View, type TextInputKeyPressEvent } from 'react-native';
import { Bar, IconButton, Text, TextField, textVariants } from '../../../components';
import { useKeyboardHeight, useWindowLayout } from '../../../hooks';
import { size, space, themedStyles } from '../../../theme';
import { KeyRow, symbolKeys, type RowKey } from '../../editor';
import { interruptJob, sendJobCommand } from '../../jobs';
import { takesStatements, type Session } from '../session';
import { Completions } from './Completions';
import { applyTextChange, INDENT, insert, outdent, withCompletion, wordAtCursor } from './draft';
import { useDraft } from './use-draft';

/** Points that the field grows to before it scrolls, which is about seven lines. */
const MAX_FIELD_HEIGHT = 164;

/** Points above the keyboard that the bars, the smallest console and the key row take. */
const SURROUNDING_HEIGHT = 352;

interface StatementFieldProps {
  session: Session;
  projectId: string;
  /** A bar that sits right above the field, where completions do not move it. */
  children: ReactNode;
}

function placeholderFor({ debugging, phase }: Session): string {
  if (debugging) return 'Evaluate here';
  return phase === 'starting' ? 'Python is starting…' : 'Type Python';
}

/** `contentHeight` allows for wrapping, but lags behind text that the app sets. */
function getFieldHeight(
  text: string,
  contentHeight: number,
  availableHeight: number,
  fontScale: number,
): number {
  const lineHeight = textVariants.mono.lineHeight * fontScale;
  const singleLineHeight = size.target + Math.max(0, lineHeight - textVariants.mono.lineHeight);
  const unwrapped = singleLineHeight + (text.split('\n').length - 1) * lineHeight;
  const textHeight = Math.max(unwrapped, text ? contentHeight : 0);
  return Math.max(singleLineHeight, Math.min(textHeight, availableHeight, MAX_FIELD_HEIGHT));
}

/** Where Python is typed, at the prompt and in a paused frame. */
export function StatementField({ session, projectId, children }: StatementFieldProps): ReactNode {
  const styles = useStyles();
  const { draft, placesCursor, follow, edit, recall, take } = useDraft(projectId);
  // The debugger needs the room, so there the keys come out only once the field is used.
  const [showsKeys, setShowsKeys] = useState(session.isPrompt);
  const [contentHeight, setContentHeight] = useState(0);
  const { height, barFontScale } = useWindowLayout();
  const availableHeight = height - useKeyboardHeight() - SURROUNDING_HEIGHT;
  const { jobId, frame, phase, revision, completions } = session;
  const accepting = takesStatements(session);
  const word = accepting && phase === 'ready' ? wordAtCursor(draft) : '';
  const names = word && completions?.word === word ? completions.names : [];

  useEffect(() => {
    if (word) sendJobCommand(jobId, { type: 'complete', word, frame });
  }, [jobId, word, frame, revision]);

  function submit(): void {
    const source = accepting ? take() : '';
    if (source) sendJobCommand(jobId, { type: 'execute', source, frame });
  }

  function interrupt(): void {
    sendJobCommand(jobId, { type: 'interrupt' });
    interruptJob(jobId);
  }

  function onChangeText(text: string): void {
    const next = applyTextChange(draft, text, names[0]);
    if (!next) submit();
    else if (next.text === text) follow(next);
    else edit(next);
  }

  function onKeyPress(event: TextInputKeyPressEvent): void {
    const { key } = event.nativeEvent;
    // A Tab that cannot be cancelled reaches `onChangeText`.
    if (key === 'Tab' && event.cancelable && names[0]) edit(withCompletion(draft, names[0]));
    else if (key === 'ArrowUp' && !draft.text.slice(0, draft.start).includes('\n')) recall(1);
    else if (key === 'ArrowDown' && !draft.text.slice(draft.end).includes('\n')) recall(-1);
    else return;
    event.preventDefault();
  }

  const keys: RowKey[] = [
    { label: 'Earlier statement', icon: ArrowUp, onPress: () => recall(1) },
    { label: 'Later statement', icon: ArrowDown, onPress: () => recall(-1) },
    { label: 'Indent', icon: ArrowRightToLine, onPress: () => edit(insert(draft, INDENT)) },
    { label: 'Outdent', icon: ArrowLeftToLine, onPress: () => edit(outdent(draft)) },
    ...symbolKeys('py', (symbol) => edit(insert(draft, symbol))),
    { label: 'New line', icon: Pilcrow, onPress: () => edit(insert(draft, '\n')) },
  ];

  return (
    <View role="group" aria-label="Prompt">
      {(!session.debugging || names.length > 0) && (
        <Completions names={names} onChoose={(name) => edit(withCompletion(draft, name))} />
      )}
      {children}
      <Bar style={styles.row}>
        <Text variant="mono" tone="accent" aria-hidden style={styles.sign}>
          {'>>>'}
        </Text>
        <View style={styles.field}>
          <TextField
            label="Python statement"
            hideLabel
            code
            multiline
            autoFocus={session.isPrompt}
            placeholder={placeholderFor(session)}
            value={draft.text}
            selection={placesCursor ? { start: draft.start, end: draft.end } : undefined}
            style={{
              height: getFieldHeight(draft.text, contentHeight, availableHeight, barFontScale),
            }}
            onContentSizeChange={({ nativeEvent }) =>
              setContentHeight(nativeEvent.contentSize.height)
            }
            onChangeText={onChangeText}
            onSelectionChange={({ nativeEvent }) => follow(nativeEvent.selection)}
            onKeyPress={onKeyPress}
            onFocus={() => setShowsKeys(true)}
          />
        </View>
        {accepting && phase === 'busy' ? (
          <IconButton label="Interrupt" icon={Hand} tone="error" onPress={interrupt} />
        ) : (
          <IconButton
            label="Run statement"
            icon={CornerDownLeft}
            tone="accent"
            disabled={!accepting}
            onPress={submit}
          />
        )}
      </Bar>
      {showsKeys && <KeyRow keys={keys} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.xs,
    padding: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  sign: { alignSelf: 'flex-start', paddingHorizontal: space.sm, paddingTop: space.md },
  field: { flex: 1 },
}));
