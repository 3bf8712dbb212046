import { useEffect, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight, useWindowLayout } from '../../hooks';
import { radius, size, space, themedStyles, useTheme } from '../../theme';
import { useDoubleTapGuard } from '../double-tap';
import { removeOverlay, type Overlay } from './overlay-store';

/** Settles in about 250 ms, without a bounce. */
const OPENING_SPRING = { mass: 1, stiffness: 700, damping: 50, overshootClamping: true };

/** Points between the status bar and the tallest content: the handle and a strip of backdrop. */
const MIN_CONTENT_TOP = 56;

export function SheetFrame({
  overlay,
  children,
}: {
  overlay: Overlay;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width, height } = useWindowLayout();
  const { top, bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const reducedMotion = useReducedMotion();
  const sheet = useRef<ActionSheetRef>(null);
  const isGuarded = useDoubleTapGuard();

  // ActionSheet recomputes its position only when the sheet's own layout changes. Toggling one
  // point of height on each layout of the window makes it do so after a rotation or a resize.
  const [extraHeight, setExtraHeight] = useState(0);
  const forceSheetLayout = (): void => setExtraHeight(1 - extraHeight);

  useEffect(() => {
    void KeyboardController.dismiss();
    sheet.current?.show();
  }, []);

  // Hiding dismisses the keyboard, so it must come before a following dialog takes the focus.
  useLayoutEffect(() => {
    if (overlay.closing) sheet.current?.hide();
  }, [overlay.closing]);

  return (
    <View style={StyleSheet.absoluteFill} onLayout={forceSheetLayout}>
      <ActionSheet
        ref={sheet}
        isModal={false}
        animated={!reducedMotion}
        openAnimationConfig={OPENING_SPRING}
        closeOnPressBack={false}
        closeOnTouchBackdrop={false}
        onTouchBackdrop={isGuarded ? undefined : overlay.dismiss}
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
        {/* The handle stays the responder until release, so a tap and a drag both dismiss. */}
        <View
          style={styles.handle}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderRelease={overlay.dismiss}
        >
          <View style={styles.grabber} />
        </View>
        <View style={[styles.content, { maxHeight: height - top - bottom - MIN_CONTENT_TOP }]}>
          {children}
        </View>
        <View style={{ height: Math.max(bottom, keyboardHeight) + extraHeight }} />
      </ActionSheet>
    </View>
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
  content: { flexShrink: 1 },
  handle: { alignItems: 'center', paddingTop: space.sm, paddingBottom: space.md },
  grabber: { width: 36, height: 4, borderRadius: radius.round, backgroundColor: colors.pressed },
}));
