import type { LucideIcon } from 'lucide-react-native';
import Box from 'lucide-react-native/icons/box';
import CodeXml from 'lucide-react-native/icons/code-xml';
import Hash from 'lucide-react-native/icons/hash';
import Heading from 'lucide-react-native/icons/heading';
import SquareFunction from 'lucide-react-native/icons/square-function';
import Variable from 'lucide-react-native/icons/variable';
import type { EditorSymbol } from '@coilpad/contracts';
import { askName, toast } from '../../../components';
import { lookUp } from '../../library';
import { FileIcon } from '../components/FileIcon';
import { buffers } from '../documents/buffers';
import { editAt, type Place } from '../documents/tabs';
import { useTabs, type Tab } from '../documents/tabs-store';
import { askPage } from '../page/connection';
import { listOwnFiles } from '../project-files';
import { closeDrawer } from '../tree/tree-actions';
import { pickOne } from './pick-one';

const SYMBOL_ICONS: Record<EditorSymbol['kind'], LucideIcon> = {
  class: Box,
  function: SquareFunction,
  variable: Variable,
  heading: Heading,
  element: CodeXml,
  rule: Hash,
};

export async function openByName(projectId: string): Promise<void> {
  closeDrawer();
  const open = useTabs.getState().tabs;
  const paths = new Set([...open, ...(await listOwnFiles(projectId))].map(({ path }) => path));
  const file = await pickOne({
    title: 'Open file by name',
    placeholder: 'Type part of a file’s name',
    mono: true,
    items: [...paths].map((path) => ({ label: path, leading: <FileIcon path={path} /> })),
  });
  if (file) await editAt(file.label);
}

export async function showOutline({ id, path }: Tab): Promise<void> {
  const symbols = await askPage('outline', { doc: id });
  if (symbols.length === 0) return toast('This file has nothing to outline.', 'info');
  const symbol = await pickOne({
    title: 'Outline',
    placeholder: 'Go to a name in this file',
    mono: true,
    items: symbols.map((found) => ({
      ...found,
      label: found.name,
      value: String(found.line),
      icon: SYMBOL_ICONS[found.kind],
    })),
  });
  if (symbol) await editAt(path, symbol);
}

export async function goToLine({ id, path }: Tab): Promise<void> {
  const lines = buffers.get(id)?.rope.lines ?? 1;
  const parse = (text: string): Place | undefined => {
    const [, line = 0, column = 1] = /^(\d{1,9})(?::([1-9]\d{0,8}))?$/.exec(text) ?? [];
    const place = { line: Number(line), column: Number(column) };
    return place.line >= 1 && place.line <= lines ? place : undefined;
  };
  const answer = await askName({
    title: 'Go to line',
    label: 'Line',
    confirmLabel: 'Go',
    hint: `From 1 to ${lines}. For a column too, type 1:5.`,
    code: true,
    validate: (text) => (parse(text) ? null : `Enter a line from 1 to ${lines}.`),
  });
  if (answer !== undefined) await editAt(path, parse(answer));
}

export async function lookUpAtCursor({ id, path }: Tab): Promise<void> {
  const word = await askPage('wordAtCursor', { doc: id });
  if (word) await lookUp(word, path);
  else toast('Put the cursor on a word to look it up.', 'info');
}
