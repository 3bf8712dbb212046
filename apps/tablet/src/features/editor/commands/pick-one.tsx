import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { View, type TextInputKeyPressEvent } from 'react-native';
import { IconButton, Row, showDialog, Text, TextField } from '../../../components';
import { size, space, themedStyles } from '../../../theme';
import { focusPage } from '../page/connection';
import { usePageStatus } from '../page/page-status';
import { rankByLabel } from './ranking';

export interface Choice {
  label: string;
  /** Short text at the end, such as a shortcut or a line number. */
  value?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** How far it is nested. */
  depth?: number;
}

interface PickOptions<Item> {
  title: string;
  placeholder: string;
  items: readonly Item[];
  /** Sets the labels in the code font. */
  mono?: boolean;
}

const STEPS: Partial<Record<string, number>> = { ArrowDown: 1, ArrowUp: -1 };

function Picker<Item extends Choice>({
  title,
  placeholder,
  items,
  mono,
  close,
}: PickOptions<Item> & { close(item?: Item): void }): ReactNode {
  const styles = useStyles();
  const list = useRef<FlashListRef<Item>>(null);
  const [typed, setTyped] = useState('');
  const [marked, setMarked] = useState(0);
  const matches = rankByLabel(items, typed);

  const handleKey = (event: TextInputKeyPressEvent): void => {
    const { key } = event.nativeEvent;
    const step = STEPS[key];
    if (key === 'Escape') close();
    if (!step || matches.length === 0) return;
    event.preventDefault();
    const index = (marked + step + matches.length) % matches.length;
    setMarked(index);
    void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
  };

  return (
    <>
      <View style={styles.top}>
        <View style={styles.field}>
          <TextField
            label={title}
            placeholder={placeholder}
            hideLabel
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="go"
            submitBehavior="submit"
            value={typed}
            onChangeText={(text) => {
              setTyped(text);
              setMarked(0);
              list.current?.scrollToOffset({ offset: 0 });
            }}
            onKeyPress={handleKey}
            onSubmitEditing={() => matches[marked] && close(matches[marked])}
          />
        </View>
        <IconButton label="Cancel" icon={X} onPress={() => close()} />
      </View>
      <View style={styles.list}>
        <FlashList
          ref={list}
          data={matches}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={
            <Text tone="detail" style={styles.empty}>
              Nothing matches. Try fewer letters.
            </Text>
          }
          renderItem={({ item, index }) => (
            <Row
              label={item.label}
              value={item.value}
              icon={item.icon}
              leading={item.leading}
              mono={mono}
              style={[
                { paddingLeft: space.lg * (1 + (item.depth ?? 0)) },
                index === marked && styles.marked,
              ]}
              onPress={() => close(item)}
            />
          )}
        />
      </View>
    </>
  );
}

/** Offers a list that typing narrows. If the code had the keyboard, a cancel gives it back. */
export async function pickOne<Item extends Choice>(
  options: PickOptions<Item>,
): Promise<Item | undefined> {
  const { focused } = usePageStatus.getState();
  const item = await showDialog<Item>((close) => <Picker {...options} close={close} />, {
    label: options.title,
    width: size.sheet,
  });
  if (!item && focused) focusPage();
  return item;
}

const useStyles = themedStyles(({ colors }) => ({
  top: {
    flexDirection: 'row',
    gap: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingBottom: space.md,
  },
  field: { flex: 1 },
  list: { flexShrink: 1, height: 408, borderTopWidth: 1, borderTopColor: colors.divider },
  marked: { backgroundColor: colors.pressed },
  empty: { padding: space.xl, textAlign: 'center' },
}));
