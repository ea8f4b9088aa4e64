import type { Image } from 'react-native-nitro-image';
import type { CameraPhotoOutput } from 'react-native-vision-camera';
import type { ImageFaceDetector } from 'react-native-vision-camera-face-detector';
import type { FacePhoto } from '../../domain/brows/adapters';
import { findContouredFace } from './findContouredFace';
import { JPEG_QUALITY, runWithImageFile } from './temporaryImageFile';

const MAX_SIDE_PIXELS = 1920;

async function captureMirroredImage(
  photoOutput: CameraPhotoOutput,
): Promise<Image> {
  const photo = await photoOutput.capturePhoto({ flashMode: 'off' }, {});
  try {
    const image = await photo.toImageAsync();
    const mirroredImage = photo.isMirrored
      ? image
      : await image.mirrorHorizontallyAsync();
    const scale = Math.min(
      1,
      MAX_SIDE_PIXELS / Math.max(image.width, image.height),
    );
    // On iOS, rotation and mirroring are flags, which the detector ignores. Resizing applies them to the pixels.
    return await mirroredImage.resizeAsync(
      Math.round(image.width * scale),
      Math.round(image.height * scale),
    );
  } finally {
    photo.dispose();
  }
}

/** Detects the face again in the photo, whose moment and field of view differ from the preview's. */
export async function captureFacePhoto(
  photoOutput: CameraPhotoOutput,
  detector: ImageFaceDetector,
): Promise<FacePhoto | null> {
  const image = await captureMirroredImage(photoOutput);
  const face = await runWithImageFile(image, uri =>
    findContouredFace(detector.detectFaces(uri)),
  );
  if (!face) {
    return null;
  }
  const { buffer } = await image.toEncodedImageDataAsync('jpg', JPEG_QUALITY);
  return { jpegBytes: new Uint8Array(buffer), contours: face.contours };
}
