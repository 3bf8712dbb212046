import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Bar, Text, Touchable } from '../../../components';
import { space, themedStyles } from '../../../theme';

interface PaneSwitcherProps {
  choices: { title: string; selected: boolean; onPress(): void }[];
}

export function PaneSwitcher({ choices }: PaneSwitcherProps): ReactNode {
  const styles = useStyles();
  return (
    <Bar role="tablist" aria-label="Panes" style={styles.bar}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.choices}
      >
        {choices.map(({ title, selected, onPress }) => (
          <Touchable
            key={title}
            role="tab"
            aria-label={title}
            aria-selected={selected}
            style={[styles.choice, selected && styles.selected]}
            onPress={onPress}
          >
            <Text variant="control" tone={selected ? 'text' : 'detail'}>
              {title}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </Bar>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.divider, backgroundColor: colors.card },
  choices: { flexGrow: 1 },
  choice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.gutter,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colors.accent },
}));
