import { Platform } from 'react-native';
import {
  check,
  type Permission,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';
import type { DeviceCamera } from '../../domain/brows/adapters';
import { NativeCameraPreview } from './NativeCameraPreview';

function getCameraPermission(): Permission {
  return Platform.OS === 'ios'
    ? PERMISSIONS.IOS.CAMERA
    : PERMISSIONS.ANDROID.CAMERA;
}

export const nativeCamera: DeviceCamera = {
  async hasPermission() {
    return (await check(getCameraPermission())) === RESULTS.GRANTED;
  },

  async requestPermission() {
    return (await request(getCameraPermission())) === RESULTS.GRANTED;
  },

  Preview: NativeCameraPreview,
};
