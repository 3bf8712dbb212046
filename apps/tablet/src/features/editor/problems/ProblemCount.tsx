import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { EditorDocumentId } from '@coilpad/contracts';
import { Text, Touchable } from '../../../components';
import { countOf } from '../../../services';
import { space, useTheme } from '../../../theme';
import { usePageStatus } from '../page/page-status';
import { showPane } from '../panes/panes-store';

export const PROBLEMS_PANE = 'problems';

/** Opens the Problems list. It shows only while the file has some. */
export function ProblemCount({ doc }: { doc: EditorDocumentId }): ReactNode {
  const { colors } = useTheme();
  const errors = usePageStatus((status) => status.checks[doc]?.errors ?? 0);
  const warnings = usePageStatus((status) => status.checks[doc]?.warnings ?? 0);
  const tone = errors > 0 ? 'error' : 'warning';
  if (errors + warnings === 0) return null;
  return (
    <Touchable
      aria-label={countOf(errors + warnings, 'problem')}
      style={styles.count}
      onPress={() => showPane(PROBLEMS_PANE)}
    >
      <TriangleAlert color={colors[tone]} size={16} />
      <Text variant="mono" tone={tone}>
        {errors + warnings}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  count: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: space.md },
});
