import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Folder from 'lucide-react-native/icons/folder';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { reportingErrors, Text, Touchable } from '../../../components';
import { space, themedStyles, useTheme } from '../../../theme';
import { baseName } from '../../files';
import { haptic } from '../../settings';
import { FileIcon } from '../components/FileIcon';
import { selectActiveTab, useTabs } from '../documents/tabs-store';
import { openFromTree, showActionsFor } from './tree-actions';
import type { TreeRow } from './tree-rows';
import { toggleFolder } from './tree-store';

/** Deeper rows are not indented further, so that their names keep some room. */
const MAX_INDENTED_DEPTH = 10;

const MENU_ACTION = [{ name: 'longpress', label: 'Show actions' }];

export function TreeItem({
  projectId,
  path,
  kind,
  depth,
  expanded,
}: TreeRow & { projectId: string }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const active = useTabs((state) => selectActiveTab(state)?.path === path);
  const isFolder = kind === 'folder';
  const Chevron = expanded ? ChevronDown : ChevronRight;
  const FolderIcon = expanded ? FolderOpen : Folder;
  const paddingLeft = space.sm + Math.min(depth, MAX_INDENTED_DEPTH) * space.md;
  const showActions = (): void => {
    haptic('selection');
    reportingErrors(() => showActionsFor(projectId, path, kind));
  };
  return (
    <Touchable
      aria-label={baseName(path)}
      aria-expanded={isFolder ? expanded : undefined}
      accessibilityActions={MENU_ACTION}
      onAccessibilityAction={showActions}
      style={[styles.row, { paddingLeft }, active && styles.active]}
      onPress={() => (isFolder ? toggleFolder(path) : openFromTree(path))}
      onLongPress={showActions}
    >
      <View style={styles.mark}>{isFolder && <Chevron color={colors.detail} size={16} />}</View>
      <View style={styles.mark}>
        {isFolder ? <FolderIcon color={colors.accent} size={16} /> : <FileIcon path={path} />}
      </View>
      <Text
        variant="mono"
        tone={active ? 'text' : 'supporting'}
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.name}
      >
        {baseName(path)}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ tints }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingRight: space.md },
  active: { backgroundColor: tints.accent },
  mark: { width: 16 },
  name: { flex: 1, marginLeft: space.xs, userSelect: 'none' },
}));
