import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorBoundary } from '../../../components';
import { themedStyles } from '../../../theme';
import { runCommand } from '../commands/command-lists';
import { selectActiveTab, showsCode, useTabs } from '../documents/tabs-store';
import type { EditorCommand } from '../editor-tool';
import { CodeKeyRow } from '../keys/CodeKeyRow';
import { CodePage } from '../page/CodePage';
import { NoFileOpen } from './NoFileOpen';
import { TabCover } from './TabCover';
import { TabStrip } from './TabStrip';

interface CodeColumnProps {
  commands: EditorCommand[];
  /** Whether the tree fills the column while no file is open. */
  listFiles: boolean;
}

/** Tabs, the page and the key row. Whatever is not code is laid over the page, which stays put. */
export function CodeColumn({ commands, listFiles }: CodeColumnProps): ReactNode {
  const styles = useStyles();
  const projectId = useTabs((state) => (state.restored ? state.projectId : null));
  const activeId = useTabs((state) => state.activeId);
  const codeShown = useTabs((state) => showsCode(selectActiveTab(state)));
  const shortcuts = commands.flatMap(({ id, shortcut, boundByPage }) =>
    shortcut && !boundByPage ? { id, key: shortcut } : [],
  );
  return (
    <>
      {activeId !== null && <TabStrip />}
      <View collapsable={false} style={styles.fill}>
        <View
          collapsable={false}
          importantForAccessibility={codeShown ? 'auto' : 'no-hide-descendants'}
          accessibilityElementsHidden={!codeShown}
          style={styles.fill}
        >
          <CodePage
            shortcuts={shortcuts}
            onShortcut={(id) => runCommand(commands.find((command) => command.id === id))}
          />
        </View>
        {!codeShown && (
          <View style={[StyleSheet.absoluteFill, styles.cover]}>
            {projectId && (
              <ErrorBoundary key={activeId} name="The viewer">
                {activeId === null ? (
                  <NoFileOpen projectId={projectId} listFiles={listFiles} />
                ) : (
                  <TabCover projectId={projectId} />
                )}
              </ErrorBoundary>
            )}
          </View>
        )}
      </View>
      {codeShown && <CodeKeyRow />}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  fill: { flex: 1 },
  cover: { backgroundColor: colors.page },
}));
