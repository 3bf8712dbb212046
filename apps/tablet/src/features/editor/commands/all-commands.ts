import Command from 'lucide-react-native/icons/command';
import Keyboard from 'lucide-react-native/icons/keyboard';
import PanelLeft from 'lucide-react-native/icons/panel-left';
import type { EditorCommand, EditorTool } from '../editor-tool';
import { showPalette, showShortcuts } from './command-lists';
import { textCommands } from './text-commands';
import { workspaceCommands } from './workspace-commands';

/** Every command, in the order that menus, the palette and the shortcuts sheet list them. */
export function allCommands(tools: EditorTool[], toggleTree: () => void): EditorCommand[] {
  const others: EditorCommand[] = [
    ...tools.flatMap((tool) => tool.commands),
    ...textCommands.filter((command) => command.placement),
    ...workspaceCommands,
    ...textCommands.filter((command) => !command.placement),
    {
      id: 'toggleTree',
      title: 'Show or hide files',
      icon: PanelLeft,
      shortcut: 'Mod-Shift-e',
      run: toggleTree,
    },
    {
      id: 'shortcuts',
      title: 'Keyboard shortcuts',
      icon: Keyboard,
      shortcut: 'Mod-k',
      placement: 'menu',
      run: () => showShortcuts([palette, ...others]),
    },
  ];
  const palette: EditorCommand = {
    id: 'palette',
    title: 'All commands',
    icon: Command,
    shortcut: 'Mod-Shift-p',
    placement: 'menu',
    run: () => showPalette(others),
  };
  return [palette, ...others];
}
