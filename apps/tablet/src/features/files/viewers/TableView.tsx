import TableIcon from 'lucide-react-native/icons/table';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ChoiceChips, EmptyState, Notice, Text } from '../../../components';
import { countOf } from '../../../services';
import { space } from '../../../theme';
import { MAX_COLUMNS, readTable, type Separator } from './table';
import { TableGrid } from './TableGrid';
import { ViewerBar } from './ViewerBar';

const SEPARATOR_OPTIONS = [
  { value: ',', label: 'Comma' },
  { value: ';', label: 'Semicolon' },
  { value: '\t', label: 'Tab' },
] as const;

interface TableViewProps {
  text: string;
  /** The text is only the first part of its file. */
  partial?: boolean;
}

export function TableView({ text, partial }: TableViewProps): ReactNode {
  const [separator, setSeparator] = useState<Separator>();
  const table = readTable(text, separator);
  const { columns, rows, titles, misquotedRow } = table;
  if (columns.length === 0) {
    return (
      <EmptyState
        icon={TableIcon}
        title="No rows yet"
        message="Edit this file as text, with commas, semicolons or tabs between values."
      />
    );
  }
  const isCut = partial || table.cut;
  // A cut can fall inside a quoted value, which is no fault of the file's.
  const isMisquoted = misquotedRow !== null && !(isCut && misquotedRow === rows.length);
  const rowCount = `${isCut ? 'First ' : ''}${countOf(rows.length, 'row')}`;
  const shownOf = columns.length > MAX_COLUMNS ? `${MAX_COLUMNS} of ` : '';
  return (
    <>
      {titles.length > 0 && (
        <Text variant="control" numberOfLines={4} style={styles.title}>
          {titles.join('\n')}
        </Text>
      )}
      {isMisquoted && (
        <Notice
          strip
          tone="warning"
          message={`The quotes in ${misquotedRow ? `row ${misquotedRow}` : 'the header'} do not pair up, so later values may be misplaced.`}
        />
      )}
      <TableGrid table={table} />
      <ViewerBar summary={`${rowCount} · ${shownOf}${countOf(columns.length, 'column')}`}>
        <ChoiceChips<Separator>
          label="Separator"
          options={SEPARATOR_OPTIONS}
          value={table.separator}
          onChange={setSeparator}
        />
      </ViewerBar>
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: space.gutter, marginVertical: space.md },
});
