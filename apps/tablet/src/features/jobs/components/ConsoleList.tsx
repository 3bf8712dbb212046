import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import { useRef, useState, type ReactNode } from 'react';
import { View, type NativeScrollEvent } from 'react-native';
import { IconButton } from '../../../components';
import { radius, space, themedStyles } from '../../../theme';
import type { Block } from '../output/scrollback';
import type { Frame } from '../output/traceback';
import { ConsoleBlock } from './ConsoleBlock';

/** Points from the end within which the console follows new output. */
const FOLLOW_DISTANCE = 120;

interface ConsoleListProps {
  blocks: readonly Block[];
  onOpenFrame(frame: Frame): unknown;
}

/** Opens at the end of the output, and stays there until the user scrolls back. */
export function ConsoleList({ blocks, onOpenFrame }: ConsoleListProps): ReactNode {
  const styles = useStyles();
  const list = useRef<FlashListRef<Block>>(null);
  const position = useRef({ offset: 0, contentHeight: 0 });
  const [following, setFollowing] = useState(true);
  const [lastAtFirst] = useState(blocks.length - 1);

  const scrollToEnd = (): void => {
    list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  };
  const follow = (): void => {
    if (following) scrollToEnd();
  };

  const trackScroll = (event: NativeScrollEvent): void => {
    const now = { offset: event.contentOffset.y, contentHeight: event.contentSize.height };
    const before = position.current;
    position.current = now;
    // New output moves the list too. Only a move back over the same content is the user's.
    const movedBack =
      now.offset < before.offset && Math.abs(now.contentHeight - before.contentHeight) <= 1;
    const distance = now.contentHeight - now.offset - event.layoutMeasurement.height;
    if (distance < FOLLOW_DISTANCE) setFollowing(true);
    else if (movedBack) setFollowing(false);
  };

  return (
    <View style={styles.list} onLayout={follow}>
      <FlashList
        ref={list}
        data={blocks}
        keyExtractor={(block) => String(block.id)}
        renderItem={({ item }) => <ConsoleBlock block={item} onOpenFrame={onOpenFrame} />}
        initialScrollIndex={lastAtFirst || undefined}
        maintainVisibleContentPosition={{ disabled: following }}
        drawDistance={following ? FOLLOW_DISTANCE : undefined}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="always"
        tabIndex={0}
        onScroll={(event) => trackScroll(event.nativeEvent)}
        onContentSizeChange={(_width, height) => {
          position.current.contentHeight = height;
          follow();
        }}
      />
      {!following && (
        <IconButton
          label="Scroll to the end"
          icon={ArrowDownToLine}
          style={styles.toEnd}
          onPress={() => {
            setFollowing(true);
            scrollToEnd();
          }}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  list: { flex: 1 },
  content: { paddingVertical: space.md },
  toEnd: {
    position: 'absolute',
    right: space.gutter,
    bottom: space.gutter,
    borderWidth: 1,
    borderColor: colors.pressed,
    borderRadius: radius.round,
    backgroundColor: colors.toolbar,
  },
}));
