import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleEqual from 'lucide-react-native/icons/circle-equal';
import FileClock from 'lucide-react-native/icons/file-clock';
import Import from 'lucide-react-native/icons/import';
import FilePen from 'lucide-react-native/icons/file-pen';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileSearch from 'lucide-react-native/icons/file-search';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import ListTree from 'lucide-react-native/icons/list-tree';
import PanelRightClose from 'lucide-react-native/icons/panel-right-close';
import Save from 'lucide-react-native/icons/save';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { toast } from '../../../components';
import { navigate } from '../../../navigation/navigate';
import { addFilesFromPicker, isPythonPath } from '../../files';
import { getProject } from '../../projects';
import { exportProject } from '../../transfer';
import { askBreakpointCondition, toggleBreakpoint } from '../documents/breakpoints';
import { positionOf } from '../documents/positions';
import { saveWithin } from '../documents/saving';
import { closeTab, cycleTabs } from '../documents/tabs';
import { getActiveTab, showsCode, type Tab } from '../documents/tabs-store';
import type { EditorCommand } from '../editor-tool';
import { closePane, showPane, usePanes } from '../panes/panes-store';
import { PROBLEMS_PANE } from '../problems/ProblemCount';
import { showSearch } from '../search/show-search';
import { createAtRoot, showActionsFor } from '../tree/tree-actions';
import { goToLine, lookUpAtCursor, openByName, showOutline } from './navigation';

type Behaviour = Pick<EditorCommand, 'isAvailable' | 'run'>;

function onTab(
  act: (tab: Tab) => void | Promise<void>,
  applies = (_tab: Tab): boolean => true,
): Behaviour {
  return {
    isAvailable: () => {
      const tab = getActiveTab();
      return tab !== undefined && applies(tab);
    },
    run: () => {
      const tab = getActiveTab();
      return tab && act(tab);
    },
  };
}

function onPythonLine(act: (path: string, line: number) => void | Promise<void>): Behaviour {
  return onTab(
    ({ id, path }) => act(path, positionOf(id).line),
    (tab) => showsCode(tab) && isPythonPath(tab.path),
  );
}

export async function saveNow(): Promise<void> {
  if (await saveWithin('', 'save')) toast('Saved');
}

export const workspaceCommands: EditorCommand[] = [
  {
    id: 'openByName',
    title: 'Open file by name',
    icon: FileSearch,
    shortcut: 'Mod-p',
    placement: 'menu',
    run: ({ projectId }) => openByName(projectId),
  },
  {
    id: 'searchProject',
    title: 'Search project',
    icon: Search,
    shortcut: 'Mod-Shift-f',
    placement: 'menu',
    run: showSearch,
  },
  {
    id: 'exportProject',
    title: 'Export project',
    icon: Share,
    placement: 'menu',
    run: async ({ projectId }) => {
      const project = getProject(projectId);
      if (project) await exportProject(project);
    },
  },
  {
    id: 'outline',
    title: 'Outline',
    icon: ListTree,
    shortcut: 'Mod-Shift-o',
    placement: 'menu',
    ...onTab(showOutline, showsCode),
  },
  {
    id: 'lookUp',
    title: 'Look up in Library',
    icon: BookOpen,
    shortcut: 'Mod-Shift-l',
    placement: 'menu',
    ...onTab(lookUpAtCursor, showsCode),
  },
  {
    id: 'fileActions',
    title: 'Rename, move or share file',
    icon: FilePen,
    placement: 'menu',
    isAvailable: ({ activePath }) => activePath !== null,
    run: ({ projectId, activePath }) => showActionsFor(projectId, activePath ?? '', 'file'),
  },
  {
    id: 'fileHistory',
    title: 'File history',
    icon: FileClock,
    placement: 'menu',
    isAvailable: ({ activePath }) => activePath !== null,
    run: async ({ projectId, activePath: path }) => {
      if (path === null) return;
      await saveWithin(path);
      navigate('FileHistory', { projectId, path });
    },
  },
  { id: 'save', title: 'Save', icon: Save, shortcut: 'Mod-s', run: saveNow },
  {
    id: 'goToLine',
    title: 'Go to line',
    icon: ListOrdered,
    shortcut: 'Mod-l',
    ...onTab(goToLine, showsCode),
  },
  {
    id: 'problems',
    title: 'Problems',
    icon: TriangleAlert,
    shortcut: 'Mod-Shift-m',
    run: () => showPane(PROBLEMS_PANE),
  },
  {
    id: 'newFile',
    title: 'New file',
    icon: FilePlus,
    shortcut: 'Mod-n',
    run: ({ projectId }) => createAtRoot(projectId, 'file'),
  },
  {
    id: 'newFolder',
    title: 'New folder',
    icon: FolderPlus,
    run: ({ projectId }) => createAtRoot(projectId, 'folder'),
  },
  {
    id: 'addFiles',
    title: 'Add files',
    icon: Import,
    run: async ({ projectId }) => {
      await addFilesFromPicker(projectId, '');
    },
  },
  {
    id: 'recentlyDeleted',
    title: 'Recently deleted',
    icon: ArchiveRestore,
    run: ({ projectId }) => navigate('RecentlyDeleted', { projectId }),
  },
  {
    id: 'nextTab',
    title: 'Next tab',
    icon: ArrowRight,
    shortcut: 'Mod-Shift-]',
    ...onTab(() => cycleTabs(1)),
  },
  {
    id: 'previousTab',
    title: 'Previous tab',
    icon: ArrowLeft,
    shortcut: 'Mod-Shift-[',
    ...onTab(() => cycleTabs(-1)),
  },
  {
    id: 'closeTab',
    title: 'Close tab',
    icon: X,
    shortcut: 'Mod-w',
    ...onTab(({ id }) => closeTab(id)),
  },
  {
    id: 'closePane',
    title: 'Close pane',
    icon: PanelRightClose,
    shortcut: 'Mod-Shift-x',
    isAvailable: () => usePanes.getState().front !== null,
    run: () => closePane(usePanes.getState().front ?? ''),
  },
  {
    id: 'toggleBreakpoint',
    title: 'Toggle breakpoint',
    icon: CircleDot,
    shortcut: 'F9',
    ...onPythonLine(toggleBreakpoint),
  },
  {
    id: 'breakpointCondition',
    title: 'Set breakpoint condition',
    icon: CircleEqual,
    ...onPythonLine(askBreakpointCondition),
  },
];
