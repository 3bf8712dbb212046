import type { AiProviderId, CloudProviderId } from '@coilpad/contracts';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Bar, ChoiceChips, Notice } from '../../../components';
import { useOnline } from '../../../hooks';
import { describeError } from '../../../services';
import { space, themedStyles } from '../../../theme';
import { ask } from '../conversation/ask';
import type { Turn } from '../conversation/rules';
import { ModelButton } from '../providers/ModelButton';
import { PROVIDER_NAMES } from '../providers/provider-facts';
import { updatePreferences } from '../providers/provider-store';
import { IncludeFileToggle } from './IncludeFileToggle';
import { ModelListOverlay } from './ModelListOverlay';
import { PromptBox } from './PromptBox';
import { Transcript } from './Transcript';

interface ChatProps {
  projectId: string;
  activePath: string | null;
  providers: AiProviderId[];
  provider: AiProviderId;
}

export function Chat({ projectId, activePath, providers, provider }: ChatProps): ReactNode {
  const styles = useStyles();
  const reachable = useOnline() || provider === 'ondevice';
  // Held by provider, so that switching never lists the models of one that was not agreed to.
  const [listing, setListing] = useState<CloudProviderId | null>(null);
  const { mutate, error } = useMutation({ mutationFn: ask });
  const retryTurn = (turn: Turn): void => {
    // If the turn sent no file, the toggle applies to the file that it names now.
    const path = turn.sentText === null ? activePath : turn.path;
    mutate({ projectId, provider, prompt: turn.prompt, path });
  };

  return (
    <>
      <View style={styles.replies}>
        <Transcript
          projectId={projectId}
          activePath={activePath}
          onRetry={reachable ? retryTurn : undefined}
        />
        {listing === provider && (
          <ModelListOverlay provider={listing} onClose={() => setListing(null)} />
        )}
      </View>
      {!!error && <Notice strip tone="error" message={describeError(error)} />}
      {!reachable && (
        <Notice
          strip
          tone="warning"
          message={`You are offline. ${PROVIDER_NAMES[provider]} needs a connection.`}
        />
      )}
      <Bar style={styles.composer}>
        <IncludeFileToggle path={activePath} />
        <PromptBox
          projectId={projectId}
          reachable={reachable}
          onGenerate={(prompt) => mutate({ projectId, provider, prompt, path: activePath })}
        />
        <View style={styles.choices}>
          <View style={styles.providers}>
            <ChoiceChips
              label="Provider"
              options={providers.map((value) => ({ value, label: PROVIDER_NAMES[value] }))}
              value={provider}
              onChange={(value) => updatePreferences({ provider: value })}
            />
          </View>
          {provider !== 'ondevice' && (
            <ModelButton
              provider={provider}
              onOpen={() => setListing(listing === provider ? null : provider)}
            />
          )}
        </View>
      </Bar>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  replies: { flex: 1 },
  composer: {
    paddingHorizontal: space.md,
    paddingBottom: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: space.xs,
  },
  providers: { maxWidth: '100%' },
}));
