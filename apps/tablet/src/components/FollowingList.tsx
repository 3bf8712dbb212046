import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { type NativeScrollEvent, View } from 'react-native';
import { radius, space, themedStyles } from '../theme';
import { IconButton } from './IconButton';

/** Points from the end within which the list follows new content. */
const FOLLOW_DISTANCE = 120;

interface FollowingListProps<Item> extends FlashListProps<Item> {
  data: readonly Item[];
  /** A change of this takes the list back to its end. */
  followKey?: string;
}

/**
 * A list that grows at its end. It opens there, and stays there until the user scrolls back. It sets
 * no `initialScrollIndex`: FlashList keeps returning to that for 100 ms, as if the user had.
 */
export function FollowingList<Item>({
  followKey = '',
  ...props
}: FollowingListProps<Item>): ReactNode {
  const styles = useStyles();
  const list = useRef<FlashListRef<Item>>(null);
  const position = useRef({ offset: 0, contentHeight: 0 });
  const [leftAtKey, setLeftAtKey] = useState<string | null>(null);
  const dragging = useRef(false);
  const following = leftAtKey !== followKey;

  const follow = (): void => {
    if (!following || dragging.current) return;
    list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  };
  useEffect(follow, [following]);

  const trackScroll = (event: NativeScrollEvent): void => {
    const now = { offset: event.contentOffset.y, contentHeight: event.contentSize.height };
    const before = position.current;
    position.current = now;
    // New content moves the list too. Only a move back over the same content is the user's.
    const movedBack =
      now.offset < before.offset && Math.abs(now.contentHeight - before.contentHeight) <= 1;
    const distance = now.contentHeight - now.offset - event.layoutMeasurement.height;
    if (distance < FOLLOW_DISTANCE) setLeftAtKey(null);
    else if (movedBack) setLeftAtKey(followKey);
  };

  return (
    <View style={styles.list} onLayout={follow}>
      <FlashList
        {...props}
        ref={list}
        maintainVisibleContentPosition={{ disabled: following }}
        drawDistance={following ? FOLLOW_DISTANCE : undefined}
        keyboardShouldPersistTaps="always"
        tabIndex={0}
        onScroll={(event) => trackScroll(event.nativeEvent)}
        onScrollBeginDrag={() => (dragging.current = true)}
        onScrollEndDrag={() => (dragging.current = false)}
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
          onPress={() => setLeftAtKey(null)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  list: { flex: 1 },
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
