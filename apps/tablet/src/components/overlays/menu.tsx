import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWindowLayout } from '../../hooks';
import { radius, space, themedStyles } from '../../theme';
import { Button } from '../Button';
import { Row } from '../Row';
import { showSheet } from './overlay-store';
import { SheetBody } from './SheetBody';

/** A longer menu has two columns, so that a tablet shows it without scrolling. */
const MAX_SINGLE_COLUMN_ITEMS = 10;

export interface MenuItem {
  label: string;
  detail?: string;
  /** Short trailing text. */
  value?: string;
  icon?: LucideIcon;
  destructive?: boolean;
  disabled?: boolean;
}

interface MenuOptions<Item> {
  title: string;
  message?: string;
  items: readonly Item[];
}

interface MenuItemsProps<Item> {
  items: readonly Item[];
  onSelect(item: Item): void;
}

function MenuItems<Item extends MenuItem>({ items, onSelect }: MenuItemsProps<Item>): ReactNode {
  const styles = useStyles();
  const { wide, fontScale } = useWindowLayout();
  const hasTwoColumns = wide && fontScale <= 1 && items.length > MAX_SINGLE_COLUMN_ITEMS;
  const middleIndex = Math.ceil(items.length / 2);
  const columns = hasTwoColumns ? [items.slice(0, middleIndex), items.slice(middleIndex)] : [items];
  return (
    <View style={styles.columns}>
      {columns.map((columnItems, columnIndex) => (
        <View
          key={columnIndex}
          style={[styles.column, columnIndex < columns.length - 1 && styles.divided]}
        >
          {columnItems.map((item, index) => (
            <Row
              key={index}
              label={item.label}
              detail={item.detail}
              value={item.value}
              icon={item.icon}
              tone={item.destructive ? 'error' : undefined}
              disabled={item.disabled}
              style={styles.item}
              onPress={() => onSelect(item)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

/** Offers a list in a sheet, and resolves to the chosen item. */
export function showMenu<Item extends MenuItem>({
  title,
  message,
  items,
}: MenuOptions<Item>): Promise<Item | undefined> {
  return showSheet<Item>(
    (close) => (
      <SheetBody
        title={title}
        message={message}
        footer={<Button label="Cancel" variant="plain" onPress={() => close()} />}
      >
        <MenuItems<Item> items={items} onSelect={close} />
      </SheetBody>
    ),
    { label: title },
  );
}

const useStyles = themedStyles(({ colors }) => ({
  columns: { flexDirection: 'row', marginHorizontal: -space.md },
  column: { flex: 1 },
  divided: { borderRightWidth: 1, borderRightColor: colors.divider },
  item: { paddingHorizontal: space.md, borderRadius: radius.control },
}));
