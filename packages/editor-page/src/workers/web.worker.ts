import * as babel from 'prettier/plugins/babel';
import * as estree from 'prettier/plugins/estree';
import * as html from 'prettier/plugins/html';
import * as postcss from 'prettier/plugins/postcss';
import { format } from 'prettier/standalone';
import { type CheckerApi, mostImportant } from '../checks/finding';
import { checkHtml } from '../checks/html-syntax';
import { checkCss, checkJavaScript, checkJson } from '../checks/web-syntax';
import { languageOf, type WebLanguage } from '../languages/language-name';
import { serve } from './serve';

const TOOLS = {
  html: { check: checkHtml, parser: 'html' },
  css: { check: checkCss, parser: 'css' },
  javascript: { check: checkJavaScript, parser: 'babel' },
  json: { check: checkJson, parser: 'json' },
};

function toolsFor(path: string): (typeof TOOLS)[WebLanguage] {
  return TOOLS[languageOf(path) as WebLanguage];
}

serve({
  check: async ({ path }, text) => mostImportant(await toolsFor(path).check(text)),
  format: ({ path, indentUnit }, text) =>
    format(text, {
      parser: toolsFor(path).parser,
      plugins: [babel, estree, html, postcss],
      ...(indentUnit === '\t' ? { useTabs: true } : { tabWidth: indentUnit.length }),
    }),
} satisfies CheckerApi);
