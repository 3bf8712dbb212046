import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../../hooks';
import { radius, size, space, themedStyles } from '../../theme';
import { useDoubleTapGuard } from '../double-tap';
import type { Overlay } from './overlay-store';

export function DialogFrame({
  overlay,
  children,
}: {
  overlay: Overlay;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const isGuarded = useDoubleTapGuard();
  return (
    <View
      style={[styles.scrim, { paddingTop: top, paddingBottom: Math.max(bottom, keyboardHeight) }]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={isGuarded ? undefined : overlay.dismiss}
      />
      <View style={[styles.card, { maxWidth: overlay.width ?? size.dialog }]}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.gutter,
    backgroundColor: colors.scrim,
  },
  card: {
    flexShrink: 1,
    width: '100%',
    marginVertical: space.gutter,
    paddingTop: space.lg,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.group,
    backgroundColor: colors.toolbar,
  },
}));
