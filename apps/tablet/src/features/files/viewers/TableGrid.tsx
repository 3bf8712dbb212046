import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ScrollView, View, type TextStyle } from 'react-native';
import { Text, Touchable } from '../../../components';
import { useWindowLayout } from '../../../hooks';
import { fonts, space, themedStyles } from '../../../theme';
import { showTableRow } from './show-table-row';
import { MAX_COLUMNS, type Table } from './table';

/** Points, for the code font at its usual size. */
const CHARACTER_WIDTH = 8.1;

/** Longer values are cut, and a tap on their row shows them whole. */
const MAX_COLUMN_CHARACTERS = 36;

/** More than the widest screen has room for. */
const MAX_CELL_CHARACTERS = 200;

export function TableGrid({ table }: { table: Table }): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowLayout();
  const numbering = { name: '', length: String(table.rows.length).length, numeric: true };
  const columns = [numbering, ...table.columns.slice(0, MAX_COLUMNS)];
  const widths = columns.map(
    ({ length }) =>
      Math.ceil(Math.min(length, MAX_COLUMN_CHARACTERS) * CHARACTER_WIDTH * fontScale) +
      2 * space.gutter,
  );
  const cellStyles = columns.map(({ numeric }, index): TextStyle => ({
    width: widths[index],
    flexGrow: index === columns.length - 1 && !numeric ? 1 : 0,
    paddingHorizontal: space.gutter,
    textAlign: numeric ? 'right' : 'left',
  }));
  const shown = (values: string[]): string[] =>
    values
      .slice(0, columns.length)
      .map((value) => value.slice(0, MAX_CELL_CHARACTERS).replace(/\n/g, ' '));
  const renderCells = (values: string[], style?: TextStyle): ReactNode =>
    shown(values).map((value, index) => (
      <Text
        key={index}
        variant="mono"
        tone={index === 0 ? 'detail' : 'text'}
        numberOfLines={1}
        style={[cellStyles[index], style]}
      >
        {value}
      </Text>
    ));

  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.growing}>
      <View
        role="group"
        aria-label="Table"
        style={[styles.growing, { width: widths.reduce((sum, width) => sum + width, 0) }]}
      >
        <View style={[styles.row, styles.header]}>
          {renderCells(
            columns.map((column) => column.name),
            styles.name,
          )}
        </View>
        <FlashList
          data={table.rows}
          renderItem={({ item, index }) => (
            <Touchable
              aria-label={`Row ${index + 1}: ${shown(item).join(', ')}`}
              style={styles.row}
              onPress={() => showTableRow(table, index)}
            >
              {renderCells([String(index + 1), ...item])}
            </Touchable>
          )}
        />
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  growing: { flexGrow: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  header: { paddingVertical: space.sm, backgroundColor: colors.toolbar },
  name: { fontFamily: fonts.monoBold },
}));
