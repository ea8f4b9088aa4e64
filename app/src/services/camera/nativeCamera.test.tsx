import { render } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';
import { Platform } from 'react-native';
import { check, request } from 'react-native-permissions';
import { Camera, usePhotoOutput } from 'react-native-vision-camera';
import {
  createFaceDetectorOutput,
  createImageFaceDetector,
} from 'react-native-vision-camera-face-detector';
import {
  decodeImage,
  FakeNitroImage,
  imagesByPath,
  readImageFile,
} from '../../../test/FakeNitroImage';
import { averageContours } from '../../domain/brows/averageFace';
import { mapContours } from '../../domain/brows/contours';
import { nativeCamera } from './nativeCamera';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  CommonResolutions: {},
  usePhotoOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-face-detector', () => ({
  createFaceDetectorOutput: jest.fn(options => options),
  createImageFaceDetector: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);
jest.mock('react-native-nitro-image', () =>
  jest.requireActual('../../../test/FakeNitroImage'),
);

const FACE = { contours: averageContours, yawAngle: 3, pitchAngle: -4 };

// The sensor lies on its side. Its points run from 0 to 1 on iOS, and are pixels on Android.
describe.each([
  { os: 'ios', sensorScale: { x: 844, y: 475 }, isPhotoMirrored: false },
  { os: 'android', sensorScale: { x: 0.25, y: 0.25 }, isPhotoMirrored: true },
])('on $os', ({ os, sensorScale, isPhotoMirrored }) => {
  const sensorFace = {
    ...FACE,
    contours: mapContours(averageContours, ({ x, y }) => ({
      x: y / sensorScale.x,
      y: x / sensorScale.y,
    })),
  };
  const viewFace = {
    ...FACE,
    contours: mapContours(averageContours, ({ x, y }) => ({
      x: expect.closeTo(x),
      y: expect.closeTo(y),
    })),
  };
  let convertCameraPointToViewPoint, detectFaces, photo, props;

  beforeEach(() => {
    jest.clearAllMocks();
    imagesByPath.clear();
    Platform.OS = os;
    props = {
      ref: createRef(),
      isActive: true,
      onFrame: jest.fn(),
      onError: jest.fn(),
    };
    convertCameraPointToViewPoint = jest.fn(({ x, y }) => ({
      x: y * sensorScale.y,
      y: x * sensorScale.x,
    }));
    detectFaces = jest.fn(uri =>
      readImageFile(uri).hasOrientationFlag ? [] : [FACE],
    );
    photo = {
      isMirrored: isPhotoMirrored,
      dispose: jest.fn(),
      toImageAsync: async () =>
        new FakeNitroImage({
          width: 2160,
          height: 3840,
          isMirrored: isPhotoMirrored,
          hasOrientationFlag: os === 'ios',
        }),
    };
    usePhotoOutput.mockReturnValue({ capturePhoto: async () => photo });
    createImageFaceDetector.mockReturnValue({ detectFaces });
    Camera.mockImplementation(function FakeVisionCamera({ ref }) {
      useImperativeHandle(ref, () => ({ convertCameraPointToViewPoint }));
      return null;
    });
  });

  const renderPreview = () => render(<nativeCamera.Preview {...props} />);
  const getCameraProps = () => Camera.mock.lastCall[0];

  function reportFaces(faces) {
    renderPreview();
    getCameraProps().outputs.at(-1).onFacesDetected(faces);
  }

  function capturePhoto() {
    renderPreview();
    return props.ref.current.capturePhoto();
  }

  test('requests the platform’s camera permission', async () => {
    expect(await nativeCamera.requestPermission()).toBe(true);
    expect(request).toHaveBeenCalledWith(`${os}.permission.CAMERA`);
  });

  test('checks the permission without a prompt', async () => {
    check.mockResolvedValueOnce('denied');

    expect(await nativeCamera.hasPermission()).toBe(false);
    expect(request).not.toHaveBeenCalled();
  });

  test('reports contours in view coordinates', () => {
    reportFaces([sensorFace]);

    expect(props.onFrame).toHaveBeenCalledWith(viewFace);
  });

  test('skips faces without contours', () => {
    reportFaces([{}, { contours: { FACE: [] } }, sensorFace]);

    expect(props.onFrame).toHaveBeenCalledWith(viewFace);
  });

  test('reports no face until the preview is ready', () => {
    convertCameraPointToViewPoint.mockImplementation(() => {
      throw new Error("PreviewView isn't ready yet!");
    });

    reportFaces([sensorFace]);

    expect(props.onFrame).toHaveBeenCalledWith(null);
  });

  test('keeps its detector output across renders', () => {
    const { rerender } = renderPreview();

    rerender(<nativeCamera.Preview {...props} isActive={false} />);

    expect(createFaceDetectorOutput).toHaveBeenCalledTimes(1);
  });

  test('reports a missing front camera', () => {
    renderPreview();

    getCameraProps().onError(
      new Error('No CameraDevice exists at position "front"!'),
    );

    expect(props.onError).toHaveBeenCalled();
  });

  test('captures an upright, mirrored photo with its contours', async () => {
    const { jpegBytes, contours } = await capturePhoto();

    expect(decodeImage(jpegBytes)).toEqual({
      width: 1080,
      height: 1920,
      isMirrored: true,
      hasOrientationFlag: false,
    });
    expect(contours).toEqual(averageContours);
  });

  test('returns null for a photo without a face', async () => {
    detectFaces.mockReturnValue([]);

    expect(await capturePhoto()).toBeNull();
  });

  test('no file holds the face after a capture', async () => {
    await capturePhoto();

    expect([...imagesByPath.values()]).toEqual([{ width: 1, height: 1 }]);
  });

  test('releases the camera’s buffer when decoding fails', async () => {
    photo.toImageAsync = () => Promise.reject(new Error('out of memory'));

    await expect(capturePhoto()).rejects.toThrow('out of memory');

    expect(photo.dispose).toHaveBeenCalled();
  });
});
