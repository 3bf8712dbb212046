import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, size, space, useTheme, type Signal } from '../theme';
import { Text } from './Text';

const ICONS = {
  accent: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: TriangleAlert,
};

interface NoticeProps {
  message: string;
  tone?: Signal;
  /** Square corners, for a strip that runs from edge to edge. */
  strip?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Buttons. They wrap below the message where there is no room. */
  children?: ReactNode;
}

/** A tinted message that stays for as long as it is true. */
export function Notice({ message, tone = 'info', strip, style, children }: NoticeProps): ReactNode {
  const { colors, tints } = useTheme();
  const Icon = ICONS[tone];
  return (
    <View
      style={[styles.notice, !strip && styles.rounded, { backgroundColor: tints[tone] }, style]}
    >
      <View style={styles.words}>
        <View>
          <Icon color={colors[tone]} size={16} />
        </View>
        <Text
          role={tone === 'error' ? 'alert' : undefined}
          accessibilityLiveRegion="polite"
          variant="detail"
          style={styles.message}
        >
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    minHeight: size.target,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  rounded: { borderRadius: radius.control },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: 9,
  },
  message: { flex: 1, minWidth: 0 },
});
