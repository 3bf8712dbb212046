/** Like `text.slice(start, end)`, but drops half of a surrogate pair at either end. */
export function sliceText(text: string, start: number, end?: number): string {
  return text.slice(start, end).replace(/^[\udc00-\udfff]|[\ud800-\udbff]$/g, '');
}
