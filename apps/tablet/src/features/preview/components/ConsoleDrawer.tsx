import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Bar, Chip, FollowingList, Text, Touchable } from '../../../components';
import { radius, space, themedStyles, useTheme, type Signal } from '../../../theme';
import type { PreviewConnection } from '../connection';
import type { ConsoleLine } from '../console-lines';
import { ConsoleRow } from './ConsoleRow';

interface ConsoleDrawerProps {
  projectId: string;
  connection: PreviewConnection;
  /** Controls that share the drawer's bar. */
  children: ReactNode;
}

function worstTone(lines: ConsoleLine[]): Signal | undefined {
  if (lines.some(({ level }) => level === 'error')) return 'error';
  return lines.some(({ level }) => level !== 'log') ? 'warning' : undefined;
}

/** Opens at the first message, and after that only the user moves it, so the page keeps its size. */
export function ConsoleDrawer({ projectId, connection, children }: ConsoleDrawerProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const lines = useStore(connection.store, (state) => state.lines);
  const hasLogged = useStore(connection.store, (state) => state.hasLogged);
  const [chosen, setChosen] = useState<boolean | null>(null);
  const expanded = chosen ?? hasLogged;
  const Chevron = expanded ? ChevronDown : ChevronUp;
  return (
    <>
      <Bar style={styles.bar}>
        <Touchable
          aria-expanded={expanded}
          style={styles.toggle}
          onPress={() => setChosen(!expanded)}
        >
          <View>
            <Chevron color={colors.detail} size={16} />
          </View>
          <Text variant="label" tone="supporting" numberOfLines={1} style={styles.title}>
            Console
          </Text>
          {lines.length > 0 && <Chip label={`${lines.length}`} tone={worstTone(lines)} />}
        </Touchable>
        {children}
      </Bar>
      {expanded && (
        <View role="log" aria-label="Preview console" style={styles.lines}>
          {lines.length > 0 ? (
            <FollowingList
              data={lines}
              keyExtractor={({ id }) => `${id}`}
              renderItem={({ item }) => <ConsoleRow projectId={projectId} line={item} />}
            />
          ) : (
            <Text variant="detail" tone="detail" style={styles.empty}>
              Logs, errors and missing files show here.
            </Text>
          )}
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
  title: { flexShrink: 1 },
  lines: {
    height: '28%',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.page,
  },
  empty: { padding: space.md },
}));
