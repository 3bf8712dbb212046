import { utf8toString } from '@exodus/bytes/utf8.js';

/** Bytes 0x80 to 0xFF of code page 437, the zip format's own character set. */
const CODE_PAGE_437 =
  'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑªº¿⌐¬½¼¡«»░▒▓│┤╡╢╖╕╣║╗╝╜╛┐' +
  '└┴┬├─┼╞╟╚╔╩╦╠═╬╧╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀αßΓπΣσµτΦΘΩδ∞φε∩≡±≥≤⌠⌡÷≈°∙·√ⁿ²■\u00a0';

function decodeName(bytes: Uint8Array): string {
  // macOS writes UTF-8 without setting the flag that says so, and so the flag is no guide.
  try {
    return utf8toString(bytes);
  } catch {
    const characterOf = (byte: number): string =>
      CODE_PAGE_437[byte - 0x80] ?? String.fromCharCode(byte);
    return Array.from(bytes, characterOf).join('');
  }
}

/** An entry's stored name as a path with `/`, where some Windows tools write `\`. */
export function entryPath(name: Uint8Array): string {
  return decodeName(name).replace(/\\/g, '/');
}
