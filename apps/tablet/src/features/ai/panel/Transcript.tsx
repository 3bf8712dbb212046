import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactNode, useEffect, useRef } from 'react';
import { type NativeScrollEvent, ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../../../components';
import { space } from '../../../theme';
import { useConversation } from '../conversation/conversation-store';
import { TurnView, type TurnViewProps } from './TurnView';

/** Points from the end within which new text is followed. */
const FOLLOW_DISTANCE = 120;

export function Transcript({ onRetry, ...editor }: Omit<TurnViewProps, 'turn'>): ReactNode {
  const turns = useConversation((state) => state.turns);
  const newestId = turns.at(-1)?.id;
  const scroller = useRef<ScrollView>(null);
  const following = useRef(true);
  const lastOffset = useRef(0);

  useEffect(() => {
    following.current = true;
    scroller.current?.scrollToEnd({ animated: false });
  }, [newestId]);

  // Only scrolling up ends the following: text can outrun the distance between two frames.
  const noteScroll = ({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void => {
    const distance = contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (distance <= FOLLOW_DISTANCE) following.current = true;
    else if (contentOffset.y < lastOffset.current) following.current = false;
    lastOffset.current = contentOffset.y;
  };

  const follow = (): void => {
    if (following.current) scroller.current?.scrollToEnd({ animated: false });
  };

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
    <ScrollView
      ref={scroller}
      role="group"
      aria-label="Replies"
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      contentContainerStyle={styles.turns}
      onScroll={({ nativeEvent }) => noteScroll(nativeEvent)}
      onContentSizeChange={follow}
      onLayout={follow}
    >
      {turns.map((turn) => (
        <TurnView
          key={turn.id}
          {...editor}
          turn={turn}
          onRetry={turn.id === newestId ? onRetry : undefined}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  turns: { gap: space.xl, padding: space.md },
});
