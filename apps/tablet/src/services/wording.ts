import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

/** Such as "1 file" or "1,200 files". */
export function countOf(count: number, noun: string, plural = `${noun}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? noun : plural}`;
}

const SIZE_UNITS = ['KB', 'MB', 'GB'];

/** Such as "12 bytes" or "1.5 MB". */
export function formatSize(bytes: number): string {
  if (bytes < 1024) return countOf(bytes, 'byte');
  const power = Math.min(Math.floor(Math.log2(bytes) / 10), SIZE_UNITS.length);
  return `${Number((bytes / 1024 ** power).toFixed(1))} ${SIZE_UNITS[power - 1]}`;
}

/** Such as "just now" or "3 hours ago". Times are milliseconds since the epoch. */
export function formatAgo(time: number, now: number): string {
  return now - time < 60_000 ? 'just now' : formatDistanceStrict(time, now, { addSuffix: true });
}
