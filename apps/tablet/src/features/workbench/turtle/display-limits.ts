import type { Picture } from './drawing';

/** Fills, stamps and texts on screen. Each is a native view, and more would delay Stop. */
export const MAX_DISPLAYED_SHAPES = 20_000;

/** Turtles on screen. They share one `Svg`, which repaints whenever any of them moves. */
export const MAX_DISPLAYED_SPRITES = 1000;

/** The part of `picture` that is within the limits. Returns `picture` itself if all of it is. */
export function limitForDisplay(picture: Picture): Picture {
  const { chunks, sprites } = picture;
  let chunkCount = 0;
  let shapeCount = 0;
  for (const chunk of chunks) {
    shapeCount += chunk.shapeCount;
    if (shapeCount > MAX_DISPLAYED_SHAPES) break;
    chunkCount++;
  }
  if (chunkCount === chunks.length && sprites.length <= MAX_DISPLAYED_SPRITES) return picture;
  return {
    ...picture,
    chunks: chunks.slice(0, chunkCount),
    sprites: sprites.slice(0, MAX_DISPLAYED_SPRITES),
  };
}
