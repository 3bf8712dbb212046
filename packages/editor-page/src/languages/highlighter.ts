import { syntaxHighlighting } from '@codemirror/language';
import { tagHighlighter, tags } from '@lezer/highlight';

/** Each class is named after the palette colour that it takes. */
export const paletteHighlighting = syntaxHighlighting(
  tagHighlighter([
    { tag: [tags.keyword, tags.processingInstruction], class: 'keyword' },
    { tag: [tags.string, tags.regexp, tags.url, tags.monospace], class: 'string' },
    {
      tag: [tags.number, tags.bool, tags.null, tags.atom, tags.unit, tags.color, tags.escape],
      class: 'number',
    },
    {
      tag: [
        tags.function(tags.variableName),
        tags.function(tags.definition(tags.variableName)),
        tags.propertyName,
        tags.link,
      ],
      class: 'function',
    },
    { tag: [tags.typeName, tags.className, tags.labelName, tags.attributeName], class: 'type' },
    { tag: [tags.tagName, tags.self], class: 'tag' },
    { tag: [tags.comment, tags.documentMeta, tags.quote], class: 'comment' },
    { tag: tags.heading, class: 'function strong' },
    { tag: tags.strong, class: 'strong' },
    { tag: tags.emphasis, class: 'emphasis' },
  ]),
);
