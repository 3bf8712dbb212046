import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBoundary } from '../components';
import { AiSettings, aiTool } from '../features/ai';
import { deployTool, hostImportSources, HostingSettings } from '../features/deploy';
import { EditorScreen } from '../features/editor';
import { JobsScreen, jobsTool } from '../features/jobs';
import { LibraryScreen } from '../features/library';
import { previewTool } from '../features/preview';
import { ProjectsScreen, showProjectList, useEditorShown } from '../features/projects';
import { SettingsScreen } from '../features/settings';
import { deviceImportSources, transferActions } from '../features/transfer';
import { UnlockSettings } from '../features/unlock';
import { workbenchTool } from '../features/workbench';
import { useBackButton } from '../hooks';
import { showTab, useTab, type Tab } from './navigate';
import { Panel } from './Panel';
import { ScreenFrame } from './ScreenFrame';
import { TAB_BAR_HEIGHT, TabBar } from './TabBar';

const EDITOR_TOOLS = [jobsTool, previewTool, aiTool, deployTool, workbenchTool];
const IMPORT_SOURCES = [...deviceImportSources, ...hostImportSources];

/** The four tabs. The Editor is part of the first, so that a coding session spans them all. */
export function HomeScreen(): ReactNode {
  const tab = useTab();
  const focused = useIsFocused();
  const editorShown = useEditorShown();
  const editing = tab === 'Projects' && editorShown;

  const chooseTab = (next: Tab): void =>
    editing && next === 'Projects' ? showProjectList() : showTab(next);
  useBackButton(focused && (editing || tab !== 'Projects'), () => chooseTab('Projects'));

  return (
    <>
      <ScreenFrame barHeight={TAB_BAR_HEIGHT}>
        {!editorShown && (
          <Panel name="Projects" visible={tab === 'Projects'}>
            <ProjectsScreen importSources={IMPORT_SOURCES} projectActions={transferActions} />
          </Panel>
        )}
        <Panel name="The Editor" visible={editing}>
          <EditorScreen tools={EDITOR_TOOLS} visible={editing && focused} />
        </Panel>
        <Panel name="Jobs" visible={tab === 'Jobs'}>
          <JobsScreen />
        </Panel>
        <Panel name="The Library" visible={tab === 'Library'}>
          <LibraryScreen />
        </Panel>
        {tab === 'Settings' && (
          <ErrorBoundary name="Settings">
            <SettingsScreen>
              <AiSettings />
              <HostingSettings />
              <UnlockSettings />
            </SettingsScreen>
          </ErrorBoundary>
        )}
      </ScreenFrame>
      <TabBar current={tab} onPress={chooseTab} />
    </>
  );
}
