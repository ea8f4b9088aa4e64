import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  type CameraRef,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';
import {
  createFaceDetectorOutput,
  createImageFaceDetector,
} from 'react-native-vision-camera-face-detector';
import type {
  CameraPreviewProps,
  DetectedFace,
} from '../../domain/brows/adapters';
import { mapContours } from '../../domain/brows/contours';
import { captureFacePhoto } from './captureFacePhoto';
import { findContouredFace } from './findContouredFace';

/** Applies the preview's rotation, mirroring and crop. */
function convertToViewFace(
  face: DetectedFace,
  camera: CameraRef,
): DetectedFace | null {
  try {
    return {
      ...face,
      contours: mapContours(
        face.contours,
        camera.convertCameraPointToViewPoint,
      ),
    };
  } catch {
    // Frames also arrive while the preview starts or stops, and the conversion throws then.
    return null;
  }
}

export function NativeCameraPreview({
  ref,
  isActive,
  onFrame,
  onError,
}: CameraPreviewProps): React.JSX.Element {
  const cameraRef = useRef<CameraRef>(null);
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_16_9,
    containerFormat: 'jpeg',
  });
  const [photoDetector] = useState(() =>
    createImageFaceDetector({ runContours: true }),
  );

  // The detector's own hook creates an output on every render, which restarts the camera.
  const outputs = useMemo(
    () => [
      photoOutput,
      createFaceDetectorOutput({
        autoMode: true,
        runContours: true,
        // ML Kit omits the head angles without landmarks.
        runLandmarks: true,
        onFacesDetected(faces) {
          const face = findContouredFace(faces);
          const camera = cameraRef.current;
          onFrame(face && camera && convertToViewFace(face, camera));
        },
        // The detector fails per frame and carries on with the next.
        onError: () => onFrame(null),
      }),
    ],
    [photoOutput, onFrame],
  );

  useImperativeHandle(ref, () => ({
    capturePhoto: () => captureFacePhoto(photoOutput, photoDetector),
  }));

  return (
    <Camera
      ref={cameraRef}
      device="front"
      isActive={isActive}
      outputs={outputs}
      orientationSource="interface"
      resizeMode="cover"
      // Android's default SurfaceView does not support views on top of it.
      implementationMode="compatible"
      style={StyleSheet.absoluteFill}
      onError={onError}
    />
  );
}
