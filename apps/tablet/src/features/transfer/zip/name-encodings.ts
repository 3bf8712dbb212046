import { createSinglebyteDecoder } from '@exodus/bytes/single-byte.js';
import { ENCODINGS } from '../../files';

export interface NameEncoding {
  label: string;
  /** Throws if `bytes` are not valid in the encoding. */
  decode(bytes: Uint8Array): string;
}

/** For DOS code pages, which the text library lacks. `upperHalf` maps the bytes 0x80 to 0xFF. */
function defineCodePage(label: string, upperHalf: string): NameEncoding {
  const decodeByte = (byte: number): string =>
    byte < 0x80 ? String.fromCharCode(byte) : upperHalf.charAt(byte - 0x80);
  return { label, decode: (bytes) => Array.from(bytes, decodeByte).join('') };
}

export const CODE_PAGE_437 = defineCodePage(
  'United States (code page 437)',
  'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑªº¿⌐¬½¼¡«»░▒▓│┤╡╢╖╕╣║╗╝╜╛┐' +
    '└┴┬├─┼╞╟╚╔╩╦╠═╬╧╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀αßΓπΣσµτΦΘΩδ∞φε∩≡±≥≤⌠⌡÷≈°∙·√ⁿ²■\u00a0',
);

const CODE_PAGE_850 = defineCodePage(
  'Western (code page 850)',
  'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜø£Ø×ƒáíóúñÑªº¿®¬½¼¡«»░▒▓│┤ÁÂÀ©╣║╗╝¢¥┐' +
    '└┴┬├─┼ãÃ╚╔╩╦╠═╬¤ðÐÊËÈıÍÎÏ┘┌█▄¦Ì▀ÓßÔÒõÕµþÞÚÛÙýÝ¯´\u00ad±‗¾¶§÷¸°¨·¹³²■\u00a0',
);

const CODE_PAGE_852 = defineCodePage(
  'Central European (code page 852)',
  'ÇüéâäůćçłëŐőîŹÄĆÉĹĺôöĽľŚśÖÜŤťŁ×čáíóúĄąŽžĘę¬źČş«»░▒▓│┤ÁÂĚŞ╣║╗╝Żż┐' +
    '└┴┬├─┼Ăă╚╔╩╦╠═╬¤đĐĎËďŇÍÎě┘┌█▄ŢŮ▀ÓßÔŃńňŠšŔÚŕŰýÝţ´\u00ad˝˛ˇ˘§÷¸°¨˙űŘř■\u00a0',
);

const CODE_PAGE_866: NameEncoding = {
  label: 'Cyrillic (code page 866)',
  decode: (bytes) => createSinglebyteDecoder('ibm866')(bytes),
};

/** Windows writes entry names in the code page of its locale, and does not record which. */
export const NAME_ENCODINGS: NameEncoding[] = [
  ENCODINGS['utf-8'],
  CODE_PAGE_850,
  CODE_PAGE_437,
  CODE_PAGE_852,
  CODE_PAGE_866,
  ENCODINGS.shift_jis,
  ENCODINGS.gb18030,
  ENCODINGS.big5,
  ENCODINGS['euc-kr'],
  ENCODINGS['windows-874'],
  ENCODINGS['windows-1252'],
];
