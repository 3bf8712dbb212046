import type { LucideIcon } from 'lucide-react-native';
import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import Regex from 'lucide-react-native/icons/regex';
import Replace from 'lucide-react-native/icons/replace';
import WholeWord from 'lucide-react-native/icons/whole-word';
import { useEffect, useRef, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import type { EditorSearchQuery } from '@coilpad/contracts';
import { Bar, Text, TextField, Touchable } from '../../../components';
import { radius, space, themedStyles, useTheme } from '../../../theme';
import { searchRequests } from './show-search';

interface OptionProps {
  label: string;
  icon: LucideIcon;
  checked: boolean;
  /** Shows the label beside the icon. */
  worded?: boolean;
  onChange(checked: boolean): void;
}

function Option({ label, icon: Icon, checked, worded, onChange }: OptionProps): ReactNode {
  const styles = useStyles();
  const tone = checked ? 'accent' : 'detail';
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      style={[styles.option, checked && styles.checked]}
      onPress={() => onChange(!checked)}
    >
      <Icon color={useTheme().colors[tone]} size={20} />
      {worded && (
        <Text variant="control" tone={tone}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

interface SearchFormProps {
  query: EditorSearchQuery;
  error?: string;
  /** An empty patch asks for the same search again. */
  onChange(patch: Partial<EditorSearchQuery>): void;
}

export function SearchForm({ query, error, onChange }: SearchFormProps): ReactNode {
  const styles = useStyles();
  const field = useRef<TextInput>(null);
  // A pane that was covered takes the focus only once it has been drawn in front.
  useEffect(
    () => searchRequests.subscribe(() => requestAnimationFrame(() => field.current?.focus())),
    [],
  );
  return (
    <Bar style={styles.form}>
      <TextField
        ref={field}
        label="Search for"
        placeholder="Search all files"
        hideLabel
        code
        autoFocus
        returnKeyType="search"
        value={query.text}
        error={error}
        onChangeText={(text) => onChange({ text })}
        onSubmitEditing={() => onChange({})}
      />
      {query.replacement !== undefined && (
        <TextField
          label="Replace with"
          placeholder={query.regex ? 'Replace with ($1 is group 1)' : 'Replace with'}
          hideLabel
          code
          value={query.replacement}
          onChangeText={(replacement) => onChange({ replacement })}
        />
      )}
      <View style={styles.options}>
        <Option
          label="Match case"
          icon={CaseSensitive}
          checked={query.matchCase}
          onChange={(matchCase) => onChange({ matchCase })}
        />
        <Option
          label="Whole word"
          icon={WholeWord}
          checked={query.wholeWord}
          onChange={(wholeWord) => onChange({ wholeWord })}
        />
        <Option
          label="Regular expression"
          icon={Regex}
          checked={query.regex}
          onChange={(regex) => onChange({ regex })}
        />
        <View style={styles.gap} />
        <Option
          label="Replace"
          icon={Replace}
          worded
          checked={query.replacement !== undefined}
          onChange={(replacing) => onChange({ replacement: replacing ? '' : undefined })}
        />
      </View>
    </Bar>
  );
}

const useStyles = themedStyles(({ colors, tints }) => ({
  form: { gap: space.sm, padding: space.md, paddingBottom: space.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  gap: { flex: 1 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.control,
  },
  checked: { borderColor: colors.accent, backgroundColor: tints.accent },
}));
