import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { radius, space, themedStyles, useTheme, type TextTone } from '../theme';
import { Text } from './Text';
import { reportingErrors } from './toast';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = {
  primary: 'onFill',
  secondary: 'text',
  plain: 'accent',
  danger: 'onFill',
} satisfies Record<string, TextTone>;

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  /** Also the accessible name. */
  label: string;
  variant?: keyof typeof TONES;
  icon?: LucideIcon;
  /** A few small words after the label, such as "2 left". */
  note?: string;
  /** Shows a spinner and takes no presses. */
  busy?: boolean;
  /** A rejection is shown to the user. */
  onPress(): unknown;
}

export function Button({
  label,
  variant = 'primary',
  icon: Icon,
  note,
  busy = false,
  disabled,
  style,
  onPress,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const tone = TONES[variant];
  const color = useTheme().colors[tone];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      accessibilityHint={note}
      disabled={disabled || busy}
      feedback={variant === 'plain' ? 'highlight' : 'shrink'}
      style={[styles.button, styles[variant], style]}
      onPress={() => reportingErrors(onPress)}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        Icon && <Icon color={color} size={17} />
      )}
      <Text variant="control" tone={tone} numberOfLines={2} style={styles.label}>
        {label}
      </Text>
      {note !== undefined && (
        <Text variant="badge" tone={tone}>
          {note}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.accentFill },
  secondary: { backgroundColor: colors.toolbar, borderWidth: 1, borderColor: colors.divider },
  plain: { paddingHorizontal: space.md },
  danger: { backgroundColor: colors.errorFill },
}));
