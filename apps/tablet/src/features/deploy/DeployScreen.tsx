import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { ErrorState, Header, Screen, Skeleton } from '../../components';
import { goBack } from '../../navigation/navigate';
import { useProject } from '../projects';
import { accountQuery } from './account';
import { ConnectPrompt } from './components/ConnectPrompt';
import { PushPanes } from './components/PushPanes';
import { updateDeployState } from './deploy-store';

export function DeployScreen({ projectId }: { projectId: string }): ReactNode {
  const project = useProject(projectId);
  const { data: account, error, refetch } = useQuery(accountQuery);

  // An outcome that has been seen would only mislead at the next visit.
  useEffect(() => () => updateDeployState(projectId, { outcome: null }), [projectId]);

  function content(): ReactNode {
    if (!project) return <ErrorState title="No project" error="This project has been deleted." />;
    if (error)
      return <ErrorState title="Could not read the account" error={error} onRetry={refetch} />;
    if (account === undefined) return <Skeleton />;
    if (account === null || account.isRevoked) return <ConnectPrompt account={account} />;
    return <PushPanes project={project} />;
  }

  return (
    <Screen>
      <Header title="Deploy" subtitle={project?.name} onBack={goBack} />
      {content()}
    </Screen>
  );
}
