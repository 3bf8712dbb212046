import {
  use,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { fonts, radius, size, space, themedStyles, useTheme } from '../theme';
import { MaxFontScaleContext, Text, textVariants } from './Text';

/** Keeps the keyboard from rewriting code. PlainPunctuation.swift sees to iOS's quotes and dashes. */
export const codeInputProps = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
} satisfies TextInputProps;

interface TextFieldProps extends TextInputProps {
  /** Also the accessible name. */
  label: string;
  /** For a field whose placeholder says it all, such as a search. */
  hideLabel?: boolean;
  error?: string | null;
  hint?: string;
  /** Monospaced, with no help from the keyboard. */
  code?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  code,
  style,
  onFocus,
  onBlur,
  ref,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, mode } = useTheme();
  const maxFontSizeMultiplier = use(MaxFontScaleContext);
  const [focused, setFocused] = useState(false);
  const input = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => input.current, []);

  // iOS applies `selectTextOnFocus` only in `focus()`, which `autoFocus` does not call.
  const selectsOnMount = props.autoFocus && props.selectTextOnFocus;
  useLayoutEffect(() => {
    if (selectsOnMount) input.current?.focus();
  }, [selectsOnMount]);

  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="label" tone="detail">
          {label}
        </Text>
      )}
      <TextInput
        ref={input}
        aria-label={label}
        keyboardAppearance={mode}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        placeholderTextColor={colors.detail}
        cursorColor={colors.accent}
        {...(code && codeInputProps)}
        {...props}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          code && styles.code,
          props.multiline && styles.multiline,
          focused && styles.focused,
          !!error && styles.invalid,
          style,
        ]}
      />
      {!!error && (
        <Text role="alert" variant="detail" tone="error">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="detail" tone="detail">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  field: { gap: 6 },
  input: {
    minHeight: size.target,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.pressed,
    borderRadius: radius.control,
    backgroundColor: colors.field,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  code: { ...textVariants.mono, fontSize: 15 },
  multiline: { textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
}));
