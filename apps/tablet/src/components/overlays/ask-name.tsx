import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../../services';
import { space } from '../../theme';
import { Button } from '../Button';
import { TextField } from '../TextField';
import { showDialog } from './overlay-store';
import { SheetBody } from './SheetBody';

interface AskNameOptions {
  title: string;
  /** The verb, such as "Create". */
  confirmLabel: string;
  /** The field's label. "Name" when left out. */
  label?: string;
  initialValue?: string;
  placeholder?: string;
  hint?: string;
  /** For an answer that is code, not a name. */
  code?: boolean;
  /** A sentence that says what is wrong with the trimmed text, or null. */
  validate(name: string): string | null;
  /** Runs before the dialog closes. A rejection shows beside the field, and the text stays. */
  submit?(name: string): Promise<unknown>;
}

interface NameFormProps extends AskNameOptions {
  onEdit(): void;
  close(name?: string): void;
}

function NameForm({
  title,
  confirmLabel,
  label = 'Name',
  initialValue = '',
  validate,
  submit,
  onEdit,
  close,
  ...field
}: NameFormProps): ReactNode {
  const [text, setText] = useState(initialValue);
  const [error, setError] = useState<string | null>(null);
  const submitting = useRef(false);

  const finish = (): void => {
    const name = text.trim();
    const problem = validate(name);
    if (submitting.current) return;
    if (problem) return setError(problem);
    submitting.current = true;
    Promise.resolve(submit?.(name)).then(
      () => close(name),
      (failure: unknown) => {
        submitting.current = false;
        setError(describeError(failure));
      },
    );
  };

  return (
    <SheetBody
      title={title}
      footer={
        <View style={styles.buttons}>
          <Button label="Cancel" variant="plain" onPress={() => close()} />
          <Button label={confirmLabel} onPress={finish} />
        </View>
      }
    >
      <TextField
        {...field}
        label={label}
        value={text}
        error={error}
        autoFocus
        selectTextOnFocus={initialValue !== ''}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={(next) => {
          onEdit();
          setText(next);
          setError(next.trim() ? validate(next.trim()) : null);
        }}
        onSubmitEditing={finish}
      />
    </SheetBody>
  );
}

/** Asks for one line of text. Once the user has typed, only its own buttons close it. */
export function askName(options: AskNameOptions): Promise<string | undefined> {
  let edited = false;
  return showDialog<string>(
    (close) => <NameForm {...options} close={close} onEdit={() => (edited = true)} />,
    { label: options.title, dismissible: () => !edited },
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
});
