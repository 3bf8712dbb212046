import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import FolderCode from 'lucide-react-native/icons/folder-code';
import Settings from 'lucide-react-native/icons/settings';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Bar, Text, Touchable } from '../components';
import { themedStyles, useTheme } from '../theme';
import type { Tab } from './navigate';

/** Points, without the bottom inset. */
export const TAB_BAR_HEIGHT = 60;

const TABS: [Tab, LucideIcon][] = [
  ['Projects', FolderCode],
  ['Jobs', SquareTerminal],
  ['Library', BookOpen],
  ['Settings', Settings],
];

export function TabBar({ current, onPress }: { current: Tab; onPress(tab: Tab): void }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Bar
      role="tablist"
      aria-label="Sections"
      style={[styles.bar, { height: TAB_BAR_HEIGHT + bottom, paddingBottom: bottom }]}
    >
      {TABS.map(([tab, Icon]) => {
        const tone = tab === current ? 'accent' : 'detail';
        return (
          <Touchable
            key={tab}
            role="tab"
            aria-label={tab}
            aria-selected={tab === current}
            feedback="shrink"
            style={styles.tab}
            onPress={() => onPress(tab)}
          >
            <Icon color={colors[tone]} size={24} strokeWidth={1.8} />
            <Text variant="badge" tone={tone} style={styles.label}>
              {tab}
            </Text>
          </Touchable>
        );
      })}
    </Bar>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, maxWidth: 160, alignItems: 'center', justifyContent: 'center', gap: 3 },
  label: { fontSize: 12 },
}));
