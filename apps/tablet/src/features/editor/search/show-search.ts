import { createSignal } from '../../../services';
import { showPane } from '../panes/panes-store';

export const SEARCH_PANE = 'search';

/** Lets a Search pane that is already open take the keyboard again. */
export const searchRequests = createSignal<void>();

export function showSearch(): void {
  showPane(SEARCH_PANE);
  searchRequests.emit();
}
