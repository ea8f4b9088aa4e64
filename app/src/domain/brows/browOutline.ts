import type { BrowStyle } from '@featherline/contract/browTryOns';
import { convertToViewPoint, computeBrowPlacements } from './browPlacement';
import { browShapesById } from './browShapes';
import type { FaceContours } from './contours';
import { getItem, type Point } from './geometry';

const EDGE_SEGMENT_COUNT = 30;
const MIN_WIDTH_SCALE = 0.6;
const MAX_WIDTH_SCALE = 1.4;

export type BrowForm = Pick<BrowStyle, 'shapeId' | 'thickness'>;

/** Evaluates the Catmull-Rom spline through evenly spaced `samples` at `position`, from 0 to 1. */
function interpolateSamples(samples: number[], position: number): number {
  const scaledPosition = position * (samples.length - 1);
  const index = Math.max(
    0,
    Math.min(Math.floor(scaledPosition), samples.length - 2),
  );
  const fraction = scaledPosition - index;
  const start = getItem(samples, index);
  const end = getItem(samples, index + 1);
  const rise = end - start;
  const startSlope = (end - (samples[index - 1] ?? start - rise)) / 2;
  const endSlope = ((samples[index + 2] ?? end + rise) - start) / 2;

  return (
    start +
    startSlope * fraction +
    (3 * rise - 2 * startSlope - endSlope) * fraction ** 2 +
    (startSlope + endSlope - 2 * rise) * fraction ** 3
  );
}

/**
 * Returns a point in brow coordinates. `along` runs from the inner end (0) to
 * the tail (1), and `across` from the lower edge (0) to the upper edge (1).
 */
export function getBrowPoint(
  { shapeId, thickness }: BrowForm,
  along: number,
  across: number,
): Point {
  const { length, centerHeights, widths } = browShapesById[shapeId];
  const width =
    interpolateSamples(widths, along) *
    (MIN_WIDTH_SCALE + (MAX_WIDTH_SCALE - MIN_WIDTH_SCALE) * thickness);
  return {
    x: along * length,
    y: interpolateSamples(centerHeights, along) + (across - 0.5) * width,
  };
}

/** Returns one brow's polygon in brow coordinates. */
export function buildShapeOutline(form: BrowForm): Point[] {
  if (!(form.thickness >= 0 && form.thickness <= 1)) {
    throw new RangeError(
      `thickness must be between 0 and 1, received ${form.thickness}`,
    );
  }
  const buildEdge = (across: number): Point[] =>
    Array.from({ length: EDGE_SEGMENT_COUNT + 1 }, (_, index) =>
      getBrowPoint(form, index / EDGE_SEGMENT_COUNT, across),
    );
  return [...buildEdge(1), ...buildEdge(0).reverse()];
}

/** Returns the polygons of the `LEFT_` and the `RIGHT_` brow, in the coordinates of `contours`. */
export function buildBrowOutlines(
  contours: FaceContours,
  form: BrowForm,
): Point[][] {
  const outline = buildShapeOutline(form);
  return computeBrowPlacements(contours).map(placement =>
    outline.map(point => convertToViewPoint(placement, point)),
  );
}
