import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorBoundary } from '../../components';
import { useBackButton, useWindowLayout } from '../../hooks';
import { themedStyles } from '../../theme';
import { allCommands } from './commands/all-commands';
import { CodeColumn } from './components/CodeColumn';
import { SaveNotice } from './components/SaveNotice';
import { Toolbar } from './components/Toolbar';
import { selectActiveTab, useTabs } from './documents/tabs-store';
import type { EditorPane, EditorTool } from './editor-tool';
import { TREE_WIDTH, treeDocks } from './layout';
import { useShortcutFocus } from './page/use-shortcut-focus';
import { PaneHost } from './panes/PaneHost';
import { revealCode, usePanes } from './panes/panes-store';
import { PROBLEMS_PANE } from './problems/ProblemCount';
import { ProblemsPane } from './problems/ProblemsPane';
import { SearchPane } from './search/SearchPane';
import { SEARCH_PANE } from './search/show-search';
import { FileTree } from './tree/FileTree';
import { closeDrawer, toggleTree, useTreePlacement } from './tree/tree-actions';
import { TreeDrawer } from './tree/TreeDrawer';

const OWN_PANES: EditorPane[] = [
  { id: SEARCH_PANE, title: 'Search', width: 400, Component: SearchPane },
  { id: PROBLEMS_PANE, title: 'Problems', width: 360, Component: ProblemsPane },
];

interface EditorScreenProps {
  tools: EditorTool[];
  /** False while another tab or the Projects list shows. The screen stays mounted. */
  visible: boolean;
}

export function EditorScreen({ tools, visible }: EditorScreenProps): ReactNode {
  const styles = useStyles();
  const window = useWindowLayout();
  const projectId = useTabs((state) => state.projectId);
  const activePath = useTabs((state) => selectActiveTab(state)?.path ?? null);
  const paneOpen = usePanes((state) => state.front !== null);
  const codeInFront = usePanes((state) => state.codeInFront);
  const { collapsed, drawerOpen } = useTreePlacement();

  const docks = treeDocks(window, paneOpen);
  const docked = docks && !collapsed;
  const inDrawer = !docks && drawerOpen;
  const context = projectId ? { projectId, activePath } : null;
  const commands = allCommands(tools, () => toggleTree(docks));
  const panes = [...OWN_PANES, ...tools.flatMap((tool) => tool.pane ?? [])];

  useBackButton(visible && !window.wide && paneOpen && !codeInFront, revealCode);
  useBackButton(visible && inDrawer, closeDrawer);
  useEffect(closeDrawer, [docks, projectId]);
  useShortcutFocus(visible);

  return (
    <View collapsable={false} style={styles.screen}>
      {context && (
        <Toolbar
          context={context}
          commands={commands}
          treeShown={docked || inDrawer}
          onToggleTree={() => toggleTree(docks)}
        />
      )}
      <SaveNotice />
      <View collapsable={false} style={styles.body}>
        {projectId && docked && (
          <View style={styles.tree}>
            <ErrorBoundary name="The file tree">
              <FileTree projectId={projectId} />
            </ErrorBoundary>
          </View>
        )}
        <PaneHost panes={panes} context={context} room={window.width - (docked ? TREE_WIDTH : 0)}>
          <CodeColumn commands={commands} listFiles={!docks && !inDrawer} />
        </PaneHost>
        {projectId && inDrawer && <TreeDrawer projectId={projectId} />}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1, flexDirection: 'row' },
  tree: { width: TREE_WIDTH, borderRightWidth: 1, borderRightColor: colors.divider },
}));
