import type { CloudProviderId } from '@coilpad/contracts';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, confirm, Notice, SheetBody, showSheet, Text } from '../../../components';
import { useWindowLayout } from '../../../hooks';
import { getServices } from '../../../services';
import { size, space } from '../../../theme';
import { aiErrorCode, describeFailure } from '../failure-wording';
import { obtainConsent } from './consent';
import { KeyForm } from './KeyForm';
import { ModelButton } from './ModelButton';
import { ModelChooser } from './ModelChooser';
import { PROVIDER_NAMES } from './provider-facts';
import { deleteKey, useProviderStore } from './provider-store';

/** Points, at a font scale of 1. It fits the longest provider name, so the key fields align. */
const MIN_NAME_WIDTH = 96;

function showModelSheet(provider: CloudProviderId): Promise<void> {
  const title = `${PROVIDER_NAMES[provider]} model`;
  return showSheet(
    (close) => (
      <SheetBody
        title={title}
        scroll={false}
        footer={<Button label="Cancel" variant="plain" onPress={close} />}
      >
        <ModelChooser provider={provider} onChosen={close} />
      </SheetBody>
    ),
    { label: title },
  );
}

function TestFailure({ error, provider }: { error: Error; provider: CloudProviderId }): ReactNode {
  const code = aiErrorCode(error);
  return (
    <Notice
      tone={code === 'models-hidden' ? 'warning' : 'error'}
      message={code === 'key-rejected' ? 'Key rejected' : describeFailure(error, provider).message}
    />
  );
}

export function ProviderSettings({ provider }: { provider: CloudProviderId }): ReactNode {
  const name = PROVIDER_NAMES[provider];
  const { fontScale } = useWindowLayout();
  const hasKey = useProviderStore((state) => state.configs[provider]?.hasKey);
  const ending = useProviderStore((state) => state.keyEndings[provider] ?? '');
  const test = useMutation({
    mutationFn: () => getServices().ai.cloud[provider].listModels(),
  });

  const runTest = async (): Promise<void> => {
    if (await obtainConsent(provider)) test.mutate();
  };

  const remove = async (): Promise<void> => {
    const sure = await confirm({
      title: `Delete the ${name} key?`,
      message:
        'It is removed from this tablet. It stays valid until you revoke it with the provider.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!sure) return;
    await deleteKey(provider);
    test.reset();
  };

  return (
    <View role="group" aria-label={name} style={styles.provider}>
      <View style={styles.line}>
        <View style={[styles.name, { minWidth: MIN_NAME_WIDTH * fontScale }]}>
          <Text>{name}</Text>
          {hasKey && <Text variant="mono" tone="detail">{`••••${ending}`}</Text>}
        </View>
        {hasKey ? (
          <>
            <ModelButton provider={provider} onOpen={() => showModelSheet(provider)} />
            <View style={styles.buttons}>
              <Button label="Test" variant="secondary" busy={test.isPending} onPress={runTest} />
              <Button label="Delete" variant="secondary" onPress={remove} />
            </View>
          </>
        ) : (
          <KeyForm provider={provider} onTest={runTest} />
        )}
      </View>
      {test.isSuccess && <Notice tone="success" message="Key accepted" />}
      {test.isError && <TestFailure error={test.error} provider={provider} />}
    </View>
  );
}

const styles = StyleSheet.create({
  provider: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: space.sm,
  },
  name: { flexGrow: 1, justifyContent: 'center', minHeight: size.target },
  buttons: { flexDirection: 'row', gap: space.sm },
});
