import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../theme';
import { Text } from '../Text';
import { CodeSpans } from './Code';
import { highlightLines } from './highlight';

interface CodeListProps {
  code: string;
  language: string;
}

/** Highlighted, numbered lines in a virtualized list. It fills its parent, which needs a height. */
export function CodeList({ code, language }: CodeListProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <FlashList
        tabIndex={0}
        data={highlightLines(code, language)}
        contentContainerStyle={styles.content}
        renderItem={({ item, index }) => (
          <View style={styles.line}>
            <Text variant="mono" tone="detail" style={styles.lineNumber}>
              {index + 1}
            </Text>
            <CodeSpans spans={item} style={styles.lineText} />
          </View>
        )}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  container: { flex: 1, borderRadius: radius.control, backgroundColor: colors.code },
  content: { paddingVertical: space.md },
  line: { flexDirection: 'row', gap: space.gutter, paddingRight: space.md },
  lineNumber: { minWidth: 48, textAlign: 'right' },
  lineText: { flex: 1 },
}));
