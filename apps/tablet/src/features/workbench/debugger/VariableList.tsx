import type { Variable, VariablePath } from '@coilpad/contracts';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Text, Touchable } from '../../../components';
import { countOf } from '../../../services';
import { space, useTheme } from '../../../theme';
import { pathKey, type Listings } from '../session';

/** Members that one value shows at first, and at most. The rows are not virtualised. */
const PAGE = 50;
const MOST_SHOWN = 500;

/** Levels that are indented, so that a deep value still has room. */
const DEEPEST_INDENT = 8;

export interface VariableSource {
  listings: Listings;
  /** Listings are asked for again when it changes. Absent if there will be no others. */
  revision?: number;
  /** Absent while Python cannot answer. */
  request?(path: VariablePath, count: number): void;
}

interface VariableListProps {
  source: VariableSource;
  path: VariablePath;
}

function indentOf(path: VariablePath): { paddingLeft: number } {
  return { paddingLeft: space.md + Math.min(path.length - 2, DEEPEST_INDENT) * space.gutter };
}

function VariableRow({
  source,
  path: parent,
  variable: { key, name, kind, summary, expandable },
}: VariableListProps & { variable: Variable }): ReactNode {
  const { colors } = useTheme();
  const [open, setOpen] = useState(false);
  const path: VariablePath = [...parent, key];
  const canOpen = expandable && (source.revision !== undefined || pathKey(path) in source.listings);
  const Chevron = open ? ChevronDown : ChevronRight;
  const content = (
    <>
      <View style={styles.chevron}>{canOpen && <Chevron color={colors.detail} size={16} />}</View>
      <Text variant="mono" numberOfLines={canOpen ? 2 : undefined} style={styles.words}>
        <Text variant="mono" tone="accent">
          {name}
        </Text>
        <Text variant="mono" tone="detail">
          {' = '}
        </Text>
        {summary}
      </Text>
      <Text variant="badge" tone="detail" numberOfLines={1} style={styles.kind}>
        {kind}
      </Text>
    </>
  );
  if (!canOpen) return <View style={[styles.row, indentOf(parent)]}>{content}</View>;
  return (
    <>
      <Touchable
        aria-label={name}
        aria-expanded={open}
        accessibilityHint={summary}
        style={[styles.row, indentOf(parent)]}
        onPress={() => setOpen(!open)}
      >
        {content}
      </Touchable>
      {open && <VariableList source={source} path={path} />}
    </>
  );
}

/** The members of a scope or a value. Rows that are open stay open from step to step. */
export function VariableList({ source, path }: VariableListProps): ReactNode {
  const [count, setCount] = useState(PAGE);
  const key = pathKey(path);
  const ask = useEffectEvent(() => source.request?.(path, count));
  useEffect(() => {
    ask();
  }, [key, count, source.revision]);

  const listing = source.listings[key];
  if (!listing) return null;
  const hidden = listing.total - listing.variables.length;
  const canShowMore = !!source.request && count < MOST_SHOWN;
  return (
    <>
      {listing.variables.map((variable) => (
        <VariableRow
          key={JSON.stringify(variable.key)}
          source={source}
          path={path}
          variable={variable}
        />
      ))}
      {(hidden > 0 || listing.total === 0) && (
        <View style={[styles.row, indentOf(path)]}>
          <View style={styles.chevron} />
          <Text variant="detail" tone="detail">
            {hidden > 0 ? `${countOf(hidden, 'more', 'more')} not shown` : 'No variables.'}
          </Text>
          {hidden > 0 && canShowMore && (
            <Button label="Show more" variant="plain" onPress={() => setCount(count + PAGE)} />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingRight: space.gutter,
    paddingVertical: 6,
  },
  chevron: { width: 16 },
  words: { flex: 1 },
  kind: { maxWidth: '30%' },
});
