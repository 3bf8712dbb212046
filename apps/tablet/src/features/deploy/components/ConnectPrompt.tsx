import type { HostAccount } from '@coilpad/contracts';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';
import { Button, EmptyState } from '../../../components';
import { connectAccount } from './ConnectSheet';

/** For no account, or one whose token was revoked. */
export function ConnectPrompt({ account }: { account: HostAccount | null }): ReactNode {
  return account ? (
    <EmptyState
      icon={Unplug}
      tone="warning"
      title="Disconnected"
      message={`GitHub no longer accepts the sign-in for ${account.login}. Reconnect to carry on where you left off.`}
    >
      <Button label="Reconnect" onPress={connectAccount} />
    </EmptyState>
  ) : (
    <EmptyState
      icon={CloudUpload}
      title="Push to GitHub"
      message="Connect your account to push this project to a repository. Your code goes straight from this tablet to GitHub."
    >
      <Button label="Connect" onPress={connectAccount} />
    </EmptyState>
  );
}
