import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { radius, space, themedStyles, useTheme } from '../theme';
import { Text } from './Text';
import { reportingErrors } from './toast';

const ACTION_WIDTH = 88;

interface SwipeAction {
  label: string;
  icon: LucideIcon;
  destructive?: boolean;
  run(): unknown;
}

interface SwipeRowProps {
  /** The item that the row shows. A recycled row closes when this changes. */
  itemId: string;
  actions: SwipeAction[];
  children: ReactNode;
}

/** Reveals actions on a swipe to the left. Offer the same ones in a long-press menu. */
export function SwipeRow({ itemId, actions, children }: SwipeRowProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const swipeable = useRef<SwipeableMethods>(null);
  // The buttons exist only while they show, so that a screen reader does not meet them.
  const [revealedId, setRevealedId] = useState<string | null>(null);

  useEffect(() => swipeable.current?.reset(), [itemId]);

  const renderAction = ({ label, icon: Icon, destructive, run }: SwipeAction): ReactNode => {
    const tone = destructive ? 'onFill' : 'text';
    return (
      <Pressable
        key={label}
        role="button"
        accessibilityLabel={label}
        style={({ pressed }) => [
          styles.action,
          destructive && styles.destructive,
          pressed && styles.pressed,
        ]}
        onPress={() => {
          swipeable.current?.close();
          setRevealedId(null);
          reportingErrors(run);
        }}
      >
        <Icon color={colors[tone]} size={18} />
        <Text variant="detail" tone={tone} numberOfLines={1}>
          {label}
        </Text>
      </Pressable>
    );
  };

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setRevealedId(itemId)}
      onSwipeableWillOpen={() => setRevealedId(itemId)}
      onSwipeableClose={() => setRevealedId(null)}
      renderRightActions={() => (
        <View style={[styles.actions, { width: actions.length * (ACTION_WIDTH + space.sm) }]}>
          {revealedId === itemId && actions.map(renderAction)}
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: space.sm },
  action: {
    width: ACTION_WIDTH,
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.code,
  },
  destructive: { backgroundColor: colors.errorFill },
  pressed: { opacity: 0.8 },
}));
