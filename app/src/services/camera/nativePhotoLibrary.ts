import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';
import { Images } from 'react-native-nitro-image';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { PhotoLibrary } from '../../domain/brows/adapters';
import { runWithImageFile } from './temporaryImageFile';

/** From Android 10, an app adds photos without a permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

export const nativePhotoLibrary: PhotoLibrary = {
  async requestPermission() {
    if (
      Platform.OS === 'android' &&
      Platform.Version >= SCOPED_STORAGE_API_LEVEL
    ) {
      return true;
    }
    const permission =
      Platform.OS === 'ios'
        ? PERMISSIONS.IOS.PHOTO_LIBRARY_ADD_ONLY
        : PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE;
    return (await request(permission)) === RESULTS.GRANTED;
  },

  async savePhoto(jpegBytes, size) {
    const image = await Images.loadFromEncodedImageDataAsync({
      ...size,
      buffer: jpegBytes.slice().buffer,
      imageFormat: 'jpg',
    });
    // An album would need read access to the whole library on iOS.
    await runWithImageFile(image, uri =>
      CameraRoll.saveAsset(uri, { type: 'photo' }),
    );
  },
};
