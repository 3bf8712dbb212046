import type { Completion } from '@codemirror/autocomplete';

/** Fewer letters than this occur inside too many names to mean any of them. */
const SHORTEST_INNER_MATCH = 3;

/** From the best to the worst. */
export const FIT = { whole: 0, start: 1, startInOtherCase: 2, loose: 3 };

/** The `type` of a completion that may not exist on its receiver. Enter does not accept it unselected. */
export const GUESSED_TYPE = 'guessed';

export interface Option {
  completion: Completion;
  /** The text before the cursor that it would replace, and how much after it. */
  typed: string;
  ahead: number;
  fit: number;
}

function holdsInOrder(label: string, letters: string): boolean {
  let index = 0;
  return [...letters].every((letter) => (index = label.indexOf(letter, index) + 1) > 0);
}

/** Null when the label does not match at all. */
export function fitOf(label: string, typed: string): number | null {
  if (label.startsWith(typed)) return label === typed ? FIT.whole : FIT.start;
  const [name, letters] = [label.toLowerCase(), typed.toLowerCase()];
  if (name.startsWith(letters)) return FIT.startInOtherCase;
  if (name[0] === letters[0] && holdsInOrder(name, letters)) return FIT.loose;
  return letters.length >= SHORTEST_INNER_MATCH && name.includes(letters) ? FIT.loose : null;
}

/** Best first, without the repeats that several sources give. */
export function rank(options: Option[]): Option[] {
  const seen = new Set<string>();
  return options
    .sort(
      (first, second) =>
        first.fit - second.fit ||
        (second.completion.boost ?? 0) - (first.completion.boost ?? 0) ||
        Number(first.completion.label > second.completion.label) -
          Number(first.completion.label < second.completion.label),
    )
    .filter(
      ({ completion: { label, detail = '' } }) =>
        !seen.has(label + detail) && seen.add(label + detail),
    );
}
