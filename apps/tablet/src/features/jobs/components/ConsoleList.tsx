import { createContext, use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FollowingList } from '../../../components';
import { space } from '../../../theme';
import type { Block } from '../output/scrollback';
import type { Frame } from '../output/traceback';
import { ConsoleBlock } from './ConsoleBlock';

type FrameHandler = (frame: Frame) => unknown;

/**
 * FlashList's memoised callbacks retain the props of several earlier renders. It therefore receives
 * only block ids, and rows read their text from this context, so that dropped blocks are freed.
 */
const BlocksContext = createContext<readonly Block[]>([]);

function BlockRow({ id, onOpenFrame }: { id: number; onOpenFrame: FrameHandler }): ReactNode {
  const blocks = use(BlocksContext);
  const firstId = blocks[0]?.id ?? 0;
  const block = blocks[id - firstId];
  return block && <ConsoleBlock block={block} onOpenFrame={onOpenFrame} />;
}

/** A separate component, so that the closures passed to FlashList cannot capture the blocks. */
function BlockIdList({
  ids,
  onOpenFrame,
}: {
  ids: number[];
  onOpenFrame: FrameHandler;
}): ReactNode {
  return (
    <FollowingList
      data={ids}
      keyExtractor={(id) => String(id)}
      // FlashList estimates heights by type. An estimate from a short last block mounts dozens of rows.
      getItemType={(id) => (id === ids.at(-1) ? 'last' : 'full')}
      maxItemsInRecyclePool={0}
      renderItem={({ item }) => <BlockRow id={item} onOpenFrame={onOpenFrame} />}
      contentContainerStyle={styles.content}
    />
  );
}

interface ConsoleListProps {
  /** Their ids are consecutive. */
  blocks: readonly Block[];
  onOpenFrame: FrameHandler;
}

export function ConsoleList({ blocks, onOpenFrame }: ConsoleListProps): ReactNode {
  return (
    <BlocksContext value={blocks}>
      <BlockIdList ids={blocks.map((block) => block.id)} onOpenFrame={onOpenFrame} />
    </BlocksContext>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: space.md },
});
