import fc from 'fast-check';
import { buildPosedFace } from '../../dev/devices/fakeFace';
import {
  AVERAGE_FACE_CENTER,
  averageContours,
} from '../src/domain/brows/averageFace';
import { mapContours } from '../src/domain/brows/contours';

const MAX_ROLL_RADIANS = (25 * Math.PI) / 180;

const createRange = (min, max) =>
  fc
    .integer({ min: 0, max: 1000 })
    .map(step => min + ((max - min) * step) / 1000);

const posedContours = fc
  .record({
    center: fc.record({ x: createRange(0, 400), y: createRange(0, 800) }),
    rollRadians: createRange(-MAX_ROLL_RADIANS, MAX_ROLL_RADIANS),
    scale: createRange(0.3, 4),
    isMirrored: fc.boolean(),
  })
  .map(pose =>
    mapContours(buildPosedFace(pose).contours, ({ x, y }) => ({
      x: pose.isMirrored ? -x : x,
      y,
    })),
  );

/** Runs `assertContours` on the average face, moved, rolled, scaled and mirrored. */
export function assertInEveryPose(assertContours) {
  fc.assert(fc.property(posedContours, assertContours), { seed: 1 });
}

/** Returns the average face with its width and its jaw scaled. */
export function buildContours({
  widthScale = 1,
  jawScale = 1,
  offsetX = 0,
} = {}) {
  const jawTopY = averageContours.FACE[11].y;
  return mapContours(averageContours, ({ x, y }) => ({
    x:
      offsetX +
      (x - AVERAGE_FACE_CENTER.x) * widthScale * (y > jawTopY ? jawScale : 1),
    y,
  }));
}
