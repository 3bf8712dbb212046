import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { size, themedStyles } from '../theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** How a press shows: rows take the pressed surface, filled controls shrink. */
  feedback?: 'highlight' | 'shrink';
}

/** The base of everything that can be tapped: large enough for a thumb, and shows the press. */
export function Touchable({
  style,
  feedback = 'highlight',
  disabled,
  ...props
}: TouchableProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...props}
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
