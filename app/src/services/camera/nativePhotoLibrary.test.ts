import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';
import { request } from 'react-native-permissions';
import { imagesByPath, readImageFile } from '../../../test/FakeNitroImage';
import { nativePhotoLibrary } from './nativePhotoLibrary';

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));
jest.mock('react-native-nitro-image', () =>
  jest.requireActual('../../../test/FakeNitroImage'),
);
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

const SIZE = { width: 1080, height: 1920 };
const JPEG_BYTES = new TextEncoder().encode(JSON.stringify(SIZE));

beforeEach(() => {
  imagesByPath.clear();
  request.mockReset();
  CameraRoll.saveAsset.mockReset();
});

function setPlatform(os, version) {
  Platform.OS = os;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

describe.each([
  ['ios', '18.0', 'ios.permission.PHOTO_LIBRARY_ADD_ONLY'],
  ['android', 28, 'android.permission.WRITE_EXTERNAL_STORAGE'],
])('on %s %s', (os, version, permission) => {
  test.each([
    ['granted', true],
    ['blocked', false],
  ])(`${permission} that is %s gives %s`, async (result, isGranted) => {
    setPlatform(os, version);
    request.mockResolvedValue(result);

    expect(await nativePhotoLibrary.requestPermission()).toBe(isGranted);
    expect(request).toHaveBeenCalledWith(permission);
  });
});

test('Android 10 needs no permission', async () => {
  setPlatform('android', 29);

  expect(await nativePhotoLibrary.requestPermission()).toBe(true);
  expect(request).not.toHaveBeenCalled();
});

test('the file holds the photo until the library has copied it', async () => {
  let savedImage;
  CameraRoll.saveAsset.mockImplementation(async uri => {
    await new Promise(resolve => setTimeout(resolve));
    savedImage = readImageFile(uri);
  });

  await nativePhotoLibrary.savePhoto(JPEG_BYTES, SIZE);

  expect(savedImage).toEqual(SIZE);
});

test('no file holds the photo after a save', async () => {
  await nativePhotoLibrary.savePhoto(JPEG_BYTES, SIZE);

  expect([...imagesByPath.values()]).toEqual([{ width: 1, height: 1 }]);
});

test('no file holds the photo after a failed save', async () => {
  CameraRoll.saveAsset.mockRejectedValue(new Error('E_UNABLE_TO_SAVE'));

  await expect(nativePhotoLibrary.savePhoto(JPEG_BYTES, SIZE)).rejects.toThrow(
    'E_UNABLE_TO_SAVE',
  );

  expect([...imagesByPath.values()]).toEqual([{ width: 1, height: 1 }]);
});
