import { useWindowDimensions } from 'react-native';
import { maxFontScale } from '../theme';

/** Points from which there is room for two columns. */
const MIN_WIDE_WIDTH = 768;

/** Points, at a font scale of 1. */
const MAX_COMPACT_WIDTH = 560;

export interface WindowLayout {
  width: number;
  height: number;
  /** The factor by which the system's text size scales content. */
  fontScale: number;
  /** The same factor inside a `Bar`. */
  barFontScale: number;
  wide: boolean;
  /** A line holds little text, because the window is narrow or the text is large. */
  compact: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale: systemFontScale } = useWindowDimensions();
  const fontScale = Math.min(systemFontScale, maxFontScale.content);
  return {
    width,
    height,
    fontScale,
    barFontScale: Math.min(systemFontScale, maxFontScale.bar),
    wide: width >= MIN_WIDE_WIDTH,
    compact: width <= MAX_COMPACT_WIDTH * fontScale,
  };
}
