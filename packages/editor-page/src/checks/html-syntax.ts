import { type DefaultTreeAdapterTypes, parse } from 'parse5';
import { parsers } from 'prettier/plugins/html';
import type { Finding } from './finding';
import { explainTypography, typographyAt } from './typography';
import { checkCss, checkJavaScript, parserErrors } from './web-syntax';

type Element = DefaultTreeAdapterTypes.Element;

/** Void elements, then those whose end tag the HTML standard lets a page leave out. */
const NEEDS_NO_END_TAG = new Set(
  `area base br col embed hr img input link meta param source track wbr
  body caption colgroup dd dt head html li optgroup option p rp rt tbody td tfoot th thead tr`.split(
    /\s+/,
  ),
);
const SCRIPT_TYPES = /^(|module|(text|application)\/javascript)$/i;

function* elementsOf(root: DefaultTreeAdapterTypes.Document): Generator<Element> {
  const pending = [...root.childNodes];
  for (const node of pending) {
    if (!('tagName' in node)) continue;
    yield node;
    for (const child of node.childNodes) pending.push(child);
  }
}

async function checkElement(
  { tagName, attrs, sourceCodeLocation }: Element,
  text: string,
): Promise<Finding[]> {
  const { startTag, endTag, attrs: places = {} } = sourceCodeLocation ?? {};
  if (!startTag) return [];

  const findings = Object.values(places).flatMap(({ startOffset, endOffset }) => {
    const beforeValue = /^[^=]*=\s*(?=[“”„‘’‚])/.exec(text.slice(startOffset, endOffset));
    return (beforeValue && typographyAt(text, startOffset + beforeValue[0].length)) ?? [];
  });

  if (!endTag) {
    if (NEEDS_NO_END_TAG.has(tagName) || text.endsWith('/>', startTag.endOffset)) return findings;
    const from = startTag.startOffset + 1;
    const message = `\`<${tagName}>\` is never closed`;
    return [...findings, { from, to: from + tagName.length, severity: 'warning', message }];
  }

  const type = attrs.find(({ name }) => name === 'type')?.value ?? '';
  const isScript = tagName === 'script' && SCRIPT_TYPES.test(type);
  if (!isScript && tagName !== 'style') return findings;
  const shift = startTag.endOffset;
  const code = text.slice(shift, endTag.startOffset);
  const inner = isScript ? checkJavaScript(code) : await checkCss(code);
  return [
    ...findings,
    ...inner.map(({ from, to, severity, message }) => ({
      from: from + shift,
      to: to + shift,
      severity,
      message,
    })),
  ];
}

/** parse5 reads a page as browsers do, but passes over stray end tags, which Prettier's parser finds. */
export async function checkHtml(text: string): Promise<Finding[]> {
  const findings = await parserErrors(parsers.html, text);
  const root = parse(text, {
    sourceCodeLocationInfo: true,
    onParseError({ code, startOffset: from, endOffset: to }) {
      if (code.includes('doctype') || code.includes('character-reference')) return;
      const words = code.replaceAll('-', ' ').replace('eof', 'the file ends');
      findings.push({ from, to, severity: 'error', message: `Invalid HTML: ${words}` });
    },
  });
  for (const element of elementsOf(root)) findings.push(...(await checkElement(element, text)));
  return explainTypography(text, findings);
}
