import type { CloudProviderId } from '@coilpad/contracts';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { Button, Notice, reportingErrors, Row, TextField } from '../../../components';
import { radius, space, useTheme } from '../../../theme';
import { describeFailure } from '../failure-wording';
import { updateConfig, useProviderStore } from './provider-store';
import { useModels } from './queries';

/** Room for the longest names, which are those of fine-tuned models. */
const NAME_LIMIT_CHARACTERS = 200;

interface ModelChooserProps {
  provider: CloudProviderId;
  onChosen(): void;
}

/** The provider's live list, under a field that filters it or names a model that it lacks. */
export function ModelChooser({ provider, onChosen }: ModelChooserProps): ReactNode {
  const { colors } = useTheme();
  const current = useProviderStore((state) => state.configs[provider]?.model);
  const { data: models = [], error, isFetching, refetch } = useModels(provider);
  const [text, setText] = useState('');
  const typed = text.trim();
  const matches = models.filter((model) => model.toLowerCase().includes(typed.toLowerCase()));

  const choose = async (model: string): Promise<void> => {
    await updateConfig(provider, { model });
    onChosen();
  };

  return (
    <View style={styles.chooser}>
      <TextField
        label="Model name"
        hideLabel
        code
        placeholder="Search, or type a name"
        maxLength={NAME_LIMIT_CHARACTERS}
        returnKeyType="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => reportingErrors(() => typed && choose(typed))}
      />
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.list}>
        {isFetching && (
          <ActivityIndicator
            aria-label="Loading models"
            color={colors.detail}
            style={styles.wait}
          />
        )}
        {!!error && !isFetching && (
          <Notice tone="warning" message={describeFailure(error, provider).message}>
            <Button label="Retry" variant="plain" onPress={refetch} />
          </Notice>
        )}
        <View role="radiogroup" aria-label="Models">
          {matches.map((model) => (
            <Row
              key={model}
              role="radio"
              aria-checked={model === current}
              label={model}
              mono
              style={styles.row}
              onPress={() => choose(model)}
            >
              {model === current && <Check color={colors.accent} size={16} />}
            </Row>
          ))}
        </View>
        {!!typed && !models.includes(typed) && (
          <Row
            label={`Use “${typed}”`}
            tone="accent"
            mono
            style={styles.row}
            onPress={() => choose(typed)}
          />
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chooser: { flexShrink: 1, gap: space.sm },
  list: { flexGrow: 0, maxHeight: 312 },
  wait: { margin: space.xl },
  row: { paddingHorizontal: space.md, borderRadius: radius.control },
});
