import type { ReactNode } from 'react';
import { Bar, Text } from '../../../components';
import { size, space, themedStyles } from '../../../theme';

interface ViewerBarProps {
  /** Facts about what is shown. */
  summary: string;
  /** Controls. */
  children?: ReactNode;
}

/** The bar below a viewer. */
export function ViewerBar({ summary, children }: ViewerBarProps): ReactNode {
  const styles = useStyles();
  return (
    <Bar style={styles.bar}>
      <Text variant="detail" tone="detail" numberOfLines={2} style={styles.summary}>
        {summary}
      </Text>
      {children}
    </Bar>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.target + 1,
    paddingLeft: space.gutter,
    paddingRight: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  summary: { flex: 1, minWidth: 80 },
}));
