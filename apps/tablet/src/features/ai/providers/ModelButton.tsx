import type { CloudProviderId } from '@coilpad/contracts';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { reportingErrors, Text, Touchable } from '../../../components';
import { radius, space, useTheme } from '../../../theme';
import { obtainConsent } from './consent';
import { useProviderStore } from './provider-store';

interface ModelButtonProps {
  provider: CloudProviderId;
  /** Called only with the user's consent, because listing models is a request. */
  onOpen(): unknown;
}

export function ModelButton({ provider, onOpen }: ModelButtonProps): ReactNode {
  const { colors } = useTheme();
  const model = useProviderStore((state) => state.configs[provider]?.model);
  return (
    <Touchable
      aria-label={`Model: ${model}`}
      style={styles.button}
      onPress={() => reportingErrors(async () => (await obtainConsent(provider)) && onOpen())}
    >
      <Text variant="mono" tone="supporting" numberOfLines={1} style={styles.name}>
        {model}
      </Text>
      <View>
        <ChevronsUpDown color={colors.detail} size={14} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: 200,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
  name: { flexShrink: 1 },
});
