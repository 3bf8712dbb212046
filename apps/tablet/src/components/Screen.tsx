import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space, themedStyles } from '../theme';
import { Text } from './Text';

/** Centres content at the width of a list. It suits a scroller's `contentContainerStyle`. */
export const { column } = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: size.column + 2 * space.gutter,
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
  },
});

interface ScreenProps {
  /** A tab's large title. A pushed screen puts a `Header` first among its children instead. */
  title?: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** A screen's ground. The app's frame already keeps it clear of system bars and the keyboard. */
export function Screen({ title, actions, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      {!!title && (
        <View style={[column, styles.top]}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <View style={styles.actions}>{actions}</View>
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingTop: space.xl,
    paddingBottom: space.md,
  },
  actions: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
  },
}));
