import type { BrowPlacement } from './browPlacement';
import {
  getDistance,
  interpolatePoints,
  type Point,
  subtractPoints,
} from './geometry';

const MIN_CUTOFF_HZ = 1;
/** The cutoff gained for each brow length per second of speed. */
const SPEED_COEFFICIENT = 9;
const VELOCITY_CUTOFF_HZ = 1.5;
const ZERO_VELOCITY: Point = { x: 0, y: 0 };

function getSmoothingFactor(cutoffHz: number, elapsedSeconds: number): number {
  return 1 / (1 + 1 / (2 * Math.PI * cutoffHz * elapsedSeconds));
}

function getCenter({ origin, xAxisEnd }: BrowPlacement): Point {
  return interpolatePoints(origin, xAxisEnd, 0.5);
}

/**
 * A One Euro filter: it smooths strongly at rest and barely in motion. All points
 * share one cutoff, so that smoothing does not distort the brow.
 */
export class PlacementFilter {
  private output: BrowPlacement;
  private inputCenter: Point;
  private timeMs: number;
  private velocity = ZERO_VELOCITY;

  constructor(input: BrowPlacement, timeMs: number) {
    this.output = input;
    this.inputCenter = getCenter(input);
    this.timeMs = timeMs;
  }

  smoothPlacement(input: BrowPlacement, timeMs: number): BrowPlacement {
    const elapsedSeconds = (timeMs - this.timeMs) / 1000;
    if (elapsedSeconds <= 0) {
      return this.output;
    }

    const inputCenter = getCenter(input);
    const offset = subtractPoints(inputCenter, this.inputCenter);
    this.velocity = interpolatePoints(
      this.velocity,
      { x: offset.x / elapsedSeconds, y: offset.y / elapsedSeconds },
      getSmoothingFactor(VELOCITY_CUTOFF_HZ, elapsedSeconds),
    );
    const speed =
      Math.hypot(this.velocity.x, this.velocity.y) /
      getDistance(input.origin, input.yAxisEnd);
    const factor = getSmoothingFactor(
      MIN_CUTOFF_HZ + SPEED_COEFFICIENT * speed,
      elapsedSeconds,
    );
    const smoothPoint = (name: keyof BrowPlacement): Point =>
      interpolatePoints(this.output[name], input[name], factor);

    this.inputCenter = inputCenter;
    this.timeMs = timeMs;
    this.output = {
      origin: smoothPoint('origin'),
      xAxisEnd: smoothPoint('xAxisEnd'),
      yAxisEnd: smoothPoint('yAxisEnd'),
      nostril: smoothPoint('nostril'),
      pupil: smoothPoint('pupil'),
      outerEyeCorner: smoothPoint('outerEyeCorner'),
    };
    return this.output;
  }
}
