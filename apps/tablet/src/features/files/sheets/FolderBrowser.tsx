import { FlashList } from '@shopify/flash-list';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Folder from 'lucide-react-native/icons/folder';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { FileEntry } from '@coilpad/contracts';
import { IconButton, Loaded, Row, Text } from '../../../components';
import { radius, space, themedStyles } from '../../../theme';
import { baseName, joinPath, parentOf } from '../paths';
import { useFolder } from './use-folder';

interface FolderBrowserProps {
  projectId: string;
  folder: string;
  /** A folder that cannot be entered. */
  closedFolder?: string;
  onEnter(folder: string): void;
  renderFile(file: FileEntry): ReactElement;
}

/** One folder of a project at a time, for a sheet. */
export function FolderBrowser({
  projectId,
  folder,
  closedFolder,
  onEnter,
  renderFile,
}: FolderBrowserProps): ReactNode {
  const styles = useStyles();
  const query = useFolder(projectId, folder);
  const renderItem = ({ item }: { item: FileEntry }): ReactElement =>
    item.kind === 'file' ? (
      renderFile(item)
    ) : (
      <Row
        mono
        chevron
        icon={Folder}
        label={baseName(item.path)}
        disabled={item.path === closedFolder}
        onPress={() => onEnter(item.path)}
      />
    );
  return (
    <View style={styles.browser}>
      <View style={styles.bar}>
        <IconButton
          label="Parent folder"
          icon={ArrowUp}
          iconSize={18}
          disabled={folder === ''}
          onPress={() => onEnter(parentOf(folder))}
        />
        <Text
          variant="mono"
          tone="supporting"
          numberOfLines={1}
          ellipsizeMode="head"
          style={styles.path}
        >
          {joinPath('Project', folder)}
        </Text>
      </View>
      <Loaded query={query} failure="Could not list this folder">
        {(entries) => (
          <FlashList
            key={folder}
            data={entries}
            keyExtractor={(entry) => entry.path}
            renderItem={renderItem}
            ListEmptyComponent={
              <Text variant="detail" tone="detail" style={styles.empty}>
                This folder is empty.
              </Text>
            }
          />
        )}
      </Loaded>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  browser: {
    height: 380,
    flexShrink: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.group,
    backgroundColor: colors.field,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 3,
    paddingRight: space.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.toolbar,
  },
  path: { flex: 1 },
  empty: { padding: space.xl, textAlign: 'center' },
}));
