import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text, Touchable } from '../../../components';
import { radius, size, space, themedStyles, useTheme } from '../../../theme';
import type { RowKey } from './row-keys';

/** Shorter than the usual long press, to keep pace with typing. */
const LONG_PRESS_MS = 300;

/** The row's height is fixed, so its labels follow the system's text size only this far. */
const MAX_KEY_FONT_SCALE = 1.3;

interface KeyProps {
  rowKey: RowKey;
  onPress(): void;
  /** Gets the finger's distance from the window's left edge. */
  onLongPress?(pageX: number): void;
}

export function Key({ rowKey, onPress, onLongPress }: KeyProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { label, icon: Icon, related = [] } = rowKey;
  const [hint] = related;
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={hint && `Hold for ${related.map((key) => key.label).join(' ')}`}
      feedback="shrink"
      delayLongPress={LONG_PRESS_MS}
      style={styles.target}
      onPress={onPress}
      onLongPress={hint && ((event) => onLongPress?.(event.nativeEvent.pageX))}
    >
      {({ pressed }) => (
        <View style={[styles.cap, pressed && styles.pressed]}>
          {Icon ? (
            <Icon color={colors.supporting} size={18} />
          ) : (
            <Text variant="mono" maxFontSizeMultiplier={MAX_KEY_FONT_SCALE} style={styles.symbol}>
              {label}
            </Text>
          )}
          {hint && !Icon && (
            <Text variant="mono" tone="detail" allowFontScaling={false} style={styles.hint}>
              {hint.label}
            </Text>
          )}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { justifyContent: 'center' },
  cap: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: size.target,
    height: 38,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.control,
    backgroundColor: colors.toolbar,
  },
  pressed: { backgroundColor: colors.pressed },
  symbol: { fontSize: 16, userSelect: 'none' },
  hint: { position: 'absolute', top: 1, right: 3, fontSize: 9, lineHeight: 12, userSelect: 'none' },
}));
