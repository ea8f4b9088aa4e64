import { type BrowForm, getBrowPoint } from './browOutline';
import { browShapesById } from './browShapes';
import type { Point } from './geometry';

const MIN_HAIR_COUNT = 300;
const MAX_HAIR_COUNT = 560;
/** The part of the brow's length, from its inner end, in which hairs stand upright. */
const HEAD_LENGTH = 0.26;
// Multiples of these two numbers (the R2 sequence) cover a square evenly, so roots neither clump nor line up.
const ALONG_STEP = 0.7548776662;
const ACROSS_STEP = 0.569840291;

/** A quadratic curve in brow coordinates. */
export interface Hair {
  root: Point;
  control: Point;
  tip: Point;
}

/** Returns a number from -1 to 1 that depends only on its arguments, so hairs stay put while the thickness changes. */
function getNoise(hairIndex: number, channel: number): number {
  return (Math.sin(hairIndex * 12.9898 + channel * 78.233) * 43758.5453) % 1;
}

/**
 * Hairs grow upward at the inner end. Further out they lean toward the tail,
 * and the lower and the upper hairs converge on a ridge.
 */
function buildHair(form: BrowForm, index: number): Hair {
  const { hairLift } = browShapesById[form.shapeId];
  const evenPosition = (index * ALONG_STEP) % 1;
  // The sine moves roots from both ends toward the middle, where a brow is densest.
  const along =
    0.94 * (evenPosition + 0.06 * Math.sin(2 * Math.PI * evenPosition));
  const uprightness = Math.max(0, 1 - along / HEAD_LENGTH);
  const lift = Math.max(uprightness, hairLift * (1 - 0.3 * along));
  const across =
    ((index * ACROSS_STEP) % 1) * (1 - 0.36 * lift) + 0.16 * getNoise(index, 0);

  const convergingRise = (0.62 - across) * 0.62;
  const uprightRise = 0.54 + 0.14 * getNoise(index, 1);
  const rise =
    convergingRise * (1 - lift) + uprightRise * lift + 0.2 * getNoise(index, 2);
  const run = Math.min(
    1 - along,
    0.105 * (1 - uprightness ** 1.5) * (1 - 0.4 * hairLift) +
      0.026 * getNoise(index, 3),
  );

  return {
    root: getBrowPoint(form, along, across),
    control: getBrowPoint(form, along + 0.35 * run, across + 0.65 * rise),
    tip: getBrowPoint(form, along + run, across + rise),
  };
}

export function buildHairs(form: BrowForm): Hair[] {
  const hairCount = Math.round(
    MIN_HAIR_COUNT + (MAX_HAIR_COUNT - MIN_HAIR_COUNT) * form.thickness,
  );
  return Array.from({ length: hairCount }, (_, index) =>
    buildHair(form, index),
  );
}
