import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';
import type { Counter } from '../unlock';

export interface EditorContext {
  projectId: string;
  /** The file in the active tab. */
  activePath: string | null;
}

/** Listed in the command palette, and in the shortcuts sheet if it has a shortcut. */
export interface EditorCommand {
  id: string;
  /** Also its accessible name. */
  title: string;
  icon: LucideIcon;
  /** In CodeMirror's notation, such as `Mod-Enter`. */
  shortcut?: string;
  /** The page acts on the shortcut by itself, so the app only lists it. */
  boundByPage?: boolean;
  /** Where it shows besides the palette. */
  placement?: 'toolbar' | 'menu';
  /** The free-tier counter whose remainder its button shows. */
  counter?: Counter;
  isAvailable?(context: EditorContext): boolean;
  run(context: EditorContext): void | Promise<void>;
}

export interface EditorPaneProps extends EditorContext {
  /** False while another pane covers this one, which stays mounted. */
  visible: boolean;
  onClose(): void;
}

/** Shown beside the code on a wide window and over it on a narrow one. It draws its own header. */
export interface EditorPane {
  id: string;
  title: string;
  /** Its width until the user drags the divider: points, or half of the room. */
  width: number | 'half';
  Component: ComponentType<EditorPaneProps>;
}

/** What another feature adds to the Editor. */
export interface EditorTool {
  commands: EditorCommand[];
  pane?: EditorPane;
}
