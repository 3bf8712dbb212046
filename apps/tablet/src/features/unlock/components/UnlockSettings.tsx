import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Group, Row } from '../../../components';
import { space } from '../../../theme';
import { useUsage } from '../usage-store';
import { Counters } from './Counters';
import { PurchaseButtons } from './PurchaseButtons';

export function UnlockSettings(): ReactNode {
  const unlocked = useUsage((usage) => usage.unlocked);
  return (
    <Group
      title="Unlock"
      footer={
        unlocked
          ? undefined
          : 'The counts are the free uses that you have left. One purchase removes every limit.'
      }
    >
      <Counters line />
      {unlocked ? (
        <Row icon={BadgeCheck} label="Unlocked for life" detail="Thank you for buying Coilpad." />
      ) : (
        <View style={styles.purchase}>
          <PurchaseButtons />
        </View>
      )}
    </Group>
  );
}

const styles = StyleSheet.create({ purchase: { padding: space.gutter } });
