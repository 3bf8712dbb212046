/** Such as "84 ms", "2.4 s", "3 min 05 s" or "1 h 02 min". */
export function formatDuration(milliseconds: number): string {
  if (milliseconds < 1000) return `${milliseconds} ms`;
  if (milliseconds < 60_000) return `${(Math.floor(milliseconds / 100) / 10).toFixed(1)} s`;
  const seconds = Math.floor(milliseconds / 1000);
  const minutes = Math.floor(seconds / 60);
  const rest = (count: number): string => String(count % 60).padStart(2, '0');
  if (minutes < 60) return `${minutes} min ${rest(seconds)} s`;
  return `${Math.floor(minutes / 60)} h ${rest(minutes)} min`;
}
