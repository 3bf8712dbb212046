import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, Group, Row } from '../../../components';
import { useNow } from '../../../hooks';
import { formatAgo } from '../../../services';
import { space } from '../../../theme';
import { openCommit, shortCommit } from '../commits';
import { deploymentChanges, listDeployments, type Deployment } from '../deployments';

function DeploymentRow({ deployment, now }: { deployment: Deployment; now: number }): ReactNode {
  const { repo, branch, message, status, commitId, error, createdAt } = deployment;
  const place = `${repo} · ${branch} · ${formatAgo(createdAt, now)}`;
  if (status === 'done' && commitId !== null) {
    return (
      <Row role="link" label={message} detail={place} onPress={() => openCommit(repo, commitId)}>
        <Chip tone="success" label={shortCommit(commitId)} />
      </Row>
    );
  }
  return (
    <Row label={message} detail={error ? `${place}\n${error}` : place}>
      {status === 'failed' ? (
        <Chip tone="error" label="Failed" />
      ) : (
        <Chip dot tone="info" label="Pushing" />
      )}
    </Row>
  );
}

export function DeploymentList({ projectId }: { projectId: string }): ReactNode {
  const now = useNow();
  const { data: deployments, refetch } = useQuery({
    queryKey: ['deployments', projectId],
    queryFn: () => listDeployments(projectId),
  });
  useEffect(() => deploymentChanges.subscribe(() => void refetch()), [refetch]);

  if (!deployments?.length) return null;
  return (
    <View style={styles.list}>
      <Group title="Past deployments">
        {deployments.map((deployment) => (
          <DeploymentRow key={deployment.id} deployment={deployment} now={now} />
        ))}
      </Group>
    </View>
  );
}

const styles = StyleSheet.create({ list: { padding: space.gutter } });
