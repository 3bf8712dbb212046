import type { Repo } from '@coilpad/contracts';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, SheetBody, showDialog, TextField, Toggle } from '../../../components';
import { describeError } from '../../../services';
import { space } from '../../../theme';
import { callHost } from '../account';
import { repoNameProblem, suggestRepoName } from '../form-rules';

const TITLE = 'New repository';

function NewRepoDialog({
  projectName,
  close,
}: {
  projectName: string;
  close(repo?: Repo): void;
}): ReactNode {
  const [text, setText] = useState(suggestRepoName(projectName));
  const [isPrivate, setPrivate] = useState(true);
  const [error, setError] = useState<string | null>(null);
  const name = text.trim();
  const { mutate, isPending } = useMutation({
    mutationFn: () => callHost((host) => host.createRepo({ name, isPrivate })),
    onSuccess: (repo) => close(repo),
    onError: (failure) => setError(describeError(failure)),
  });

  function submit(): void {
    const problem = repoNameProblem(name);
    setError(problem);
    if (!problem && !isPending) mutate();
  }

  return (
    <SheetBody
      title={TITLE}
      footer={
        <View style={styles.buttons}>
          <Button label="Cancel" variant="plain" disabled={isPending} onPress={() => close()} />
          <Button label="Create" busy={isPending} onPress={submit} />
        </View>
      }
    >
      <TextField
        code
        autoFocus
        selectTextOnFocus
        label="Name"
        value={text}
        error={error}
        returnKeyType="done"
        onChangeText={(next) => {
          setText(next);
          setError(next.trim() ? repoNameProblem(next.trim()) : null);
        }}
        onSubmitEditing={submit}
      />
      <Toggle
        label="Private"
        detail={isPrivate ? 'Only you and people you invite' : 'Anyone can read your code'}
        value={isPrivate}
        style={styles.toggle}
        onChange={setPrivate}
      />
    </SheetBody>
  );
}

/** Resolves to the repository once it exists. */
export function askNewRepo(projectName: string): Promise<Repo | undefined> {
  return showDialog<Repo>((close) => <NewRepoDialog projectName={projectName} close={close} />, {
    label: TITLE,
    dismissible: false,
  });
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
  toggle: { paddingHorizontal: 0 },
});
