import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Markdown, Notice, Text } from '../../../components';
import { showTab } from '../../../navigation/navigate';
import { radius, space, themedStyles } from '../../../theme';
import type { ReplyBlock } from '../conversation/reply-blocks';
import type { Turn } from '../conversation/rules';
import { PROVIDER_NAMES } from '../providers/provider-facts';
import { ReplyCode, type ReplyCodeProps } from './ReplyCode';
import { WaitingDots } from './WaitingDots';

export interface TurnViewProps {
  turn: Turn;
  projectId: string;
  activePath: string | null;
  /** Left out when the turn cannot be asked again now. */
  onRetry?(turn: Turn): void;
}

type BlockViewProps = Omit<ReplyCodeProps, 'block'> & { block: ReplyBlock };

/** The compiler does not memoise the items of a list, and all but the last of these are final. */
const BlockView = memo(function BlockView({ block, ...props }: BlockViewProps): ReactNode {
  return block.kind === 'prose' ? (
    <Markdown>{block.text}</Markdown>
  ) : (
    <ReplyCode {...props} block={block} />
  );
});

function Ending({ turn, onRetry }: Pick<TurnViewProps, 'turn' | 'onRetry'>): ReactNode {
  const cutShort = 'This reply was cut short, so it cannot replace a file.';
  const retry = onRetry && <Button label="Retry" variant="plain" onPress={() => onRetry(turn)} />;
  const hasText = turn.blocks.length > 0;
  if (!turn.failure) {
    const cause = turn.status === 'stopped' ? 'Stopped.' : 'The model ran out of room.';
    return (
      <Notice tone="warning" message={hasText ? `${cause} ${cutShort}` : cause}>
        {retry}
      </Notice>
    );
  }
  return (
    <>
      {hasText && <Notice tone="warning" message={cutShort} />}
      <Notice tone="error" message={turn.failure.message}>
        {turn.failure.inSettings && (
          <Button label="Open Settings" variant="plain" onPress={() => showTab('Settings')} />
        )}
        {retry}
      </Notice>
    </>
  );
}

export function TurnView({ turn, projectId, activePath, onRetry }: TurnViewProps): ReactNode {
  const styles = useStyles();
  const { prompt, provider, path, sentText, status, blocks } = turn;
  return (
    <View style={styles.turn}>
      <View style={styles.prompt}>
        <Text selectable>{prompt}</Text>
        {sentText !== null && (
          <Text variant="mono" tone="detail" numberOfLines={1} ellipsizeMode="head">
            with {path}
          </Text>
        )}
      </View>
      <View aria-busy={status === 'streaming'}>
        <Text variant="label" tone="detail">
          {PROVIDER_NAMES[provider]}
        </Text>
        {blocks.map((block, index) => (
          <BlockView
            key={index}
            block={block}
            status={status}
            projectId={projectId}
            activePath={activePath}
            path={path}
            sentText={sentText}
          />
        ))}
      </View>
      {status === 'streaming' ? (
        <WaitingDots />
      ) : (
        status !== 'complete' && <Ending turn={turn} onRetry={onRetry} />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ tints }) => ({
  turn: { gap: space.sm },
  prompt: {
    alignSelf: 'flex-end',
    gap: space.xs,
    maxWidth: '90%',
    marginBottom: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.group,
    backgroundColor: tints.accent,
  },
}));
