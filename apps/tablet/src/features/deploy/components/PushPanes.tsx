import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useWindowLayout } from '../../../hooks';
import { space, themedStyles } from '../../../theme';
import type { Project } from '../../projects';
import { useDeployState } from '../deploy-store';
import { useReview } from '../use-review';
import { ChangeList } from './ChangeList';
import { DeploymentList } from './DeploymentList';
import { PushForm } from './PushForm';

/** The form beside the review, or above it in a narrow window. */
export function PushPanes({ project }: { project: Project }): ReactNode {
  const styles = useStyles();
  const { wide } = useWindowLayout();
  const branch = useDeployState(project.id, 'branch') ?? project.remoteBranch;
  const review = useReview(project.id, project.remoteRepo, branch.trim());
  const form = <PushForm project={project} branch={branch} review={review} />;
  const deployments = <DeploymentList projectId={project.id} />;

  if (!wide)
    return <ChangeList projectId={project.id} review={review} header={form} footer={deployments} />;
  return (
    <View style={styles.panes}>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" style={styles.side}>
        {form}
        {deployments}
      </ScrollView>
      <ChangeList projectId={project.id} review={review} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  side: {
    flexGrow: 0,
    width: '50%',
    maxWidth: 480,
    paddingHorizontal: space.xs,
    borderRightWidth: 1,
    borderRightColor: colors.divider,
  },
}));
