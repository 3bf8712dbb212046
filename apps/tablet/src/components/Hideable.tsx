import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface HideableProps extends ViewProps {
  visible: boolean;
}

/**
 * Fills its parent, and stays mounted while hidden from sight, touch, focus and screen readers.
 * `display: none` would not do: it unmounts the native views, and a web view's page with them.
 */
export function Hideable({ visible, style, ...props }: HideableProps): ReactNode {
  const hiddenFromAll = { 'aria-hidden': !visible, inert: !visible };
  return (
    <View
      collapsable={false}
      testID={visible ? undefined : 'hidden'}
      {...hiddenFromAll}
      {...props}
      style={[styles.panel, style, !visible && styles.hidden]}
    />
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  hidden: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    opacity: 0,
    pointerEvents: 'none',
  },
});
