import type { FaceShape } from '@featherline/contract/browTryOns';
import type { DetectedFace } from './adapters';
import { type Pair, computeBrowPlacements } from './browPlacement';
import {
  classifyFaceRatios,
  type FaceRatios,
  measureFaceRatios,
} from './faceShape';
import { buildOverlayGeometry, type OverlayGeometry } from './overlayGeometry';
import { PlacementFilter } from './PlacementFilter';

/** The detector misses single frames, which must not make the overlay flicker. */
const FACE_LOSS_TIMEOUT_MS = 250;
const RATIO_SAMPLE_COUNT = 45;
const MAX_FRONTAL_YAW_DEGREES = 10;
const MAX_FRONTAL_PITCH_DEGREES = 15;

/** Turns the camera's frames into a steady overlay and a face shape. */
export class FaceTracker {
  private filters: Pair<PlacementFilter> | null = null;
  private geometry: OverlayGeometry | null = null;
  private lastDetectionTimeMs = -Infinity;
  private ratioSamples: FaceRatios[] = [];

  /** Returns the overlay for this frame, or null when no face is in view. */
  trackFrame(
    face: DetectedFace | null,
    timeMs: number,
  ): OverlayGeometry | null {
    if (timeMs - this.lastDetectionTimeMs > FACE_LOSS_TIMEOUT_MS) {
      this.filters = null;
      this.geometry = null;
    }
    if (face) {
      const [left, right] = computeBrowPlacements(face.contours);
      this.filters ??= [
        new PlacementFilter(left, timeMs),
        new PlacementFilter(right, timeMs),
      ];
      this.geometry = buildOverlayGeometry([
        this.filters[0].smoothPlacement(left, timeMs),
        this.filters[1].smoothPlacement(right, timeMs),
      ]);
      this.lastDetectionTimeMs = timeMs;
      this.sampleRatios(face);
    }
    return this.geometry;
  }

  /** Returns null until a frame has shown the face from the front. */
  getFaceShape(): FaceShape | null {
    return this.ratioSamples.length > 0
      ? classifyFaceRatios(this.ratioSamples)
      : null;
  }

  private sampleRatios({ contours, yawAngle, pitchAngle }: DetectedFace): void {
    if (
      Math.abs(yawAngle) <= MAX_FRONTAL_YAW_DEGREES &&
      Math.abs(pitchAngle) <= MAX_FRONTAL_PITCH_DEGREES
    ) {
      this.ratioSamples = [
        ...this.ratioSamples,
        measureFaceRatios(contours),
      ].slice(-RATIO_SAMPLE_COUNT);
    }
  }
}
