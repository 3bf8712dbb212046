import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useWindowLayout } from '../hooks';
import { radius, size, space, useTheme, type Signal } from '../theme';
import { Text } from './Text';

/** Points, at a font scale of 1, below which the buttons wrap under the message. */
const MIN_MESSAGE_WIDTH = 200;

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
  const { fontScale } = useWindowLayout();
  const Icon = ICONS[tone];
  return (
    <View
      style={[styles.notice, !strip && styles.rounded, { backgroundColor: tints[tone] }, style]}
    >
      <View style={[styles.content, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}>
        <Icon color={colors[tone]} size={16} />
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
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: 9,
  },
  message: { flex: 1 },
});
