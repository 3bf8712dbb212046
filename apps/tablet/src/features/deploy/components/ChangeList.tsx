import { FlashList } from '@shopify/flash-list';
import FolderGit from 'lucide-react-native/icons/folder-git-2';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, ErrorState, Skeleton } from '../../../components';
import { changeRows } from '../change-rows';
import { useDeployState } from '../deploy-store';
import { refreshReview, type Review } from '../use-review';
import { ChangeRowView } from './ChangeRowView';

interface ChangeListProps {
  projectId: string;
  review: Review;
  /** These scroll with the list. */
  header?: ReactElement;
  footer?: ReactElement;
}

/** Stands where the rows would, and says why there are none. */
function NoRows({ projectId, review }: ChangeListProps): ReactNode {
  switch (review.status) {
    case 'loading':
      return <Skeleton rows={5} />;
    case 'failed':
      return (
        <ErrorState
          title="Could not compare with the branch"
          error={review.error}
          onRetry={() => refreshReview(projectId)}
        />
      );
    case 'offline':
      return (
        <EmptyState
          icon={WifiOff}
          tone="warning"
          title="You are offline"
          message="Your work is saved on this tablet. Connect to the internet to push it."
        />
      );
    case 'no-destination':
      return (
        <EmptyState
          icon={FolderGit}
          title="Where should it go?"
          message="Pick a repository and a branch to see which files will be pushed."
        />
      );
    case 'ready':
      return (
        <EmptyState
          icon={FolderOpen}
          title="This project is empty"
          message="Add a file before you push."
        />
      );
  }
}

export function ChangeList({ projectId, review, header, footer }: ChangeListProps): ReactNode {
  const ticked = useDeployState(projectId, 'ticked');
  const plan = review.status === 'ready' && !review.plan.isProjectEmpty ? review.plan : null;
  const rows = plan && changeRows(plan, ticked);
  const noRows = <NoRows projectId={projectId} review={review} />;
  return (
    <View role="group" aria-label="Files to push" style={styles.list}>
      {rows || header ? (
        <FlashList
          tabIndex={0}
          data={rows}
          getItemType={({ kind }) => kind}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={header}
          ListEmptyComponent={noRows}
          ListFooterComponent={footer}
          renderItem={({ item }) => <ChangeRowView projectId={projectId} row={item} />}
        />
      ) : (
        noRows
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
