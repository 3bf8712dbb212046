import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, themedStyles, useTheme } from '../theme';
import { Row, type RowProps } from './Row';

interface CheckboxProps extends Pick<
  RowProps,
  'label' | 'detail' | 'mono' | 'disabled' | 'style' | 'children'
> {
  /** `radio` draws a round mark, for one choice of several. */
  role?: 'checkbox' | 'radio';
  checked: boolean;
  onChange(checked: boolean): unknown;
}

/** A row with a mark before its label. The whole row is the target. */
export function Checkbox({
  role = 'checkbox',
  checked,
  onChange,
  ...row
}: CheckboxProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const mark = (
    <View style={[styles.mark, styles[role], checked && styles.checked]}>
      {checked && <Check color={colors.onFill} size={13} strokeWidth={3} />}
    </View>
  );
  return (
    <Row
      {...row}
      role={role}
      aria-checked={checked}
      leading={mark}
      onPress={() => onChange(!checked)}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  mark: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.detail,
  },
  checkbox: { borderRadius: radius.chip },
  radio: { borderRadius: radius.round },
  checked: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
}));
