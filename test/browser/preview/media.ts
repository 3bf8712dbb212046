import { readFileSync } from 'node:fs';

/** A 32-bit bitmap. Browsers tell an image's format from its bytes, whatever its name. */
export function bitmap(width: number, height: number) {
  const bytes = Buffer.alloc(54 + width * height * 4, 0x88).fill(0, 0, 54);
  bytes.write('BM');
  [bytes.length, 0, 54, 40, width, height, 0x20_0001].forEach((value, index) =>
    bytes.writeUInt32LE(value, 2 + index * 4),
  );
  return [...bytes];
}

/** Silence, as 8-bit samples at 8 kHz. */
export function sound(seconds: number) {
  const samples = seconds * 8000;
  const bytes = Buffer.alloc(44 + samples, 128);
  bytes.write('RIFF....WAVEfmt ....................data');
  bytes.writeUInt32LE(36 + samples, 4);
  [16, 0x1_0001, 8000, 8000, 0x8_0001].forEach((value, index) =>
    bytes.writeUInt32LE(value, 16 + index * 4),
  );
  bytes.writeUInt32LE(samples, 40);
  return [...bytes];
}

export function font() {
  return [...readFileSync('apps/tablet/assets/fonts/FiraCode-Regular.ttf')];
}
