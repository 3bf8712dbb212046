import { nameKey } from '../../files';

/** 0 is best: the name starts with the text, holds it, the path holds it, or holds its letters in order. */
function rankOf(label: string, typed: string): number | null {
  const name = label.slice(label.lastIndexOf('/') + 1);
  if (name.startsWith(typed)) return 0;
  if (name.includes(typed)) return 1;
  if (label.includes(typed)) return 2;
  let next = 0;
  for (const letter of typed.replaceAll(' ', '')) {
    next = label.indexOf(letter, next) + 1;
    if (next === 0) return null;
  }
  return 3;
}

/** The items whose label fits what was typed, best first and then shortest first. */
export function rankByLabel<Item extends { label: string }>(
  items: readonly Item[],
  typed: string,
): readonly Item[] {
  const wanted = nameKey(typed.trim());
  if (wanted === '') return items;
  return items
    .flatMap((item) => {
      const rank = rankOf(nameKey(item.label), wanted);
      return rank === null ? [] : { item, rank };
    })
    .sort(
      (first, second) =>
        first.rank - second.rank || first.item.label.length - second.item.label.length,
    )
    .map(({ item }) => item);
}
