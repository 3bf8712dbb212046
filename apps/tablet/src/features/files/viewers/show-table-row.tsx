import { StyleSheet, View } from 'react-native';
import { Button, Group, SheetBody, showSheet, Text } from '../../../components';
import { countOf } from '../../../services';
import { space } from '../../../theme';
import type { Table } from './table';

/** The sheet draws every value at once. */
const MAX_VALUES = 500;
const MAX_VALUE_CHARACTERS = 10_000;

function abridged(value: string): string {
  return value.length > MAX_VALUE_CHARACTERS ? `${value.slice(0, MAX_VALUE_CHARACTERS)}…` : value;
}

/** Shows one row's values, each under its column's name. */
export function showTableRow({ columns, rows }: Table, index: number): Promise<void> {
  const title = `Row ${index + 1}`;
  const hidden = columns.length - MAX_VALUES;
  return showSheet(
    (close) => (
      <SheetBody
        title={title}
        footer={<Button label="Close" variant="plain" onPress={() => close()} />}
      >
        <Group footer={hidden > 0 ? `And ${countOf(hidden, 'more column')}.` : undefined}>
          {columns.slice(0, MAX_VALUES).map(({ name }, column) => (
            <View key={column} style={styles.value}>
              <Text variant="detail" tone="detail" numberOfLines={2}>
                {abridged(name) || `Column ${column + 1}`}
              </Text>
              <Text selectable variant="mono">
                {abridged(rows[index]?.[column] ?? '')}
              </Text>
            </View>
          ))}
        </Group>
      </SheetBody>
    ),
    { label: title },
  );
}

const styles = StyleSheet.create({
  value: { gap: 2, paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
