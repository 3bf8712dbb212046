import type { CloudProviderId } from '@coilpad/contracts';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, reportingErrors, TextField } from '../../../components';
import { space } from '../../../theme';
import { cleanKey, keyProblem } from './keys';
import { PROVIDER_NAMES } from './provider-facts';
import { saveKey } from './provider-store';

interface KeyFormProps {
  provider: CloudProviderId;
  /** Called once the key is in the keychain. */
  onTest(): Promise<void>;
}

/** Saving is not a react-query mutation, whose cache would hold on to the key. */
export function KeyForm({ provider, onTest }: KeyFormProps): ReactNode {
  const [key, setKey] = useState('');
  const [error, setError] = useState<string | null>(null);

  const save = async (): Promise<boolean> => {
    const problem = keyProblem(key);
    setError(problem);
    if (!problem) await saveKey(provider, key);
    return !problem;
  };

  return (
    <View style={styles.form}>
      <View style={styles.field}>
        <TextField
          label={`${PROVIDER_NAMES[provider]} API key`}
          hideLabel
          code
          secureTextEntry
          importantForAutofill="no"
          placeholder="API key"
          returnKeyType="done"
          value={key}
          error={error}
          onChangeText={(typed) => {
            setKey(cleanKey(typed));
            setError(null);
          }}
          onSubmitEditing={() => reportingErrors(save)}
        />
      </View>
      <View style={styles.buttons}>
        <Button
          label="Test"
          variant="secondary"
          disabled={!key}
          onPress={async () => (await save()) && onTest()}
        />
        <Button
          label="Save"
          variant={key ? 'primary' : 'secondary'}
          disabled={!key}
          onPress={save}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: {
    flexGrow: 100,
    flexShrink: 1,
    flexBasis: 320,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: space.sm,
  },
  field: { flexGrow: 1, flexBasis: 120 },
  buttons: { flexDirection: 'row', gap: space.sm },
});
