import type { Repo } from '@coilpad/contracts';
import { FlashList } from '@shopify/flash-list';
import { useMutation, useQuery } from '@tanstack/react-query';
import FolderGit from 'lucide-react-native/icons/folder-git-2';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Button,
  EmptyState,
  ErrorState,
  Row,
  SheetBody,
  showSheet,
  Skeleton,
  TextField,
} from '../../../components';
import { describeError } from '../../../services';
import { space, themedStyles } from '../../../theme';
import { accountQuery, callHost, reposQuery } from '../account';
import { parseRepoReference } from '../form-rules';
import { ConnectPrompt } from './ConnectPrompt';
import { askNewRepo } from './NewRepoDialog';

interface PickOptions {
  title: string;
  /** Given when picking where to push: it suggests the name of a new repository. */
  projectName?: string;
}

interface RepoListProps {
  mustPush: boolean;
  onPick(repo: Repo): void;
}

function describeRepo({ isPrivate, canPush, description }: Repo): string {
  return [isPrivate ? 'Private' : 'Public', !canPush && 'Read-only', description]
    .filter(Boolean)
    .join(' · ');
}

function RepoList({ mustPush, onPick }: RepoListProps): ReactNode {
  const styles = useStyles();
  const [search, setSearch] = useState('');
  const { data: repos, error, refetch } = useQuery(reposQuery);
  const lookUp = useMutation({
    mutationFn: (name: string) => callHost((host) => host.getRepo(name)),
    onSuccess: onPick,
  });
  const reference = parseRepoReference(search.trim());
  const wanted = (reference ?? search.trim()).toLowerCase();
  const matches = repos?.filter(({ name }) => name.toLowerCase().includes(wanted));
  const isListed = matches?.some(({ name }) => name.toLowerCase() === wanted);

  function list(): ReactNode {
    if (error)
      return <ErrorState title="Could not list repositories" error={error} onRetry={refetch} />;
    if (!matches) return <Skeleton rows={5} rowHeight={48} />;
    if (matches.length === 0) {
      return (
        <EmptyState
          icon={Search}
          title={wanted ? 'None of yours match' : 'No repositories yet'}
          message="For any other repository, enter its address or owner/name."
        />
      );
    }
    return (
      <FlashList
        data={matches}
        keyExtractor={({ name }) => name}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <Row
            mono
            label={item.name}
            detail={describeRepo(item)}
            icon={item.isPrivate ? Lock : Globe}
            disabled={mustPush && !item.canPush}
            style={styles.row}
            onPress={() => onPick(item)}
          />
        )}
      />
    );
  }

  return (
    <>
      <TextField
        code
        hideLabel
        label="Search repositories"
        placeholder="Search, or paste an address"
        value={search}
        error={lookUp.error && describeError(lookUp.error)}
        onChangeText={(text) => {
          setSearch(text);
          lookUp.reset();
        }}
      />
      {reference !== null && !isListed && (
        <Button
          label={`Use ${reference}`}
          variant="secondary"
          busy={lookUp.isPending}
          onPress={() => lookUp.mutate(reference)}
        />
      )}
      <View style={styles.list}>{list()}</View>
    </>
  );
}

function RepoPicker({
  title,
  projectName,
  close,
}: PickOptions & { close(repo?: Repo): void }): ReactNode {
  const { data: account = null } = useQuery(accountQuery);
  const isConnected = account?.isRevoked === false;

  async function create(name: string): Promise<void> {
    const repo = await askNewRepo(name);
    if (repo) close(repo);
  }

  return (
    <SheetBody
      title={title}
      icon={FolderGit}
      scroll={false}
      footer={
        <>
          {projectName !== undefined && isConnected && (
            <Button label="New repository" icon={Plus} onPress={() => create(projectName)} />
          )}
          <Button label="Cancel" variant="plain" onPress={() => close()} />
        </>
      }
    >
      {isConnected ? (
        <RepoList mustPush={projectName !== undefined} onPick={(repo) => close(repo)} />
      ) : (
        <ConnectPrompt account={account} />
      )}
    </SheetBody>
  );
}

export function pickRepo(options: PickOptions): Promise<Repo | undefined> {
  return showSheet<Repo>((close) => <RepoPicker {...options} close={close} />, {
    label: options.title,
  });
}

const useStyles = themedStyles(({ colors }) => ({
  list: {
    height: 360,
    flexShrink: 1,
    overflow: 'hidden',
    marginHorizontal: -space.lg,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  row: { paddingHorizontal: space.lg },
}));
