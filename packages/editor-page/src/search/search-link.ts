import type { SearchWorker } from '../workers/search.worker';
import { WorkerLink } from '../workers/worker-link';

/** A sound pattern reads the largest file that the editor opens in a small part of this. */
const TIME_LIMIT_MS = 3_000;

export function createSearchLink(): WorkerLink<SearchWorker> {
  return new WorkerLink('search', {
    milliseconds: TIME_LIMIT_MS,
    message: 'The pattern takes too long to match. Try a simpler one.',
  });
}
