import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components';
import { useWindowLayout } from '../../../hooks';
import { space, themedStyles } from '../../../theme';
import { COUNTER_NAMES, COUNTERS, FREE_USES, remaining } from '../quota';
import { useUsage } from '../usage-store';

/** What is left of all six counters: in two rows, or on one `line` where the window is wide. */
export function Counters({ line }: { line?: boolean }): ReactNode {
  const styles = useStyles();
  const usage = useUsage();
  const { wide } = useWindowLayout();
  return (
    <View style={styles.grid}>
      {COUNTERS.map((counter) => {
        const left = remaining(usage, counter);
        return (
          <View key={counter} style={[styles.cell, line && wide && styles.narrowCell]}>
            <Text
              variant="control"
              tone={left === null ? 'success' : left === 0 ? 'error' : 'text'}
            >
              {left === null ? 'Unlimited' : `${left}/${FREE_USES}`}
            </Text>
            <Text variant="badge" tone="detail" style={styles.name}>
              {COUNTER_NAMES[counter].title}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(() => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: space.xs },
  cell: { width: '33.3%', alignItems: 'center', paddingVertical: space.sm },
  narrowCell: { width: '16.6%' },
  name: { textAlign: 'center' },
}));
