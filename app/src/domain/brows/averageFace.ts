import contours from './averageContours.json';
import { computeBrowPlacements } from './browPlacement';
import type { FaceContours } from './contours';
import type { Point } from './geometry';
import { buildOverlayGeometry } from './overlayGeometry';

/** The mean of 200 aligned faces at selfie proportions, in a 390×520 frame. It depicts no person. */
export const averageContours: FaceContours = contours;

/** The point midway between the eyes. */
export const AVERAGE_FACE_CENTER: Point = { x: 195, y: 230 };

export const averageOverlayGeometry = buildOverlayGeometry(
  computeBrowPlacements(averageContours),
);
