import { useEffect, useLayoutEffect, useRef, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight, useWindowLayout } from '../../hooks';
import { radius, size, space, themedStyles, useTheme } from '../../theme';
import { removeOverlay, type Overlay } from './overlay-store';

/** Settles in about 250 ms, without a bounce. */
const OPENING_SPRING = { mass: 1, stiffness: 700, damping: 50, overshootClamping: true };

/** A drag down from the grabber still counts as a press on it. */
const GRABBER_REACH = { top: 0, left: 0, right: 0, bottom: 2000 };

export function SheetFrame({
  overlay,
  children,
}: {
  overlay: Overlay;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width } = useWindowLayout();
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const reducedMotion = useReducedMotion();
  const sheet = useRef<ActionSheetRef>(null);

  useEffect(() => {
    void KeyboardController.dismiss();
    sheet.current?.show();
  }, []);

  // Hiding dismisses the keyboard, so it must come before a following dialog takes the focus.
  useLayoutEffect(() => {
    if (overlay.closing) sheet.current?.hide();
  }, [overlay.closing]);

  return (
    <ActionSheet
      ref={sheet}
      isModal={false}
      animated={!reducedMotion}
      openAnimationConfig={OPENING_SPRING}
      closeOnPressBack={false}
      closeOnTouchBackdrop={false}
      onTouchBackdrop={overlay.dismiss}
      onClose={() => removeOverlay(overlay.id)}
      backdropProps={{ accessible: false, tabIndex: -1 }}
      overlayColor={colors.scrim}
      defaultOverlayOpacity={1}
      disableElevation
      overdrawEnabled={false}
      keyboardHandlerEnabled={false}
      useBottomSafeAreaPadding={false}
      containerStyle={{ ...styles.sheet, width: Math.min(width, overlay.width ?? size.sheet) }}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        pressRetentionOffset={GRABBER_REACH}
        style={styles.handle}
        onPress={overlay.dismiss}
      >
        <View style={styles.grabber} />
      </Pressable>
      {children}
      <View style={{ height: Math.max(bottom, keyboardHeight) }} />
    </ActionSheet>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  sheet: {
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.divider,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: { alignItems: 'center', paddingTop: space.sm, paddingBottom: space.md },
  grabber: { width: 36, height: 4, borderRadius: radius.round, backgroundColor: colors.pressed },
}));
