import { themes } from '../../theme';
import { EDITOR_THEMES, editorPalette } from './editor-themes';

const channels = (color: string) => color.match(/\w\w/g)!.map((pair) => parseInt(pair, 16) / 255);

/** WCAG relative luminance of layers painted from the back to the front. */
function luminance(...layers: string[]) {
  const [red, green, blue] = layers
    .map(channels)
    .reduce((below, [r, g, b, alpha = 1]) =>
      [r, g, b].map((value, index) => value * alpha + below[index] * (1 - alpha)),
    )
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function tooFaint(inks: readonly string[], ...grounds: string[][]) {
  return grounds.flatMap((ground) =>
    inks
      .filter((ink) => {
        const ratio = (luminance(ink) + 0.05) / (luminance(...ground) + 0.05);
        return Math.max(ratio, 1 / ratio) < 4.5;
      })
      .map((ink) => `${ink} on ${ground}`),
  );
}

test.each(Object.values(themes))(
  'all text reaches 4.5:1 in the $mode theme',
  ({ mode, colors, tints, syntax, ansi }) => {
    const tones = ['text', 'supporting', 'detail', ...Object.keys(tints)].map(
      (tone) => colors[tone],
    );
    const surfaces = ['page', 'card', 'toolbar', 'field', 'code', 'pressed'].map((surface) => [
      colors[surface],
    ]);
    const editorInks = ['text', 'muted', ...Object.keys(syntax)];
    expect([
      ...tooFaint(tones, ...surfaces),
      ...tooFaint([colors.onFill], [colors.accentFill], [colors.errorFill]),
      ...Object.entries(tints).flatMap(([signal, tint]) =>
        tooFaint([colors[signal]], ...surfaces.slice(0, 3).map((surface) => [...surface, tint])),
      ),
      ...tooFaint(Object.values(syntax), [colors.code]),
      ...tooFaint(ansi, [colors.page]),
      ...EDITOR_THEMES.map((name) => editorPalette(name, mode)).flatMap((palette) =>
        tooFaint(
          editorInks.map((ink) => palette[ink]),
          [palette.background, palette.activeLine],
          [palette.surface],
        ),
      ),
    ]).toEqual([]);
  },
);
