import { useQuery } from '@tanstack/react-query';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';
import { Button, confirm, ControlRow, Group, Row } from '../../../components';
import { accountQuery, signOut } from '../account';
import { connectAccount } from './ConnectSheet';

async function askDisconnect(): Promise<void> {
  const isSure = await confirm({
    title: 'Disconnect from GitHub?',
    message:
      'The sign-in is removed from this tablet, and your projects and repositories stay as they are. To withdraw Coilpad’s access altogether, revoke it under Applications in GitHub’s settings.',
    confirmLabel: 'Disconnect',
    destructive: true,
  });
  if (isSure) await signOut();
}

export function HostingSettings(): ReactNode {
  const { data: account, isPending } = useQuery(accountQuery);

  function row(): ReactNode {
    if (isPending) return <Row icon={CircleUser} label="Account" />;
    if (account && !account.isRevoked) {
      return (
        <ControlRow icon={CircleUser} label={account.login} detail={account.name ?? undefined}>
          <Button label="Disconnect" variant="plain" onPress={askDisconnect} />
        </ControlRow>
      );
    }
    return (
      <ControlRow
        icon={Unplug}
        label={account ? 'Disconnected' : 'Not connected'}
        detail={account ? `GitHub no longer accepts the sign-in for ${account.login}.` : undefined}
      >
        <Button
          label={account ? 'Reconnect' : 'Connect'}
          variant="plain"
          onPress={connectAccount}
        />
      </ControlRow>
    );
  }

  return (
    <Group
      title="GitHub"
      footer="The sign-in is kept in this tablet’s keychain and sent only to GitHub."
    >
      {row()}
    </Group>
  );
}
