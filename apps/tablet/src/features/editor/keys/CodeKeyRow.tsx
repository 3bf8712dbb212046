import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Save from 'lucide-react-native/icons/save';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import type { EditorCommand } from '@coilpad/contracts';
import { extensionOf } from '../../files';
import { saveNow } from '../commands/workspace-commands';
import { selectActiveTab, useTabs } from '../documents/tabs-store';
import { sendAction, sendCommand } from '../page/connection';
import { usePageStatus } from '../page/page-status';
import { KeyRow } from './KeyRow';
import { symbolKeys, type RowKey } from './row-keys';

function key(
  label: string,
  command: EditorCommand,
  icon?: LucideIcon,
  ...related: RowKey[]
): RowKey {
  return { label, icon, related, onPress: () => sendCommand(command) };
}

const EDITING_KEYS: RowKey[] = [
  { label: 'Save now', icon: Save, onPress: saveNow },
  key('Tab', 'tab', ArrowRightToLine),
  key('Outdent', 'outdent', ArrowLeftToLine),
  key('Undo', 'undo', Undo2),
  key('Redo', 'redo', Redo2),
];

const ARROW_KEYS = [
  key('Left', 'left', ArrowLeft, key('Home', 'lineStart')),
  key('Right', 'right', ArrowRight, key('End', 'lineEnd')),
  key('Up', 'up', ArrowUp, key('Move line up', 'moveLineUp')),
  key('Down', 'down', ArrowDown, key('Move line down', 'moveLineDown')),
];

/** The key row for the active file, shown while its code has the keyboard. */
export function CodeKeyRow(): ReactNode {
  const focused = usePageStatus((status) => status.focused);
  const extension = useTabs((state) => extensionOf(selectActiveTab(state)?.path ?? ''));
  if (!focused) return null;
  const symbols = symbolKeys(extension, (text) => sendAction({ type: 'type', text }));
  return <KeyRow keys={[...EDITING_KEYS, ...symbols, ...ARROW_KEYS]} onDrag={sendCommand} />;
}
