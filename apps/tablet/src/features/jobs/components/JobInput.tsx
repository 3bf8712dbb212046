import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import { Bar, Button, Hideable, IconButton, TextField } from '../../../components';
import { space, themedStyles } from '../../../theme';
import type { Job } from '../job';
import { answerJob } from '../job-queue';
import { useActivity } from '../job-store';
import { ExtensionParts } from './ExtensionParts';

/** Milliseconds that the field outlasts an answer, so the keyboard stays up between prompts. */
const LINGER_MS = 400;

interface AnswerRowProps {
  jobId: string;
  secret: boolean;
  /** The script is waiting, and the user can see the field. */
  ready: boolean;
}

function AnswerRow({ jobId, secret, ready }: AnswerRowProps): ReactNode {
  const styles = useStyles();
  const field = useRef<TextInput>(null);
  const [text, setText] = useState('');

  useEffect(() => {
    if (ready) field.current?.focus();
  }, [ready]);

  const send = (): void => {
    if (!ready) return;
    answerJob(jobId, text);
    setText('');
  };

  return (
    <Bar style={styles.row}>
      <View style={styles.field}>
        <TextField
          ref={field}
          label="Input"
          hideLabel
          code
          placeholder={secret ? 'Hidden answer' : 'Type an answer'}
          secureTextEntry={secret}
          returnKeyType="send"
          submitBehavior="submit"
          value={text}
          onChangeText={setText}
          onSubmitEditing={send}
        />
      </View>
      <IconButton
        label="Send"
        icon={CornerDownLeft}
        tone="accent"
        disabled={!ready}
        onPress={send}
      />
      <Button
        label="End input"
        variant="plain"
        disabled={!ready || text !== ''}
        onPress={() => answerJob(jobId, null)}
      />
    </Bar>
  );
}

/** What lies below a running job's console: the answer to `input()`, or an extension's row. */
export function JobInput({ job, inView }: { job: Job; inView: boolean }): ReactNode {
  const styles = useStyles();
  const waiting = useActivity(job.id)?.waiting ?? null;
  const [asked, setAsked] = useState(waiting);
  if (waiting && waiting !== asked) setAsked(waiting);

  useEffect(() => {
    if (waiting) return undefined;
    const timer = setTimeout(() => setAsked(null), LINGER_MS);
    return () => clearTimeout(timer);
  }, [waiting]);

  return (
    <>
      {asked && (
        <AnswerRow
          key={asked}
          jobId={job.id}
          secret={asked === 'secret'}
          ready={inView && waiting !== null}
        />
      )}
      <Hideable visible={!asked} style={styles.extensions}>
        <ExtensionParts part="InputRow" job={job} />
      </Hideable>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  field: { flex: 1 },
  extensions: { flex: 0, flexShrink: 0, flexBasis: 'auto' },
}));
