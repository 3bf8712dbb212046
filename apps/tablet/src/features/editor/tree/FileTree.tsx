import { FlashList } from '@shopify/flash-list';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorState, IconButton, Skeleton, Text } from '../../../components';
import { space, themedStyles } from '../../../theme';
import { createAtRoot, showActionsFor } from './tree-actions';
import { treeRows } from './tree-rows';
import { refreshTree, useTree } from './tree-store';
import { TreeItem } from './TreeItem';

function Entries({ projectId }: { projectId: string }): ReactNode {
  const styles = useStyles();
  const { listings, expanded, error } = useTree();
  if (error)
    return <ErrorState title="Could not list the files" error={error} onRetry={refreshTree} />;
  if (!listings) return <Skeleton rows={5} rowHeight={28} />;
  const rows = treeRows(listings, expanded);
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.path}
      renderItem={({ item }) => <TreeItem projectId={projectId} {...item} />}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListFooterComponent={
        <Text variant="detail" tone="detail" style={styles.hint}>
          {rows.length === 0 ? 'No files yet' : 'Hold a row for its actions.'}
        </Text>
      }
    />
  );
}

export function FileTree({ projectId }: { projectId: string }): ReactNode {
  const styles = useStyles();
  return (
    <View role="navigation" aria-label="Files" style={styles.tree}>
      <View style={styles.header}>
        <Text role="heading" variant="label" tone="detail" style={styles.title}>
          Files
        </Text>
        <IconButton
          label="New file"
          icon={FilePlus}
          iconSize={18}
          onPress={() => createAtRoot(projectId, 'file')}
        />
        <IconButton
          label="New folder"
          icon={FolderPlus}
          iconSize={18}
          onPress={() => createAtRoot(projectId, 'folder')}
        />
        <IconButton
          label="Project files"
          icon={Ellipsis}
          iconSize={18}
          onPress={() => showActionsFor(projectId, '', 'folder')}
        />
      </View>
      <Entries key={projectId} projectId={projectId} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tree: { flex: 1, backgroundColor: colors.card },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.gutter,
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  title: { flex: 1 },
  hint: { padding: space.gutter, textAlign: 'center' },
}));
