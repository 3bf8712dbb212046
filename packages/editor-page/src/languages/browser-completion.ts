import type { CompletionContext, CompletionResult } from '@codemirror/autocomplete';
import {
  completionPath,
  javascriptLanguage,
  scopeCompletionSource,
} from '@codemirror/lang-javascript';
import { GUESSED_TYPE } from '../completion/ranking';

/** What a script in the preview can use. The page's own globals are left out. */
const GLOBALS = {
  ...{ Array, Boolean, Date, Error, JSON, Map, Math, Number, Object, Promise, RegExp, Set, String },
  ...{ console, document, location, navigator, alert, fetch, parseFloat, parseInt, URL },
  ...{
    addEventListener,
    clearInterval,
    clearTimeout,
    requestAnimationFrame,
    setInterval,
    setTimeout,
  },
};
const SCOPE = { ...GLOBALS, window: GLOBALS };

const COMMON_MEMBERS = [
  Array,
  String,
  Promise,
  Event,
  EventTarget,
  Node,
  Element,
  HTMLElement,
  HTMLInputElement,
  DOMTokenList,
]
  .flatMap(({ prototype }) => Object.getOwnPropertyNames(prototype))
  .map((label) => ({ label, type: GUESSED_TYPE, boost: -1 }));

/** A variable's type is unknown, so its members are guessed from the commonest types. */
function completeCommonMember(context: CompletionContext): CompletionResult | null {
  const { path = [], name = '' } = completionPath(context) ?? {};
  if (path[0] === undefined || path[0] in SCOPE || (name === '' && !context.explicit)) return null;
  return { from: context.pos - name.length, options: COMMON_MEMBERS, validFor: /^\w*$/ };
}

export const browserCompletion = [scopeCompletionSource(SCOPE), completeCommonMember].map(
  (autocomplete) => javascriptLanguage.data.of({ autocomplete }),
);
