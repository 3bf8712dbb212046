import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, FollowingList, Markdown } from '../../../components';
import { space } from '../../../theme';
import { useConversation } from '../conversation/conversation-store';
import type { ReplyBlock } from '../conversation/reply-blocks';
import type { Turn } from '../conversation/rules';
import { ReplyCode } from './ReplyCode';
import { TurnEnding } from './TurnEnding';
import { TurnOpening } from './TurnOpening';

interface TranscriptProps {
  projectId: string;
  activePath: string | null;
  /** Left out when nothing can be asked now. */
  onRetry?(turn: Turn): void;
}

interface Entry {
  key: string;
  turn: Turn;
  part: ReplyBlock | { kind: 'opening' } | { kind: 'ending'; newest: boolean };
}

function entriesOf(turns: Turn[]): Entry[] {
  return turns.flatMap((turn): Entry[] => [
    { key: turn.id, turn, part: { kind: 'opening' } },
    ...turn.blocks.map((part, index) => ({ key: `${turn.id}/${index}`, turn, part })),
    { key: `${turn.id}/end`, turn, part: { kind: 'ending', newest: turn === turns.at(-1) } },
  ]);
}

function Part({
  entry: { turn, part },
  projectId,
  activePath,
  onRetry,
}: TranscriptProps & { entry: Entry }): ReactNode {
  const { provider, prompt, status, path, sentText } = turn;
  switch (part.kind) {
    case 'opening':
      return (
        <TurnOpening
          provider={provider}
          prompt={prompt}
          sentPath={sentText === null ? null : path}
        />
      );
    case 'prose':
      return <Markdown>{part.text}</Markdown>;
    case 'code':
      return (
        <ReplyCode
          block={part}
          status={status}
          projectId={projectId}
          activePath={activePath}
          path={path}
          sentText={sentText}
        />
      );
    case 'ending':
      return <TurnEnding turn={turn} onRetry={part.newest ? onRetry : undefined} />;
  }
}

/** Each block is a row of its own, so only the part of a long reply that is in view is mounted. */
export function Transcript(props: TranscriptProps): ReactNode {
  const turns = useConversation((state) => state.turns);
  if (turns.length === 0) {
    return (
      <EmptyState
        icon={Sparkles}
        title="Ask for code"
        message="Describe a function, a page or a change. Include the current file to have it explained, fixed or rewritten."
      />
    );
  }
  return (
    <View role="group" aria-label="Replies" style={styles.replies}>
      <FollowingList
        data={entriesOf(turns)}
        followKey={turns.at(-1)?.id}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.part.kind}
        renderItem={({ item }) => (
          <View style={styles.entry}>
            <Part key={item.key} {...props} entry={item} />
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  replies: { flex: 1 },
  entry: { paddingHorizontal: space.md },
});
