import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import Delete from 'lucide-react-native/icons/delete';
import FoldVertical from 'lucide-react-native/icons/fold-vertical';
import Hash from 'lucide-react-native/icons/hash';
import List from 'lucide-react-native/icons/list';
import Locate from 'lucide-react-native/icons/locate';
import Redo2 from 'lucide-react-native/icons/redo-2';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import TextSearch from 'lucide-react-native/icons/text-search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UnfoldVertical from 'lucide-react-native/icons/unfold-vertical';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { EditorCommand as PageCommand } from '@coilpad/contracts';
import { getActiveTab, showsCode } from '../documents/tabs-store';
import type { EditorCommand } from '../editor-tool';
import { focusPage, sendCommand } from '../page/connection';
import { revealCode } from '../panes/panes-store';

const DESCRIPTIONS: (Omit<EditorCommand, 'run'> & { id: PageCommand })[] = [
  { id: 'find', title: 'Find and replace', icon: TextSearch, shortcut: 'Mod-f', placement: 'menu' },
  { id: 'format', title: 'Format', icon: WandSparkles, shortcut: 'Mod-Shift-i', placement: 'menu' },
  {
    id: 'goToDefinition',
    title: 'Go to definition',
    icon: Locate,
    shortcut: 'Mod-b',
    placement: 'menu',
  },
  { id: 'nextProblem', title: 'Next problem', icon: TriangleAlert, shortcut: 'F8' },
  { id: 'complete', title: 'Show completions', icon: List, shortcut: 'Ctrl-Space' },
  { id: 'undo', title: 'Undo', icon: Undo2, shortcut: 'Mod-z' },
  { id: 'redo', title: 'Redo', icon: Redo2, shortcut: 'Mod-Shift-z' },
  { id: 'comment', title: 'Toggle comment', icon: Hash, shortcut: 'Mod-/' },
  { id: 'indent', title: 'Indent', icon: ArrowRightToLine, shortcut: 'Mod-]' },
  { id: 'outdent', title: 'Outdent', icon: ArrowLeftToLine, shortcut: 'Mod-[' },
  { id: 'moveLineUp', title: 'Move line up', icon: ArrowUp, shortcut: 'Alt-ArrowUp' },
  { id: 'moveLineDown', title: 'Move line down', icon: ArrowDown, shortcut: 'Alt-ArrowDown' },
  { id: 'duplicateLine', title: 'Duplicate line', icon: Copy, shortcut: 'Shift-Alt-ArrowDown' },
  { id: 'deleteLine', title: 'Delete line', icon: Delete, shortcut: 'Mod-Shift-k' },
  { id: 'selectAll', title: 'Select all', icon: SquareDashed, shortcut: 'Mod-a' },
  { id: 'foldAll', title: 'Fold all', icon: FoldVertical },
  { id: 'unfoldAll', title: 'Unfold all', icon: UnfoldVertical },
];

/** What the page does by itself from a keyboard, so that touch can reach it too. */
export const textCommands: EditorCommand[] = DESCRIPTIONS.map((description) => ({
  ...description,
  boundByPage: true,
  isAvailable: () => showsCode(getActiveTab()),
  run: () => {
    revealCode();
    focusPage();
    sendCommand(description.id);
  },
}));
