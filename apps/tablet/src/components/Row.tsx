import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../hooks';
import { space, useTheme, type TextTone } from '../theme';
import { Text } from './Text';
import { reportingErrors } from './toast';
import { Touchable, type TouchableProps } from './Touchable';

/** Points, at a font scale of 1, below which `value` goes under the label. */
const MIN_WIDTH_WITH_TRAILING_VALUE = 300;

export interface RowProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  /** Also the accessible name. */
  label: string;
  detail?: string;
  /** Short text at the end, such as the present choice. */
  value?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  tone?: TextTone;
  /** Sets the label in the code font, for paths and ids. */
  mono?: boolean;
  /** Shows that the row leads somewhere. */
  chevron?: boolean;
  /** Without it the row is not a control, and its children may be. */
  onPress?(): unknown;
  /** Shown at the end. */
  children?: ReactNode;
}

/** One line of a group, a menu or a list. */
export function Row({
  label,
  detail,
  value,
  icon: Icon,
  leading,
  tone,
  mono,
  chevron,
  onPress,
  children,
  style,
  ...props
}: RowProps): ReactNode {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowLayout();
  const isValueTrailing = width >= MIN_WIDTH_WITH_TRAILING_VALUE * fontScale;
  const content = (
    <>
      {leading}
      {Icon && <Icon color={colors[tone ?? 'detail']} size={18} />}
      <View style={styles.words}>
        <Text variant={mono ? 'mono' : 'body'} tone={tone} numberOfLines={3}>
          {label}
        </Text>
        {!!detail && (
          <Text variant="detail" tone="detail">
            {detail}
          </Text>
        )}
        {!!value && !isValueTrailing && (
          <Text variant="control" tone="detail">
            {value}
          </Text>
        )}
      </View>
      {!!value && isValueTrailing && (
        <Text
          variant="control"
          tone="detail"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.value}
        >
          {value}
        </Text>
      )}
      {children}
      {chevron && <ChevronRight color={colors.detail} size={18} />}
    </>
  );
  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={value ?? detail}
      {...props}
      style={[styles.row, style]}
      onPress={() => reportingErrors(onPress)}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 48,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
  },
  words: { flex: 1, gap: 2, paddingVertical: 6 },
  value: { maxWidth: '50%' },
});
