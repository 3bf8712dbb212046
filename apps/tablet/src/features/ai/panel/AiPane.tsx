import KeyRound from 'lucide-react-native/icons/key-round';
import SquarePen from 'lucide-react-native/icons/square-pen';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import {
  Button,
  Chip,
  confirm,
  EmptyState,
  Header,
  IconButton,
  reportingErrors,
} from '../../../components';
import { showTab } from '../../../navigation/navigate';
import { countOf } from '../../../services';
import { themedStyles } from '../../../theme';
import type { EditorPaneProps } from '../../editor';
import { useRemaining } from '../../unlock';
import { beginVisit, leaveConversation, useConversation } from '../conversation/conversation-store';
import { loadDraft } from '../conversation/drafts';
import { useProviderStore } from '../providers/provider-store';
import { useUsableProviders } from '../providers/queries';
import { Chat } from './Chat';

async function startNewChat(): Promise<void> {
  const sure = await confirm({
    title: 'Start a new chat?',
    message: 'The replies in this one are not kept. Code that you inserted stays in your files.',
    confirmLabel: 'New chat',
  });
  if (sure) leaveConversation();
}

export function AiPane({ projectId, activePath, onClose }: EditorPaneProps): ReactNode {
  const styles = useStyles();
  const { providers, chosen, checking } = useUsableProviders();
  const preparing = useProviderStore((state) => state.preferences.onDeviceOptIn) && checking;
  const hasTurns = useConversation((state) => state.turns.length > 0);
  const remaining = useRemaining('aiSessions');

  useEffect(() => {
    beginVisit();
    reportingErrors(() => loadDraft(projectId));
  }, [projectId]);

  return (
    <View role="group" aria-label="AI panel" style={styles.pane}>
      <Header title="AI">
        {remaining !== null && <Chip label={`${countOf(remaining, 'session')} left`} />}
        {hasTurns && (
          <IconButton label="New chat" icon={SquarePen} iconSize={18} onPress={startNewChat} />
        )}
        <IconButton label="Close AI" icon={X} onPress={onClose} />
      </Header>
      {chosen ? (
        <Chat
          projectId={projectId}
          activePath={activePath}
          providers={providers}
          provider={chosen}
        />
      ) : (
        <EmptyState
          icon={KeyRound}
          title={preparing ? 'On-device AI is getting ready' : 'No AI provider yet'}
          message="Add your own key for OpenAI, Anthropic, Gemini or DeepSeek. Requests go straight from this tablet to that provider."
        >
          <Button label="Open Settings" onPress={() => showTab('Settings')} />
        </EmptyState>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  pane: { flex: 1, backgroundColor: colors.page },
}));
