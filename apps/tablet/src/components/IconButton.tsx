import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, useTheme, type TextTone } from '../theme';
import { reportingErrors } from './toast';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  /** The accessible name. */
  label: string;
  icon: LucideIcon;
  tone?: TextTone;
  iconSize?: number;
  /** A rejection is shown to the user. */
  onPress(): unknown;
}

export function IconButton({
  label,
  icon: Icon,
  tone = 'supporting',
  iconSize = 20,
  style,
  onPress,
  ...props
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, style]}
      onPress={() => reportingErrors(onPress)}
      {...props}
    >
      <Icon color={colors[tone]} size={iconSize} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});
