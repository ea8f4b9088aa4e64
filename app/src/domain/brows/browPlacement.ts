import { type FaceContours, measureFace } from './contours';
import {
  findExtremePoint,
  getCentroid,
  getDirection,
  getDistance,
  getDistanceAlong,
  getItem,
  interpolatePoints,
  type Point,
  subtractPoints,
  translatePoint,
} from './geometry';

/** In brow coordinates x runs from the inner end (0) to the tail (`BROW_LENGTH`), and y points up. */
export const BROW_LENGTH = 100;

// Proportions of the average face.
const BROW_LENGTH_TO_EYE_DISTANCE = 0.66;
const AVERAGE_BROW_SLOPE = -0.092;
/** Just below a frontal face's ratio, so it applies only when a turn foreshortens the eye distance. */
const MIN_EYE_DISTANCE_TO_FACE_LENGTH = 0.33;

/** Where one brow lies in the view, with the landmarks of its mapping lines. */
export interface BrowPlacement {
  /** Brow coordinate (0, 0). */
  origin: Point;
  /** Brow coordinate (`BROW_LENGTH`, 0). */
  xAxisEnd: Point;
  /** Brow coordinate (0, `BROW_LENGTH`). */
  yAxisEnd: Point;
  nostril: Point;
  pupil: Point;
  outerEyeCorner: Point;
}

export type Pair<Item> = [Item, Item];

/** Uses the corners, because the eyelids move in a blink. */
function getEyeCenter(eye: Point[]): Point {
  return interpolatePoints(getItem(eye, 0), getItem(eye, 8), 0.5);
}

function computeBrowPlacement(
  contours: FaceContours,
  side: 'LEFT' | 'RIGHT',
  otherEye: Point[],
): BrowPlacement {
  const eye = contours[`${side}_EYE`];
  const bottomEdge = contours[`${side}_EYEBROW_BOTTOM`];
  // Ordered from the tail to the inner end.
  const centerLine = contours[`${side}_EYEBROW_TOP`].map((point, index) =>
    interpolatePoints(point, getItem(bottomEdge, index), 0.5),
  );
  const center = getCentroid(centerLine);
  const pupil = getEyeCenter(eye);
  const otherPupil = getEyeCenter(otherEye);

  const outward = getDirection(otherPupil, pupil);
  const normal = { x: outward.y, y: -outward.x };
  const up =
    getDistanceAlong(normal, getCentroid(contours.NOSE_BOTTOM), pupil) > 0
      ? normal
      : { x: -normal.x, y: -normal.y };

  // The shapes are drawn for the average brow, so only the difference from its slope shears them.
  const innerPart = getCentroid(centerLine.slice(-2));
  const outerPart = getCentroid(centerLine.slice(0, 2));
  const slope =
    getDistanceAlong(up, innerPart, outerPart) /
    getDistance(innerPart, outerPart);
  const xAxis = translatePoint(outward, up, slope - AVERAGE_BROW_SLOPE);
  const projectOntoXAxis = (point: Point): Point =>
    translatePoint(center, xAxis, getDistanceAlong(outward, center, point));

  const origin = projectOntoXAxis(getItem(bottomEdge, 4));
  const frontalEyeDistance = Math.max(
    getDistance(pupil, otherPupil),
    measureFace(contours, 'length') * MIN_EYE_DISTANCE_TO_FACE_LENGTH,
  );

  return {
    origin,
    xAxisEnd: projectOntoXAxis(getItem(centerLine, 0)),
    yAxisEnd: translatePoint(
      origin,
      up,
      frontalEyeDistance * BROW_LENGTH_TO_EYE_DISTANCE,
    ),
    nostril: findExtremePoint(contours.NOSE_BOTTOM, outward),
    pupil,
    outerEyeCorner: findExtremePoint(eye, outward),
  };
}

export function computeBrowPlacements(
  contours: FaceContours,
): Pair<BrowPlacement> {
  return [
    computeBrowPlacement(contours, 'LEFT', contours.RIGHT_EYE),
    computeBrowPlacement(contours, 'RIGHT', contours.LEFT_EYE),
  ];
}

export function convertToViewPoint(
  { origin, xAxisEnd, yAxisEnd }: BrowPlacement,
  browPoint: Point,
): Point {
  return translatePoint(
    interpolatePoints(origin, xAxisEnd, browPoint.x / BROW_LENGTH),
    subtractPoints(yAxisEnd, origin),
    browPoint.y / BROW_LENGTH,
  );
}

/** Returns `convertToViewPoint` as a row-major 3×3 matrix. */
export function buildBrowMatrix({
  origin,
  xAxisEnd,
  yAxisEnd,
}: BrowPlacement): number[] {
  const xAxis = subtractPoints(xAxisEnd, origin);
  const yAxis = subtractPoints(yAxisEnd, origin);
  return [
    [xAxis.x / BROW_LENGTH, yAxis.x / BROW_LENGTH, origin.x],
    [xAxis.y / BROW_LENGTH, yAxis.y / BROW_LENGTH, origin.y],
    [0, 0, 1],
  ].flat();
}
