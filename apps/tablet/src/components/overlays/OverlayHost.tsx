import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBackButton } from '../../hooks';
import { ErrorBoundary } from '../ErrorBoundary';
import { DialogFrame } from './DialogFrame';
import { useOverlays, type Overlay } from './overlay-store';
import { SheetFrame } from './SheetFrame';

function Layer({ overlay, active }: { overlay: Overlay; active: boolean }): ReactNode {
  useBackButton(active, overlay.dismiss);
  const Frame = overlay.kind === 'sheet' ? SheetFrame : DialogFrame;
  const reach = { 'aria-hidden': !active, inert: !active };
  return (
    <View {...reach} style={[StyleSheet.absoluteFill, styles.layer, !active && styles.passive]}>
      <Frame overlay={overlay}>
        <View
          // A flattened view does not receive `onAccessibilityEscape`.
          collapsable={false}
          role="dialog"
          aria-modal
          aria-label={overlay.label}
          onAccessibilityEscape={overlay.dismiss}
          style={styles.content}
        >
          <ErrorBoundary name={overlay.label}>{overlay.content}</ErrorBoundary>
        </View>
      </Frame>
    </View>
  );
}

/**
 * Draws the open sheets and dialogs over the app. They are plain views because iOS presents one
 * native modal at a time, which would block pickers and hide toasts.
 */
export function OverlayHost(): ReactNode {
  const stack = useOverlays((overlays) => overlays.stack);
  const top = stack.filter((overlay) => !overlay.closing).at(-1);
  return stack.map((overlay) => (
    <Layer key={overlay.id} overlay={overlay} active={overlay === top} />
  ));
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden' },
  passive: { pointerEvents: 'none' },
  content: { flexShrink: 1 },
});
