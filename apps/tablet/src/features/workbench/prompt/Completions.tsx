import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Text, Touchable } from '../../../components';
import { radius, size, space, themedStyles } from '../../../theme';

interface CompletionsProps {
  names: string[];
  onChoose(name: string): void;
}

/** Keeps its height when empty, so that the console does not jump with each letter. */
export function Completions({ names, onChoose }: CompletionsProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      role="group"
      aria-label="Completions"
      style={styles.strip}
      // Keeps the focus, and so the keyboard, in the field.
      onPointerDown={(event) => event.preventDefault()}
    >
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.names}
      >
        {names.map((name) => (
          <Touchable
            key={name}
            aria-label={name}
            feedback="shrink"
            style={styles.target}
            onPress={() => onChoose(name)}
          >
            <View style={styles.pill}>
              <Text variant="mono" tone="accent">
                {name}
              </Text>
            </View>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles(({ tints }) => ({
  strip: { minHeight: size.target },
  names: { gap: 6, paddingHorizontal: space.sm },
  target: { justifyContent: 'center' },
  pill: {
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.control,
    backgroundColor: tints.accent,
  },
}));
