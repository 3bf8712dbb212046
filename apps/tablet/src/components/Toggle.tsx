import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from '../theme';
import { Row, type RowProps } from './Row';

interface ToggleProps extends Pick<RowProps, 'label' | 'detail' | 'icon' | 'disabled' | 'style'> {
  value: boolean;
  onChange(value: boolean): unknown;
}

/** A labelled switch. The whole row is the target. */
export function Toggle({ value, onChange, ...row }: ToggleProps): ReactNode {
  const styles = useStyles();
  return (
    <Row {...row} role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { width: 46, padding: 3, borderRadius: radius.round, backgroundColor: colors.pressed },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accentFill },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.detail },
  thumbOn: { backgroundColor: colors.onFill },
}));
