import type { FaceShape } from '@featherline/contract/browTryOns';
import { useCallback, useEffect, useRef, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import type { DetectedFace } from '../../domain/brows/adapters';
import { averageOverlayGeometry } from '../../domain/brows/averageFace';
import { FaceTracker } from '../../domain/brows/FaceTracker';
import type { OverlayGeometry } from '../../domain/brows/overlayGeometry';

// React Native provides this monotonic clock, but its types omit it.
declare const performance: { now(): number };

interface FaceTracking {
  /** Meaningful only while `isFaceVisible`. */
  geometry: SharedValue<OverlayGeometry>;
  isFaceVisible: boolean;
  trackFrame: (face: DetectedFace | null) => void;
  getFaceShape: () => FaceShape | null;
}

/** Frames go to a shared value, so React renders only when a face appears or disappears. */
export function useFaceTracking(isCameraActive: boolean): FaceTracking {
  const [tracker] = useState(() => new FaceTracker());
  const geometry = useSharedValue(averageOverlayGeometry);
  const [isFaceVisible, setIsFaceVisible] = useState(false);
  const wasFaceVisible = useRef(false);

  // Otherwise the last brows would float over a blank picture while the camera restarts.
  useEffect(() => {
    wasFaceVisible.current = false;
    setIsFaceVisible(false);
  }, [isCameraActive]);

  const trackFrame = useCallback(
    (face: DetectedFace | null) => {
      const frameGeometry = tracker.trackFrame(face, performance.now());
      const hasFace = frameGeometry !== null;
      if (hasFace) {
        geometry.set(frameGeometry);
      }
      if (hasFace !== wasFaceVisible.current) {
        wasFaceVisible.current = hasFace;
        setIsFaceVisible(hasFace);
      }
    },
    [geometry, tracker],
  );

  return {
    geometry,
    isFaceVisible,
    trackFrame,
    getFaceShape: () => tracker.getFaceShape(),
  };
}
