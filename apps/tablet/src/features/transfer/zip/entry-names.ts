import { ENCODINGS } from '../../files';
import { CODE_PAGE_437, NAME_ENCODINGS, type NameEncoding } from './name-encodings';

/** Enough paths for the user to tell the correct encoding from the others. */
const SAMPLE_COUNT = 3;

export interface EncodedName {
  bytes: Uint8Array;
  /** Whether the archive declares `bytes` as UTF-8. */
  isUtf8: boolean;
}

export interface EncodingOption extends NameEncoding {
  /** The first paths of unknown encoding, decoded with this one. */
  samplePaths: string[];
}

export type ChooseEncoding = (options: EncodingOption[]) => Promise<NameEncoding>;

/** Some Windows tools write `\`. It is replaced after decoding, as 0x5C can be a trail byte. */
function decodePath({ bytes }: EncodedName, encoding: NameEncoding): string {
  return encoding.decode(bytes).replace(/\\/g, '/');
}

function canDecode({ bytes }: EncodedName, encoding: NameEncoding): boolean {
  try {
    encoding.decode(bytes);
    return true;
  } catch {
    return false;
  }
}

function hasUnknownEncoding(name: EncodedName): boolean {
  const isAscii = name.bytes.every((byte) => byte < 0x80);
  return !isAscii && !(name.isUtf8 && canDecode(name, ENCODINGS['utf-8']));
}

function listEncodingOptions(names: EncodedName[]): EncodingOption[] {
  const encodings = NAME_ENCODINGS.filter((encoding) =>
    names.every((name) => canDecode(name, encoding)),
  );
  return encodings.map((encoding) => ({
    ...encoding,
    samplePaths: names.slice(0, SAMPLE_COUNT).map((name) => decodePath(name, encoding)),
  }));
}

/**
 * Resolves to a function that decodes any of `names` to a path with `/` separators. Names of
 * unknown encoding use the result of `chooseEncoding`, or without it code page 437, the default of
 * the zip specification.
 */
export async function createPathDecoder(
  names: EncodedName[],
  chooseEncoding?: ChooseEncoding,
): Promise<(name: EncodedName) => string> {
  const unknownNames = names.filter(hasUnknownEncoding);
  const encoding =
    chooseEncoding && unknownNames.length > 0
      ? await chooseEncoding(listEncodingOptions(unknownNames))
      : CODE_PAGE_437;
  return (name) => decodePath(name, hasUnknownEncoding(name) ? encoding : ENCODINGS['utf-8']);
}
