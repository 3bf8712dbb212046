import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radius, space, useTheme, type Signal } from '../theme';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  message: string;
  tone?: Signal;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  title,
  message,
  tone = 'accent',
  children,
}: EmptyStateProps): ReactNode {
  const { colors, tints } = useTheme();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.state}>
      <View style={[styles.tile, { backgroundColor: tints[tone] }]}>
        <Icon color={colors[tone]} size={32} strokeWidth={1.6} />
      </View>
      <Text variant="heading" style={styles.words}>
        {title}
      </Text>
      <Text variant="detail" tone="detail" style={styles.words}>
        {message}
      </Text>
      {!!children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  tile: { padding: space.gutter, marginBottom: space.sm, borderRadius: radius.sheet },
  words: { maxWidth: 360, textAlign: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    marginTop: space.md,
  },
});
