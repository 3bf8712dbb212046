import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import GitBranch from 'lucide-react-native/icons/git-branch';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { askName, Button, TextField } from '../../../components';
import { hasErrorCode } from '../../../services';
import { space } from '../../../theme';
import type { Project } from '../../projects';
import { CountedButton } from '../../unlock';
import { mutateHost } from '../account';
import { pushProject, receiveChanges } from '../deploy-actions';
import { updateDeployState, useDeployState } from '../deploy-store';
import { branchProblem, MAX_MESSAGE_LENGTH, messageLength, messageProblem } from '../form-rules';
import type { Destination } from '../sync/baselines';
import { chosenUploads } from '../sync/push-plan';
import type { Review } from '../use-review';
import { DeployStatus } from './DeployStatus';
import { RepoField } from './RepoField';

interface PushFormProps {
  project: Project;
  /** As typed. */
  branch: string;
  review: Review;
}

/** Points the form at a branch that does not exist yet, so that the user reviews before pushing. */
async function switchToNewBranch(
  projectId: string,
  { repo, branch: from }: Destination,
): Promise<void> {
  const branch = await askName({
    title: 'Push to a new branch',
    label: 'New branch',
    confirmLabel: 'Continue',
    initialValue: `${from}-tablet`,
    code: true,
    validate: branchProblem,
    async submit(name) {
      const existing = await mutateHost((host) => host.readBranch(repo, name));
      if (existing) throw new Error('This branch already exists.');
    },
  });
  if (branch !== undefined) updateDeployState(projectId, { branch, outcome: null });
}

export function PushForm({ project, branch, review }: PushFormProps): ReactNode {
  const message = useDeployState(project.id, 'message');
  const ticked = useDeployState(project.id, 'ticked');
  const activity = useDeployState(project.id, 'activity');
  const outcome = useDeployState(project.id, 'outcome');
  const [isMessageMissed, setMessageMissed] = useState(false);

  const plan = review.status === 'ready' ? review.plan : null;
  const changeCount = plan ? chosenUploads(plan, ticked).length + plan.deletions.length : 0;
  const error = outcome?.kind === 'failed' ? outcome.error : null;
  const isBehind = plan?.base.isBehind === true;
  const isPushBlocked =
    isBehind || hasErrorCode(error, 'moved') || hasErrorCode(error, 'protected');
  const needsNewBranch = isPushBlocked && changeCount > 0;
  const length = messageLength(message);

  async function push(): Promise<void> {
    setMessageMissed(length === 0);
    if (plan && !messageProblem(message)) await pushProject(project.id, plan);
  }

  return (
    <View style={styles.form}>
      <RepoField project={project} disabled={activity !== null} />
      <TextField
        code
        label="Branch"
        value={branch}
        readOnly={activity !== null}
        error={branchProblem(branch.trim())}
        hint={plan?.base.createsBranch ? 'The push creates this branch.' : undefined}
        onChangeText={(text) => updateDeployState(project.id, { branch: text, outcome: null })}
      />
      <TextField
        multiline
        label="Commit message"
        placeholder="What changed?"
        value={message}
        readOnly={activity !== null}
        error={length > 0 || isMessageMissed ? messageProblem(message) : null}
        hint={`${length} of ${MAX_MESSAGE_LENGTH}`}
        style={styles.message}
        onChangeText={(text) => updateDeployState(project.id, { message: text })}
      />
      <CountedButton
        counter="deployments"
        label="Push"
        icon={CloudUpload}
        busy={activity?.kind === 'packing' || activity?.kind === 'uploading'}
        disabled={activity !== null || changeCount === 0 || plan?.isProjectEmpty}
        onPress={push}
      />
      <DeployStatus activity={activity} outcome={outcome} isBehind={isBehind} />
      {plan && !activity && (needsNewBranch || !plan.base.createsBranch) && (
        <View style={styles.actions}>
          {!plan.base.createsBranch && (
            <Button
              label="Get changes"
              variant="secondary"
              icon={CloudDownload}
              style={styles.action}
              onPress={() => receiveChanges(project.id, plan.base)}
            />
          )}
          {needsNewBranch && (
            <Button
              label="Push to a new branch"
              variant="secondary"
              icon={GitBranch}
              style={styles.action}
              onPress={() => switchToNewBranch(project.id, plan.base)}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.gutter, padding: space.gutter, paddingTop: space.lg },
  message: { minHeight: 80, maxHeight: 160 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
});
