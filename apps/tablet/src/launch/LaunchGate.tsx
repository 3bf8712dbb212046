import type { Services } from '@coilpad/contracts';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorState, Logo } from '../components';
import { launch } from './launch';

/** Shows the launch screen's mark until the stores are loaded. */
export function LaunchGate({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactNode {
  const launched = useQuery({
    queryKey: ['launch'],
    queryFn: () => launch(services).then(() => true),
    staleTime: 'static',
    gcTime: Infinity,
  });
  if (launched.isSuccess) return children;
  if (launched.isError)
    return (
      <ErrorState
        title="Coilpad could not read its storage"
        error={launched.error}
        onRetry={launched.refetch}
      />
    );
  return (
    <View accessible role="progressbar" aria-label="Starting Coilpad" style={styles.splash}>
      <Logo size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  splash: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
