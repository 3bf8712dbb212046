import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../theme';
import { Button } from '../Button';
import { Row } from '../Row';
import { showSheet } from './overlay-store';
import { SheetBody } from './SheetBody';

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
        <View style={styles.items}>
          {items.map((item, index) => (
            <Row
              key={index}
              label={item.label}
              detail={item.detail}
              value={item.value}
              icon={item.icon}
              tone={item.destructive ? 'error' : undefined}
              disabled={item.disabled}
              style={styles.item}
              onPress={() => close(item)}
            />
          ))}
        </View>
      </SheetBody>
    ),
    { label: title },
  );
}

const styles = StyleSheet.create({
  items: { marginHorizontal: -space.md },
  item: { paddingHorizontal: space.md, borderRadius: radius.control },
});
