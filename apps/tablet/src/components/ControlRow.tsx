import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../hooks';
import { space } from '../theme';
import { Row, type RowProps } from './Row';

interface ControlRowProps extends Pick<RowProps, 'label' | 'detail' | 'icon' | 'mono' | 'style'> {
  /** Points, with the icon and padding, at a font scale of 1. */
  minLabelWidth?: number;
  children: ReactNode;
}

/** A row with trailing controls, which wrap below a label that would be under `minLabelWidth`. */
export function ControlRow({
  minLabelWidth = 104,
  style,
  children,
  ...row
}: ControlRowProps): ReactNode {
  const { fontScale } = useWindowLayout();
  return (
    <View style={[styles.row, style]}>
      <Row {...row} style={[styles.label, { flexBasis: minLabelWidth * fontScale }]} />
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  label: { flexGrow: 1, flexShrink: 1, paddingRight: space.xs },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingVertical: space.xs,
    paddingLeft: space.sm,
    paddingRight: space.md,
  },
});
