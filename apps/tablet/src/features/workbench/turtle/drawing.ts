import type { DrawingStep, Mark } from '@coilpad/contracts';
import { includeMark, includePoint, LEAST_FRAME, sizeOf, type Frame } from './frame';

/** Marks in one picture. An endless loop must not fill the tablet's memory. */
export const MOST_MARKS = 250_000;

/** Consecutive ids that are redrawn together, so a change costs the same in any size of picture. */
const CHUNK_IDS = 1024;

export interface Chunk {
  index: number;
  /** Lowest first. */
  marks: Mark[];
  /** How many of `marks` are polygons or texts. */
  shapeCount: number;
}

export interface Sprite {
  turtle: number;
  polygons: Mark[];
  pose: [x: number, y: number, clockwiseDegrees: number];
}

/** A drawing at one moment. What has not changed since the last is the same object. */
export interface Picture {
  chunks: Chunk[];
  sprites: Sprite[];
  background: string;
  frame: Frame;
  markCount: number;
  /** Marks were left out. */
  overflowed: boolean;
}

/** Builds up a turtle picture from the steps that Python sends. */
export class Drawing {
  private readonly marksByChunk = new Map<number, Map<number, Mark>>();
  private readonly unchanged = new Map<number, Chunk>();
  private readonly sprites = new Map<number, Sprite>();
  private background = '#ffffff';
  private fitted = LEAST_FRAME;
  private fixed: Frame | null = null;
  private markCount = 0;

  constructor(private overflowed = false) {}

  apply(steps: DrawingStep[]): this {
    for (const step of steps) {
      switch (step[0]) {
        case 'erase':
          for (const id of step[1]) this.erase(id);
          break;
        case 'shape':
          this.updateSprite(step[1], { polygons: step[2] });
          break;
        case 'pose':
          this.updateSprite(step[1], { pose: [step[2], step[3], step[4]] });
          break;
        case 'background':
          this.background = step[1];
          break;
        case 'window': {
          const [across, down] = [step[1] / 2, step[2] / 2];
          this.fixed = { left: across, top: down, right: across, bottom: down };
          break;
        }
        default:
          this.draw(step);
      }
    }
    return this;
  }

  picture(): Picture {
    const sprites = [...this.sprites.values()].filter(({ polygons }) => polygons.length > 0);
    for (const { pose } of sprites) this.fitted = includePoint(this.fitted, pose[0], pose[1]);
    return {
      chunks: [...this.marksByChunk]
        .sort(([first], [second]) => first - second)
        .map(([index, marks]) => this.getChunk(index, marks)),
      sprites,
      background: this.background,
      frame: this.fixed ?? this.fitted,
      markCount: this.markCount,
      overflowed: this.overflowed,
    };
  }

  /** The fewest steps that draw the picture again. */
  toSteps(): DrawingStep[] {
    const { chunks, sprites, background } = this.picture();
    const steps: DrawingStep[] = chunks.flatMap(({ marks }) => marks);
    for (const { turtle, polygons, pose } of sprites) {
      steps.push(['shape', turtle, polygons], ['pose', turtle, ...pose]);
    }
    steps.push(['background', background]);
    if (this.fixed) steps.push(['window', sizeOf(this.fixed).width, sizeOf(this.fixed).height]);
    return steps;
  }

  private getChunk(index: number, marks: Map<number, Mark>): Chunk {
    const chunk = this.unchanged.get(index) ?? {
      index,
      marks: [...marks.values()].sort((first, second) => first[1] - second[1]),
      shapeCount: [...marks.values()].filter(([kind]) => kind !== 'line').length,
    };
    this.unchanged.set(index, chunk);
    return chunk;
  }

  private draw(mark: Mark): void {
    const id = mark[1];
    const index = Math.floor(id / CHUNK_IDS);
    const marks = this.marksByChunk.get(index) ?? new Map<number, Mark>();
    if (!marks.has(id)) {
      if (this.markCount >= MOST_MARKS) {
        this.overflowed = true;
        return;
      }
      this.markCount++;
    }
    this.marksByChunk.set(index, marks.set(id, mark));
    this.unchanged.delete(index);
    this.fitted = includeMark(this.fitted, mark);
  }

  private erase(id: number): void {
    const index = Math.floor(id / CHUNK_IDS);
    const marks = this.marksByChunk.get(index);
    if (!marks?.delete(id)) return;
    this.markCount--;
    this.unchanged.delete(index);
    if (marks.size === 0) this.marksByChunk.delete(index);
  }

  private updateSprite(turtle: number, patch: Partial<Sprite>): void {
    const sprite = this.sprites.get(turtle) ?? { turtle, polygons: [], pose: [0, 0, 0] };
    this.sprites.set(turtle, { ...sprite, ...patch });
  }
}
