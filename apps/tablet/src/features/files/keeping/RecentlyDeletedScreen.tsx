import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  column,
  confirm,
  EmptyState,
  Header,
  Loaded,
  reportError,
  Screen,
  Text,
  toast,
} from '../../../components';
import { useNow } from '../../../hooks';
import { goBack } from '../../../navigation/navigate';
import { countOf, formatSize } from '../../../services';
import { space } from '../../../theme';
import { baseName } from '../paths';
import { sumSizes } from '../sizes';
import { useFileQuery } from '../use-file-query';
import { deleteOrphanedVersions } from './budget';
import { DeletedCard } from './DeletedCard';
import { DAYS_KEPT, dropDeleted, listDeleted, type DeletedItem } from './recently-deleted';
import { restoreDeleted } from './restoring';
import { KEEPING_BUDGET_BYTES } from './versions';

export function RecentlyDeletedScreen({ projectId }: { projectId: string }): ReactNode {
  const now = useNow(60_000);
  const query = useFileQuery([projectId, '', 'deleted'], () => listDeleted(projectId));
  const change = useMutation({
    mutationFn: (action: () => Promise<unknown>) => action(),
    onError: (error) => reportError(error),
    onSettled: () => query.refetch(),
  });

  async function restore(item: DeletedItem): Promise<void> {
    const path = await restoreDeleted(projectId, item);
    toast(path === item.path ? `Restored “${path}”` : `Restored as “${path}”`);
  }

  async function askPermanentDelete(subject: string, items: DeletedItem[]): Promise<void> {
    const confirmed = await confirm({
      title: `Delete ${subject} permanently?`,
      message: 'This cannot be undone.',
      confirmLabel: 'Delete permanently',
      destructive: true,
    });
    if (!confirmed) return;
    change.mutate(async () => {
      const paths = items.map((item) => item.path);
      await Promise.all(items.map((item) => dropDeleted(projectId, item.id)));
      await deleteOrphanedVersions(projectId, paths);
    });
  }

  function renderItems(items: DeletedItem[]): ReactNode {
    if (items.length === 0) {
      return (
        <EmptyState
          icon={ArchiveRestore}
          title="Nothing deleted recently"
          message={`Files and folders that you delete wait here for ${DAYS_KEPT} days, ready to be restored.`}
        />
      );
    }
    return (
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        ListHeaderComponent={
          <Text variant="detail" tone="detail" style={[column, styles.note]}>
            Kept for {DAYS_KEPT} days. Using {formatSize(sumSizes(items))} of the{' '}
            {formatSize(KEEPING_BUDGET_BYTES)} that this project has for deleted items and history.
          </Text>
        }
        renderItem={({ item }) => (
          <View style={column}>
            <DeletedCard
              item={item}
              now={now}
              disabled={change.isPending}
              onRestore={() => change.mutate(() => restore(item))}
              onDestroy={() => askPermanentDelete(`“${baseName(item.path)}”`, [item])}
            />
          </View>
        )}
      />
    );
  }

  const all = query.data ?? [];
  return (
    <Screen>
      <Header title="Recently deleted" onBack={goBack}>
        {all.length > 0 && (
          <Button
            label="Empty"
            variant="plain"
            onPress={() => askPermanentDelete(countOf(all.length, 'item'), all)}
          />
        )}
      </Header>
      <Loaded query={query} failure="Could not load Recently deleted">
        {renderItems}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ note: { paddingVertical: space.gutter } });
