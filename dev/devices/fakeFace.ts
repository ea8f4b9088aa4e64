import type { DetectedFace } from '../../app/src/domain/brows/adapters';
import {
  AVERAGE_FACE_CENTER,
  averageContours,
} from '../../app/src/domain/brows/averageFace';
import { mapContours } from '../../app/src/domain/brows/contours';
import {
  type Point,
  type Size,
  subtractPoints,
} from '../../app/src/domain/brows/geometry';

export interface FacePose {
  /** The position of the point between the eyes. */
  center: Point;
  rollRadians: number;
  scale: number;
}

/** Returns the pose of a head that sways gently in a view of the given size. */
export function getSwayingPose(
  { width, height }: Size,
  timeMs: number,
): FacePose {
  const seconds = timeMs / 1000;
  return {
    center: {
      x: width / 2 + 10 * Math.sin(seconds * 0.7),
      y: height / 2 - 135 + 4 * Math.sin(seconds * 1.1),
    },
    rollRadians: 0.05 * Math.sin(seconds * 0.5),
    scale: (height / 760) * (1 + 0.02 * Math.sin(seconds * 0.4)),
  };
}

/** Returns what the detector would report for the average face in a pose. */
export function buildPosedFace({
  center,
  rollRadians,
  scale,
}: FacePose): DetectedFace {
  const cosine = Math.cos(rollRadians) * scale;
  const sine = Math.sin(rollRadians) * scale;
  const contours = mapContours(averageContours, point => {
    const { x, y } = subtractPoints(point, AVERAGE_FACE_CENTER);
    return {
      x: center.x + x * cosine - y * sine,
      y: center.y + x * sine + y * cosine,
    };
  });
  return { contours, yawAngle: 0, pitchAngle: 0 };
}
