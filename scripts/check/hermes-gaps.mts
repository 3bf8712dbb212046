/** What Node or Chromium has and Hermes does not, so that no test would notice its use. */
const MISSING = new RegExp(
  `\\b(${[
    /TextDecoder|structuredClone|WebAssembly|FinalizationRegistry|new Worker/,
    /crypto\.(?:randomUUID|subtle)/,
    /Intl\.(?:DisplayNames|ListFormat|Locale|PluralRules|RelativeTimeFormat|Segmenter)/,
    /AbortSignal\.(?:any|timeout)|throwIfAborted|body\.getReader/,
    /toSorted|Array\.fromAsync|(?:Object|Map)\.groupBy/,
    /Iterator\.from|(?:entries|keys|values)\(\)\s*\.(?:filter|find|flatMap|map|reduce|some|toArray)/,
  ]
    .map(({ source }) => source)
    .join('|')})\\b`,
  'g',
);

const COMMENT_LINE = /^[ \t]*(?:\/\/|\* |\/\*\*?(?: .*\*\/)?$).*/gm;

/** Mentions in dependencies that are safe, by the start of the file's path. */
const SAFE: Record<string, string[]> = {
  // Behind a feature test.
  '@exodus/bytes/': ['TextDecoder'],
  'uuid/dist/v4.js': ['crypto.randomUUID'],
  // The worker serves only the asynchronous calls, which the app does not make.
  'fflate/': ['TextDecoder', 'new Worker'],
  // In functions that the app does not call: parsing patches, and counting graphemes and words.
  'diff/libesm/patch/parse.js': ['TextDecoder'],
  'valibot/': ['Intl.Segmenter'],
  // The library's own function of that name.
  'react-native/src/private/webapis/': ['structuredClone'],
  'react-native-worklets/src/networking/': ['throwIfAborted'],
  // A word to colour.
  'highlight.js/es/languages/': ['WebAssembly'],
};

/** A sentence for each thing that a bundled file names and Hermes lacks. */
export function hermesGaps(file: string, source: string): string[] {
  if (file.endsWith('.json')) return [];
  const safe = Object.entries(SAFE).flatMap(([start, names]) =>
    file.includes(`node_modules/${start}`) ? names : [],
  );
  return [...new Set(source.replace(COMMENT_LINE, '').match(MISSING))]
    .filter((name) => !safe.includes(name))
    .map((name) => `${file} uses ${name}, which Hermes lacks.`);
}
