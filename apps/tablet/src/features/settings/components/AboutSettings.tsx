import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Group, Logo, Row } from '../../../components';
import { navigate } from '../../../navigation/navigate';
import { getServices } from '../../../services';

const PRIVACY =
  'Coilpad has no account and no server, and collects nothing. Your projects stay on this tablet and in its own backups. A prompt goes only to the AI provider that you choose, and a push only to GitHub. Keys stay in the keychain.';
const ANDROID_PRIVACY = `${PRIVACY} If you turn on on-device AI, its library reports usage to Google.`;

export function AboutSettings(): ReactNode {
  const python = useQuery({
    queryKey: ['python-version'],
    queryFn: () => getServices().python.version(),
    staleTime: Infinity,
  });
  return (
    <Group title="About">
      <Row
        leading={<Logo size={32} />}
        label="Coilpad"
        value={`Version ${getServices().device.appVersion}`}
      />
      <Row label="Python" value={python.data ?? (python.isError ? 'Unavailable' : '…')} />
      <Row label="Privacy" detail={Platform.OS === 'android' ? ANDROID_PRIVACY : PRIVACY} />
      <Row label="Open-source licences" chevron onPress={() => navigate('Licences', undefined)} />
    </Group>
  );
}
