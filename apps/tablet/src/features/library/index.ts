export function LibraryScreen(): null {
  return null;
}
export function openArticle(_id: string): void {}
export function lookUp(_word: string): void {}
export function articleForException(_name: string): string | null {
  return null;
}
