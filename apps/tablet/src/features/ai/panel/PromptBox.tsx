import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Square from 'lucide-react-native/icons/square';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { IconButton, Text, TextField, textVariants } from '../../../components';
import { countOf } from '../../../services';
import { radius, size, space, themedStyles } from '../../../theme';
import { stopReply, useConversation } from '../conversation/conversation-store';
import { setDraft, useDrafts } from '../conversation/drafts';
import { PROMPT_LIMIT_CHARACTERS } from '../conversation/rules';

/** The box grows to this many lines, then scrolls. */
const TALLEST_LINES = 6;
/** The share of the limit from which the count is shown. */
const COUNT_FROM = 0.75;

interface PromptBoxProps {
  projectId: string;
  reachable: boolean;
  onGenerate(prompt: string): void;
}

export function PromptBox({ projectId, reachable, onGenerate }: PromptBoxProps): ReactNode {
  const styles = useStyles();
  const draft = useDrafts((drafts) => drafts[projectId] ?? '');
  const busy = useConversation((state) => state.request !== null);
  const isFollowUp = useConversation((state) => state.turns.length > 0);
  const [height, setHeight] = useState<number>(size.target);
  const remainingLength = PROMPT_LIMIT_CHARACTERS - draft.length;

  return (
    <>
      <View style={styles.row}>
        <View style={styles.field}>
          {/* An unseen copy gives the height, as a field's own content size does not shrink. */}
          <View
            aria-hidden
            style={styles.gauge}
            onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
          >
            <Text
              numberOfLines={TALLEST_LINES}
            >{`${draft.slice(0, PROMPT_LIMIT_CHARACTERS)}\u200b`}</Text>
          </View>
          <TextField
            label="Prompt"
            hideLabel
            multiline
            placeholder={isFollowUp ? 'Ask a follow-up' : 'Describe the code you want'}
            value={draft}
            style={[textVariants.body, { height }]}
            onChangeText={(text) => setDraft(projectId, text)}
          />
        </View>
        <IconButton
          label={busy ? 'Stop generating' : 'Generate'}
          icon={busy ? Square : ArrowUp}
          iconSize={busy ? 16 : 20}
          tone="onFill"
          feedback="shrink"
          once
          disabled={!busy && (!reachable || !draft.trim() || remainingLength < 0)}
          style={styles.send}
          onPress={busy ? stopReply : () => onGenerate(draft)}
        />
      </View>
      {remainingLength < 0 && (
        <Text role="alert" variant="detail" tone="error" style={styles.count}>
          {`The limit is ${countOf(PROMPT_LIMIT_CHARACTERS, 'character')}. Remove ${countOf(-remainingLength, 'character')}.`}
        </Text>
      )}
      {remainingLength >= 0 && draft.length >= PROMPT_LIMIT_CHARACTERS * COUNT_FROM && (
        <Text variant="detail" tone="detail" style={styles.count}>
          {`${countOf(remainingLength, 'character')} left`}
        </Text>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  field: { flex: 1 },
  gauge: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingHorizontal: space.md + 1,
    paddingVertical: 11,
    opacity: 0,
    pointerEvents: 'none',
  },
  send: { borderRadius: radius.round, backgroundColor: colors.accentFill },
  count: { marginTop: space.xs },
}));
