import { needsResolving } from './address';
import { compileCss } from './css';
import { compileSnippet } from './script';
import { applyEdits, type Edit, type Parts, type Reference } from './template';

/** What the parsed page and the live page both know of an element. */
export interface Tag {
  localName: string;
  getAttribute(name: string): string | null;
}

const MEDIA = new Set(['audio', 'input', 'source', 'track', 'video']);
const SVG_USERS = new Set(['feImage', 'image', 'use']);
const FRAMES = new Set(['embed', 'frame', 'iframe', 'object']);
/** Relations that describe the page and load nothing. */
const DESCRIPTIVE_LINK = /^\s*(alternate|author|canonical|help|license|me|prev|search)\s*$/i;
/** An address, then a comma or its descriptors. Commas inside an address belong to it. */
const CANDIDATE = /([^\s,](?:\S*[^\s,])?)(?:,|[^,]*)/g;

export function scriptKind(tag: Tag): 'script' | 'module' | null {
  const type = tag.getAttribute('type')?.trim().toLowerCase();
  if (type === 'module') return 'module';
  return !type || /^(text|application)\/(x-)?(java|ecma)script$/.test(type) ? 'script' : null;
}

/** A document inside the page would be outside the runtime's care, so these are left empty. */
export function loadsFrame(tag: Tag, name: string, value: string): boolean {
  if (!FRAMES.has(tag.localName) || value === '' || value === 'about:blank') return false;
  return name === 'src' || name === 'srcdoc' || name === 'data';
}

export function frameNote(name: string, value: string): string {
  const subject = name === 'srcdoc' ? 'A frame' : `The frame for ${value}`;
  return `${subject} was blocked. Preview does not show pages inside pages.`;
}

function kindOf(tag: Tag, name: string, value: string): Reference['kind'] | null {
  const { localName } = tag;
  switch (name) {
    case 'src':
      if (localName === 'script') return scriptKind(tag);
      if (localName === 'img') return tag.getAttribute('srcset') === null ? 'image' : 'file';
      return MEDIA.has(localName) ? 'file' : null;
    case 'href':
    case 'xlink:href': {
      if (localName !== 'link') return SVG_USERS.has(localName) ? 'file' : null;
      const relation = tag.getAttribute('rel') ?? '';
      if (/stylesheet/i.test(relation) || /\.css($|[?#])/i.test(value)) return 'style';
      return DESCRIPTIVE_LINK.test(relation) ? null : 'file';
    }
    case 'poster':
      return localName === 'video' ? 'image' : null;
    case 'background':
      return /^(body|table|t[dhr])$/.test(localName) ? 'image' : null;
    default:
      return null;
  }
}

function compileSourceSet(value: string, line: number): Parts {
  const edits: Edit[] = [];
  for (const { 1: written = '', index: start } of value.matchAll(CANDIDATE)) {
    if (!needsResolving(written)) continue;
    edits.push({ start, end: start + written.length, parts: [{ kind: 'file', written, line }] });
  }
  return applyEdits(value, edits);
}

function partsOf(tag: Tag, name: string, value: string, line: number): Parts {
  if (name === 'style') return compileCss(value, line);
  if (name === 'srcset' || name === 'imagesrcset') return compileSourceSet(value, line);
  if (name.startsWith('on')) return [compileSnippet(value)];
  const kind = kindOf(tag, name, value);
  return [kind && needsResolving(value) ? { kind, written: value, line } : value];
}

/** What an attribute's value must become, or null if it can stay. */
export function compileAttribute(tag: Tag, name: string, value: string, line = 0): Parts | null {
  const parts = partsOf(tag, name, value, line);
  return parts.length === 1 && parts[0] === value ? null : parts;
}

export function escapeAttribute(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('"', '&quot;');
}
