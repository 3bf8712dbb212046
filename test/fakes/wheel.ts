import { strToU8, zipSync } from 'fflate';

interface WheelOptions {
  version?: string;
  tag?: string;
  /** More lines for `METADATA`. */
  fields?: string[];
}

/** The bytes of a wheel that holds these files. */
export function makeWheel(
  name: string,
  files: Record<string, string>,
  { version = '1.0', tag = 'py3-none-any', fields = [] }: WheelOptions = {},
) {
  const info = `${name}-${version}.dist-info`;
  const metadata = ['Metadata-Version: 2.1', `Name: ${name}`, `Version: ${version}`, ...fields];
  const all = {
    ...files,
    [`${info}/METADATA`]: `${metadata.join('\r\n')}\r\n\r\nRequires-Dist: only-in-the-readme`,
    [`${info}/WHEEL`]: `Wheel-Version: 1.0\nTag: ${tag}\n`,
  };
  return zipSync(Object.fromEntries(Object.entries(all).map(([at, text]) => [at, strToU8(text)])));
}
