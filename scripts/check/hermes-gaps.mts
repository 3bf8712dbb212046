/** What Node and Chromium have and Hermes does not, so that no test would notice its use. */
const MISSING =
  /\b(TextDecoder|structuredClone|WebAssembly|new Worker|crypto\.(?:randomUUID|subtle)|Intl\.(?:RelativeTimeFormat|PluralRules|Segmenter)|AbortSignal\.timeout|throwIfAborted|toSorted|(?:Object|Map)\.groupBy|body\.getReader)\b/g;

const COMMENT = /\/\*[\s\S]*?\*\/|^\s*\/\/.*$/gm;

/** Mentions in dependencies that are safe: behind a feature test, or in code that is never called. */
const SAFE: Record<string, string[]> = {};

/** A sentence for each thing that a bundled file names and Hermes lacks. */
export function hermesGaps(file: string, source: string): string[] {
  if (file.endsWith('.json')) return [];
  const dependency = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(file)?.[1] ?? '';
  return [...new Set(source.replace(COMMENT, '').match(MISSING))]
    .filter((name) => !SAFE[dependency]?.includes(name))
    .map((name) => `${file} uses ${name}, which Hermes lacks.`);
}
