import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components';
import { useWindowLayout } from '../../../hooks';
import { size, space, themedStyles } from '../../../theme';
import { COUNTER_NAMES, COUNTERS, FREE_USES, remaining } from '../quota';
import { useUsage } from '../usage-store';

/** Points, at a font scale of 1, that the longest counter name needs. */
const MIN_CELL_WIDTH = 96;

/** The remaining uses of all six counters, in a grid. With `line`, in one row where they fit. */
export function Counters({ line }: { line?: boolean }): ReactNode {
  const styles = useStyles();
  const usage = useUsage();
  const { width, fontScale } = useWindowLayout();
  const maxColumnCount = Math.min(width, size.column) / (MIN_CELL_WIDTH * fontScale);
  const columnCount = (line ? [6, 3] : [3]).find((count) => count <= maxColumnCount) ?? 2;
  return (
    <View style={styles.grid}>
      {COUNTERS.map((counter) => {
        const left = remaining(usage, counter);
        return (
          <View key={counter} style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}>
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
  cell: { flexGrow: 1, alignItems: 'center', paddingVertical: space.sm },
  name: { textAlign: 'center' },
}));
