import { useId, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { size, themedStyles } from '../theme';
import { DOUBLE_TAP_MS } from './double-tap';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** How a press shows: rows take the pressed surface, filled controls shrink. */
  feedback?: 'highlight' | 'shrink';
  /** Takes a double tap as one press, for an action that costs something. */
  once?: boolean;
}

let lastPress = { id: '', time: 0 };

/** Notes a press, and says whether it follows straight on another of the same control. */
function isSecondTap(id: string): boolean {
  const time = Date.now();
  if (lastPress.id === id && Math.abs(time - lastPress.time) < DOUBLE_TAP_MS) return true;
  lastPress = { id, time };
  return false;
}

/** The base of everything that can be tapped: large enough for a thumb, and shows the press. */
export function Touchable({
  style,
  feedback = 'highlight',
  once,
  disabled,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  const styles = useStyles();
  const id = useId();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...props}
      onPress={(event) => {
        if (!(isSecondTap(id) && once)) onPress?.(event);
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles[feedback],
        disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { minHeight: size.target, minWidth: size.target },
  highlight: { backgroundColor: colors.pressed },
  shrink: { opacity: 0.85, transform: [{ scale: 0.97 }] },
  disabled: { opacity: 0.45 },
}));
