export async function startFiles(): Promise<void> {}
export function FileHistoryScreen(_props: { projectId: string; path: string }): null {
  return null;
}
export function RecentlyDeletedScreen(_props: { projectId: string }): null {
  return null;
}
