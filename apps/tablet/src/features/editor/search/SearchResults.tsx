import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import type { EditorSearchMatch } from '@coilpad/contracts';
import { Checkbox, Chip, Row, Text, Touchable } from '../../../components';
import { space, themedStyles } from '../../../theme';
import { FileIcon } from '../components/FileIcon';
import { editAt } from '../documents/tabs';
import type { FileMatches } from './search-project';

/** Characters shown before a match, few enough that the match stays in view in a narrow pane. */
const LEAD_CHARACTERS = 16;

type ResultRow = { path: string; count: number } | { path: string; match: EditorSearchMatch };

function leadOf(before: string): string {
  const characters = [...before.trimStart()];
  const cut = characters.length > LEAD_CHARACTERS;
  return (cut ? '…' : '') + characters.slice(-LEAD_CHARACTERS).join('');
}

function MatchRow({ path, match }: { path: string; match: EditorSearchMatch }): ReactNode {
  const styles = useStyles();
  const { line, column, from, to, before, text, after, replacement } = match;
  return (
    <Touchable
      aria-label={`${path}, line ${line}: ${(before + text + after).trim()}`}
      accessibilityHint={replacement === undefined ? undefined : `Becomes ${replacement}`}
      style={styles.match}
      onPress={() => editAt(path, { line, column, length: to - from })}
    >
      <Text variant="mono" tone="detail" style={styles.line}>
        {line}
      </Text>
      <Text
        variant="mono"
        tone="supporting"
        numberOfLines={replacement ? 3 : 1}
        style={styles.code}
      >
        {leadOf(before)}
        <Text variant="mono" style={replacement === undefined ? styles.found : styles.removed}>
          {text}
        </Text>
        {!!replacement && (
          <Text variant="mono" tone="success" style={styles.added}>
            {replacement}
          </Text>
        )}
        {after}
      </Text>
    </Touchable>
  );
}

interface SearchResultsProps {
  files: FileMatches[];
  /** While replacing: the files that the user has left out. */
  excluded?: readonly string[];
  onInclude(path: string, included: boolean): void;
}

export function SearchResults({ files, excluded, onInclude }: SearchResultsProps): ReactNode {
  const styles = useStyles();
  const rows = files.flatMap(({ path, matches }): ResultRow[] => [
    { path, count: matches.length },
    ...(excluded?.includes(path) ? [] : matches.map((match) => ({ path, match }))),
  ]);
  return (
    <FlashList
      data={rows}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      keyExtractor={(row) => ('match' in row ? `${row.path}/${row.match.from}` : row.path)}
      getItemType={(row) => ('match' in row ? 'match' : 'file')}
      renderItem={({ item }) => {
        if ('match' in item) return <MatchRow {...item} />;
        const count = <Chip label={String(item.count)} />;
        return excluded ? (
          <Checkbox
            label={item.path}
            mono
            checked={!excluded.includes(item.path)}
            style={styles.file}
            onChange={(included) => onInclude(item.path, included)}
          >
            {count}
          </Checkbox>
        ) : (
          <Row label={item.path} mono leading={<FileIcon path={item.path} />} style={styles.file}>
            {count}
          </Row>
        );
      }}
    />
  );
}

const useStyles = themedStyles(({ colors, tints }) => ({
  file: { paddingHorizontal: space.md, backgroundColor: colors.card },
  match: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingRight: space.md,
    paddingVertical: space.xs,
  },
  line: { minWidth: 44, textAlign: 'right' },
  code: { flex: 1 },
  found: { color: colors.warning, backgroundColor: tints.warning },
  removed: {
    color: colors.error,
    backgroundColor: tints.error,
    textDecorationLine: 'line-through',
  },
  added: { backgroundColor: tints.success },
}));
