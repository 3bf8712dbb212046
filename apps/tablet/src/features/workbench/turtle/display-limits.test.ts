import type { DrawingStep, Mark } from '@coilpad/contracts';
import { limitForDisplay, MAX_DISPLAYED_SHAPES, MAX_DISPLAYED_SPRITES } from './display-limits';
import { Drawing } from './drawing';

const createLine = (id: number): Mark => ['line', id, '#000000', 1, [0, 0, 1, 1]];
const createStamp = (id: number): Mark => ['polygon', id, 'none', 0, [0, 0, 1, 0, 0, 1], '#000000'];
const createSprite = (id: number): DrawingStep => ['shape', id, [createStamp(0)]];

function createPicture(count: number, createStep: (id: number) => DrawingStep) {
  return new Drawing().apply(Array.from({ length: count }, (_, id) => createStep(id))).picture();
}

test('a picture at the shape limit is displayed whole', () => {
  const picture = createPicture(MAX_DISPLAYED_SHAPES, createStamp);
  expect(limitForDisplay(picture)).toBe(picture);
});

test('the chunk that exceeds the shape limit is not displayed', () => {
  const picture = createPicture(MAX_DISPLAYED_SHAPES + 1, createStamp);
  expect(limitForDisplay(picture).chunks).toHaveLength(picture.chunks.length - 1);
});

test('lines do not count towards the shape limit', () => {
  const picture = createPicture(MAX_DISPLAYED_SHAPES + 1, createLine);
  expect(limitForDisplay(picture)).toBe(picture);
});

test('turtles past the sprite limit are not displayed', () => {
  const picture = createPicture(MAX_DISPLAYED_SPRITES + 1, createSprite);
  expect(limitForDisplay(picture).sprites).toHaveLength(MAX_DISPLAYED_SPRITES);
});
