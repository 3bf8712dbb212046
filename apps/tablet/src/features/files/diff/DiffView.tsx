import { FlashList } from '@shopify/flash-list';
import Equal from 'lucide-react-native/icons/equal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Bar, Chip, EmptyState, Text } from '../../../components';
import { countOf } from '../../../services';
import { space, themedStyles } from '../../../theme';
import { NumberedLine } from '../viewers/NumberedLine';
import { diffRows, type DiffRow } from './diff-rows';

const MARKS = {
  same: undefined,
  added: { sign: '+', tone: 'success' },
  removed: { sign: '−', tone: 'error' },
} as const;

interface DiffViewProps {
  before: string;
  after: string;
  /** Says what is being compared. */
  caption?: string;
}

/** The lines that differ between two texts. It fills its parent, which must have a height. */
export function DiffView({ before, after, caption }: DiffViewProps): ReactNode {
  const styles = useStyles();
  const rows = diffRows(before, after);
  const total = (kind: DiffRow['kind']): number => rows.filter((row) => row.kind === kind).length;
  if (rows.length === 0) {
    return (
      <EmptyState icon={Equal} title="No differences" message="The text is the same in both." />
    );
  }
  return (
    <View role="group" aria-label="Changes" style={styles.diff}>
      <Bar style={styles.summary}>
        <Text variant="detail" tone="detail" style={styles.caption}>
          {caption}
        </Text>
        <View style={styles.totals}>
          <Chip tone="success" label={`${total('added')} added`} />
          <Chip tone="error" label={`${total('removed')} removed`} />
        </View>
      </Bar>
      <FlashList
        tabIndex={0}
        data={rows}
        getItemType={(row) => (row.kind === 'gap' ? 'gap' : 'line')}
        renderItem={({ item }) =>
          item.kind === 'gap' ? (
            <Text variant="badge" tone="detail" style={styles.gap}>
              {countOf(item.count, 'unchanged line')}
            </Text>
          ) : (
            <NumberedLine
              numbers={[item.oldNumber, item.newNumber]}
              text={item.text}
              mark={MARKS[item.kind]}
            />
          )
        }
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  diff: { flex: 1, backgroundColor: colors.page },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  caption: { flexGrow: 1, flexShrink: 1 },
  totals: { flexDirection: 'row', gap: space.sm },
  gap: {
    marginVertical: space.xs,
    paddingVertical: space.xs,
    textAlign: 'center',
    backgroundColor: colors.toolbar,
  },
}));
