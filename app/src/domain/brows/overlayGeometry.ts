import {
  type BrowPlacement,
  buildBrowMatrix,
  type Pair,
} from './browPlacement';
import {
  getDirection,
  getDistanceAlong,
  interpolatePoints,
  type Point,
  translatePoint,
} from './geometry';

// How far above the brow's origin each mapping line ends, in brow lengths.
const START_LINE_HEIGHT = 0.28;
const ARCH_LINE_HEIGHT = 0.34;
const TAIL_LINE_HEIGHT = 0.14;

/** Everything in the overlay that changes between camera frames. */
export interface OverlayGeometry {
  browMatrices: Pair<number[]>;
  /** The start and the end of each mapping line, in sequence. */
  mappingLinePoints: Point[];
}

/** An artist maps a brow from the nostril: straight up, through the pupil, and through the eye's outer corner. */
function buildMappingLines({
  origin,
  yAxisEnd,
  nostril,
  pupil,
  outerEyeCorner,
}: BrowPlacement): Point[] {
  const up = getDirection(origin, yAxisEnd);

  function buildLine(landmark: Point, height: number): Point[] {
    const fraction =
      getDistanceAlong(
        up,
        nostril,
        interpolatePoints(origin, yAxisEnd, height),
      ) / getDistanceAlong(up, nostril, landmark);
    return [nostril, interpolatePoints(nostril, landmark, fraction)];
  }

  return [
    ...buildLine(translatePoint(nostril, up), START_LINE_HEIGHT),
    ...buildLine(pupil, ARCH_LINE_HEIGHT),
    ...buildLine(outerEyeCorner, TAIL_LINE_HEIGHT),
  ];
}

export function buildOverlayGeometry(
  placements: Pair<BrowPlacement>,
): OverlayGeometry {
  return {
    browMatrices: [
      buildBrowMatrix(placements[0]),
      buildBrowMatrix(placements[1]),
    ],
    mappingLinePoints: placements.flatMap(buildMappingLines),
  };
}
