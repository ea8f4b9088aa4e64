import type { Face } from 'react-native-vision-camera-face-detector';
import type { DetectedFace } from '../../domain/brows/adapters';
import { hasAllContours } from '../../domain/brows/contours';

/** ML Kit reports every face, but traces the contours of only the most prominent one. */
export function findContouredFace(faces: Face[]): DetectedFace | null {
  // `contours` is a native getter that rebuilds every point, so it is read once.
  for (const { contours, yawAngle, pitchAngle } of faces) {
    if (hasAllContours(contours)) {
      return { contours, yawAngle, pitchAngle };
    }
  }
  return null;
}
