import type { ComponentType, Ref } from 'react';
import type { FaceContours } from './contours';
import type { Size } from './geometry';

/** Angles are in degrees, and 0 faces the camera. */
export interface DetectedFace {
  /** In the coordinates of the preview view. */
  contours: FaceContours;
  yawAngle: number;
  pitchAngle: number;
}

/** An upright photo, mirrored like the preview, that exists only in memory. */
export interface FacePhoto {
  jpegBytes: Uint8Array;
  /** In the photo's pixels. */
  contours: FaceContours;
}

export interface CameraPreviewHandle {
  /** Returns null when the photo shows no face. */
  capturePhoto(): Promise<FacePhoto | null>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraPreviewHandle>;
  isActive: boolean;
  /** Called for each analyzed frame. A new function restarts the camera. */
  onFrame: (face: DetectedFace | null) => void;
  /** Called when the camera fails or the phone has no front camera. */
  onError: () => void;
}

export interface DeviceCamera {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** The front camera's picture, which fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
}

export interface PhotoLibrary {
  /** Asks only for the permission to add photos. */
  requestPermission(): Promise<boolean>;
  savePhoto(jpegBytes: Uint8Array, size: Size): Promise<void>;
}
