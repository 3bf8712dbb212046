import type { AiProviderId } from '@coilpad/contracts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components';
import { radius, space, themedStyles } from '../../../theme';
import { baseName } from '../../files';
import { PROVIDER_NAMES } from '../providers/provider-facts';

interface TurnOpeningProps {
  provider: AiProviderId;
  prompt: string;
  sentPath: string | null;
}

/** What the user asked, and who answers. */
export function TurnOpening({ provider, prompt, sentPath }: TurnOpeningProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View style={styles.prompt}>
        <Text selectable>{prompt}</Text>
        {!!sentPath && (
          <Text variant="mono" tone="detail" numberOfLines={1}>{`with ${baseName(sentPath)}`}</Text>
        )}
      </View>
      <Text variant="label" tone="detail">
        {PROVIDER_NAMES[provider]}
      </Text>
    </>
  );
}

const useStyles = themedStyles(({ tints }) => ({
  prompt: {
    alignSelf: 'flex-end',
    gap: space.xs,
    maxWidth: '90%',
    marginVertical: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.group,
    backgroundColor: tints.accent,
  },
}));
