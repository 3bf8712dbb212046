import type { StackFrame } from '@coilpad/contracts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Notice, Row, Text } from '../../../components';
import { size, space, themedStyles } from '../../../theme';
import { sendJobCommand, type JobPartProps } from '../../jobs';
import { Panel } from '../Panel';
import { updateSession, useSession } from '../session-store';
import { VariableList, type VariableSource } from './VariableList';

const TOP_LEVEL = '<module>';
const EDITED = 'The code has changed since this job began. Re-run to debug the new code.';

function placeOf({ path, line }: StackFrame): string {
  return `${path}:${line}`;
}

export function DebuggerSection({ job }: JobPartProps): ReactNode {
  const styles = useStyles();
  const { id } = job;
  const session = useSession(id);
  const request: VariableSource['request'] = (path, count) =>
    sendJobCommand(id, { type: 'list', path, count });
  const frame = session?.lastPause?.frames[session.frame];
  if (!session?.lastPause || !frame) return null;

  const { paused, listings, revision } = session;
  const { frames, detail, reason } = session.lastPause;
  const source = { listings, revision, request: paused ? request : undefined };
  return (
    <>
      {session.edited && <Notice strip tone="warning" message={EDITED} />}
      <View
        accessible
        role="status"
        aria-label="Current line"
        accessibilityHint={`${placeOf(frame)} ${frame.source}`}
        style={[styles.line, paused && styles.paused]}
      >
        <Text variant="detail" tone="detail" numberOfLines={1}>
          {paused ? 'Paused at' : 'Running on from'} {placeOf(frame)}
        </Text>
        <Text variant="mono" numberOfLines={2}>
          {frame.source}
        </Text>
        {!!detail && (
          <Text variant="mono" tone={reason === 'step' ? 'info' : 'error'} numberOfLines={3}>
            {detail}
          </Text>
        )}
      </View>
      <Panel title="Variables" note={frame.name === TOP_LEVEL ? undefined : `in ${frame.name}`}>
        <VariableList source={source} path={[session.frame, 'locals']} />
      </Panel>
      {frame.name !== TOP_LEVEL && (
        <Panel title="Globals" startsClosed>
          <VariableList source={source} path={[session.frame, 'globals']} />
        </Panel>
      )}
      <Panel title="Call stack">
        <View role="radiogroup" aria-label="Frames">
          {frames.map((each, index) => (
            <Row
              key={index}
              mono
              role="radio"
              aria-checked={index === session.frame}
              label={each.name}
              value={placeOf(each)}
              tone={index === session.frame ? 'accent' : 'supporting'}
              style={[styles.frame, index === session.frame && styles.chosen]}
              onPress={() => paused && updateSession({ frame: index })}
            />
          ))}
        </View>
      </Panel>
    </>
  );
}

const useStyles = themedStyles(({ colors, tints }) => ({
  line: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderLeftWidth: 3,
    borderLeftColor: colors.pressed,
    backgroundColor: colors.card,
  },
  paused: { borderLeftColor: colors.warning },
  frame: { minHeight: size.target },
  chosen: { backgroundColor: tints.accent },
}));
