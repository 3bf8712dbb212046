import { createSignal } from '../../services';
import { extensionOf } from '../files';

export function isPage(path: string | null): path is string {
  return path !== null && ['html', 'htm'].includes(extensionOf(path));
}

/** The user asked to see this page while the panel was already open. */
export const pageRequests = createSignal<string>();
