import { create } from 'zustand';
import type { EditorDocumentId } from '@coilpad/contracts';
import type { TextEncoding } from '../../files';

/** Why a tab's text is not in its file: the write failed, or something else got there first. */
export type SaveTrouble = { kind: 'failed'; message: string } | { kind: 'changed' | 'missing' };

/** What the screen shows of an open file. Its text and cursor are kept apart, as keys change them. */
export interface Tab {
  /** Also names its document in the page. */
  id: EditorDocumentId;
  path: string;
  /** `other` is anything that cannot be edited, which a viewer shows. */
  content: 'unread' | 'text' | 'other' | { error: string };
  /** With `other`: the file's time when it was found to be so. */
  foundAt?: number;
  /** Whether a table or Markdown file shows as such, and not as its text. */
  rendered: boolean;
  /** Set when the user chose one. */
  encoding?: TextEncoding;
  unsaved: boolean;
  trouble: SaveTrouble | null;
}

interface TabsState {
  projectId: string | null;
  /** False until the project's tabs from last time are back. */
  restored: boolean;
  tabs: Tab[];
  activeId: EditorDocumentId | null;
}

export const useTabs = create<TabsState>(() => ({
  projectId: null,
  restored: false,
  tabs: [],
  activeId: null,
}));

export function selectActiveTab({ tabs, activeId }: TabsState): Tab | undefined {
  return tabs.find((tab) => tab.id === activeId);
}

export function getActiveTab(): Tab | undefined {
  return selectActiveTab(useTabs.getState());
}

export function getTab(id: EditorDocumentId): Tab | undefined {
  return useTabs.getState().tabs.find((tab) => tab.id === id);
}

export function findTab(path: string): Tab | undefined {
  return useTabs.getState().tabs.find((tab) => tab.path === path);
}

export function updateTab(id: EditorDocumentId, patch: Partial<Tab>): void {
  useTabs.setState(({ tabs }) => ({
    tabs: tabs.map((tab) => (tab.id === id ? { ...tab, ...patch } : tab)),
  }));
}

/** Whether the tab is shown by the page, and not by a viewer or a placeholder. */
export function showsCode(tab: Tab | undefined): boolean {
  return tab?.content === 'text' && !tab.rendered;
}
