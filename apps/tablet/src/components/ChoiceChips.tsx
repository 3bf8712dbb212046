import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { radius, space, themedStyles } from '../theme';
import { Text } from './Text';
import { reportingErrors } from './toast';
import { Touchable } from './Touchable';

interface ChoiceChipsProps<Value> {
  /** The accessible name of the whole choice. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): unknown;
}

/** One choice among a few, as a row of pills that scrolls sideways. */
export function ChoiceChips<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
}: ChoiceChipsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-label={option.label}
              aria-checked={chosen}
              feedback="shrink"
              style={styles.target}
              onPress={() => reportingErrors(() => onChange(option.value))}
            >
              <View style={[styles.pill, chosen && styles.chosen]}>
                <Text
                  variant="control"
                  tone={chosen ? 'accent' : 'supporting'}
                  style={styles.label}
                >
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors, tints }) => ({
  scroller: { flexGrow: 0 },
  row: { flexDirection: 'row', gap: space.sm },
  target: { justifyContent: 'center' },
  pill: {
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.pressed,
    borderRadius: radius.round,
  },
  chosen: { borderColor: colors.accent, backgroundColor: tints.accent },
  label: { fontSize: 13 },
}));
