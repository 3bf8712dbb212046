import Keyboard from 'lucide-react-native/icons/keyboard';
import LogOut from 'lucide-react-native/icons/log-out';
import Wrench from 'lucide-react-native/icons/wrench';
import {
  Button,
  Group,
  reportingErrors,
  Row,
  SheetBody,
  showMenu,
  showSheet,
} from '../../../components';
import { formatRemaining, getRemaining } from '../../unlock';
import { getActiveTab, useTabs } from '../documents/tabs-store';
import type { EditorCommand, EditorContext } from '../editor-tool';
import { pickOne } from './pick-one';
import { shortcutLabel } from './shortcut-label';

function currentContext(): EditorContext | null {
  const { projectId } = useTabs.getState();
  return projectId ? { projectId, activePath: getActiveTab()?.path ?? null } : null;
}

export function canRun(command: EditorCommand, context = currentContext()): boolean {
  return context !== null && (command.isAvailable?.(context) ?? true);
}

/** Does nothing for a command that does not apply to the active file. */
export function runCommand(command: EditorCommand | undefined): void {
  const context = currentContext();
  if (command && context && canRun(command)) reportingErrors(() => command.run(context));
}

export async function showPalette(commands: EditorCommand[]): Promise<void> {
  const items = commands
    .filter((command) => canRun(command))
    .map((command) => ({
      command,
      label: command.title,
      icon: command.icon,
      value: command.shortcut && shortcutLabel(command.shortcut),
    }));
  const item = await pickOne({ title: 'Commands', placeholder: 'Type a command', items });
  runCommand(item?.command);
}

export async function showCommandMenu(commands: EditorCommand[]): Promise<void> {
  const items = commands.map((command) => ({
    command,
    label: command.title,
    icon: command.icon,
    value: command.counter && formatRemaining(getRemaining(command.counter)),
    disabled: !canRun(command),
  }));
  runCommand((await showMenu({ title: 'More', items }))?.command);
}

/** Keys of the page that have no command, as touch does the same on a mark or outside the code. */
const PAGE_KEYS = [
  { id: 'fix', title: 'Fix the problem on this line', icon: Wrench, shortcut: 'Alt-Enter' },
  { id: 'leave', title: 'Leave the code', icon: LogOut, shortcut: 'Esc, then Tab' },
];

export async function showShortcuts(commands: EditorCommand[]): Promise<void> {
  const title = 'Keyboard shortcuts';
  await showSheet(
    (close) => (
      <SheetBody
        title={title}
        icon={Keyboard}
        message="They work while the cursor is in the code. Each is also under More, All commands."
        footer={<Button label="Done" variant="plain" onPress={() => close()} />}
      >
        <Group>
          {[...commands, ...PAGE_KEYS].flatMap(({ id, title: label, icon, shortcut }) =>
            shortcut ? (
              <Row key={id} label={label} icon={icon} value={shortcutLabel(shortcut)} />
            ) : (
              []
            ),
          )}
        </Group>
      </SheetBody>
    ),
    { label: title },
  );
}
