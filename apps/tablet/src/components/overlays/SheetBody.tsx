import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { maxFontScale, space, useTheme } from '../../theme';
import { Text } from '../Text';

interface SheetBodyProps {
  title: string;
  icon?: LucideIcon;
  message?: string;
  /** False for content that scrolls by itself, such as a list. */
  scroll?: boolean;
  /** Buttons, stacked below the content and always in view. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The layout of a sheet or a dialog: a title, content that scrolls, and buttons. */
export function SheetBody({
  title,
  icon: Icon,
  message,
  scroll = true,
  footer,
  children,
}: SheetBodyProps): ReactNode {
  const { colors } = useTheme();
  const content = (
    <>
      {!!message && <Text tone="supporting">{message}</Text>}
      {children}
    </>
  );
  return (
    <View style={styles.body}>
      <View style={styles.top}>
        {Icon && <Icon color={colors.accent} size={20} />}
        <Text
          role="heading"
          variant="section"
          numberOfLines={3}
          maxFontSizeMultiplier={maxFontScale.title}
          style={styles.title}
        >
          {title}
        </Text>
      </View>
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.shrinking}
          contentContainerStyle={styles.content}
        >
          {content}
        </ScrollView>
      ) : (
        <View style={[styles.shrinking, styles.content]}>{content}</View>
      )}
      {!!footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flexShrink: 1, gap: space.gutter, paddingBottom: space.gutter },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg },
  title: { flex: 1 },
  shrinking: { flexGrow: 0, flexShrink: 1 },
  content: { gap: space.gutter, paddingHorizontal: space.lg },
  footer: { gap: space.sm, paddingHorizontal: space.lg },
});
