import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { COMPARE_HINT, openTryBrowsTab } from '../../../../test/browPreview';
import '../../../../test/offscreenSkia';
import {
  api,
  devices,
  expectText,
  pressButton,
  renderSignedInApp,
  returnToForeground,
  selectOption,
  selectTab,
  setAppState,
} from '../../../../test/renderApp';
import { BrowPair } from '../../components/brows/drawing/BrowPair';
import { MappingLines } from '../../components/brows/drawing/MappingLines';
import { LiveOverlay } from '../../components/brows/LiveOverlay';

async function openPreview(expectedHint) {
  await renderSignedInApp();
  await openTryBrowsTab(expectedHint);
}

async function capturePhoto() {
  await openPreview();
  await pressButton('Capture');
  await expectText('Discard');
}

function getDrawnStyle() {
  return screen.UNSAFE_getByType(LiveOverlay).findAllByType(BrowPair)[0]?.props
    .browStyle;
}

describe('the live preview', () => {
  test('draws the chosen shape, thickness and tone', async () => {
    await openPreview();

    fireEvent(screen.getByLabelText('Brow shape'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    fireEvent(screen.getByLabelText('Thickness'), 'valueChange', 80);
    await selectOption('Auburn');

    expect(getDrawnStyle()).toEqual({
      shapeId: 'lifted',
      thickness: 0.8,
      tone: 'auburn',
    });
  });

  test('hides the brows while the face is pressed', async () => {
    await openPreview();

    fireEvent(screen.getByLabelText(COMPARE_HINT), 'pressIn');

    expect(getDrawnStyle()).toBeUndefined();
  });

  test('draws the mapping lines when they are switched on', async () => {
    await openPreview();

    fireEvent.press(
      screen.getByRole('switch', { name: 'Mapping lines', checked: false }),
    );

    expect(screen.UNSAFE_queryByType(MappingLines)).not.toBeNull();
  });

  test('asks for good light when the face is lost', async () => {
    await openPreview();

    devices.camera.isFaceDetectable = false;

    await expectText('Move into good light and face the camera');
    expect(getDrawnStyle()).toBeUndefined();
  });

  test('stops the camera on another tab', async () => {
    await openPreview();

    await selectTab('Home');

    expect(devices.camera.isRunning).toBe(false);
  });

  test('stops the camera in the background', async () => {
    await openPreview();

    setAppState('background');

    expect(devices.camera.isRunning).toBe(false);
  });
});

describe('without a camera', () => {
  test.each([
    ['isAllowed', 'Camera access is off'],
    ['hasFrontCamera', 'Camera unavailable'],
  ])('shows the drawn face when %s is false', async (field, message) => {
    devices.camera[field] = false;

    await openPreview(message);

    expect(
      screen.getByLabelText('The brows on a drawn face'),
    ).toBeOnTheScreen();
  });

  test('starts the camera without a prompt after a grant in the settings', async () => {
    devices.camera.isAllowed = false;
    await openPreview('Camera access is off');
    await pressButton('Open settings');

    devices.camera.isAllowed = true;
    returnToForeground();

    await expectText(COMPARE_HINT);
    expect(devices.camera.requestCount).toBe(1);
  });
});

describe('a captured photo', () => {
  test('stops the camera', async () => {
    await capturePhoto();

    await waitFor(() => expect(devices.camera.isRunning).toBe(false));
  });

  test('is saved to the photo library and not uploaded', async () => {
    await capturePhoto();

    await pressButton('Save');

    await expectText('Saved to your photos');
    expect(devices.photoLibrary.photos).toHaveLength(1);
    expect(api.requests.flatMap(({ body = {} }) => Object.keys(body))).toEqual(
      [],
    );
  });

  test('is not saved after Discard', async () => {
    await capturePhoto();

    await pressButton('Discard');

    await waitFor(() => expect(screen.queryByText('Discard')).toBeNull());
    expect(devices.photoLibrary.photos).toEqual([]);
  });

  test('is not saved without the permission', async () => {
    devices.photoLibrary.isAllowed = false;
    await capturePhoto();

    await pressButton('Save');

    await expectText(/allow Featherline to add to your photos/);
    expect(devices.photoLibrary.photos).toEqual([]);
  });

  test('stays open when saving fails', async () => {
    jest
      .spyOn(devices.photoLibrary, 'savePhoto')
      .mockRejectedValue(new Error('disk full'));
    await capturePhoto();

    await pressButton('Save');

    await expectText(/We couldn’t save the photo/);
  });

  test('is refused when it shows no face', async () => {
    await openPreview();

    devices.camera.isFaceDetectable = false;
    fireEvent.press(screen.getByLabelText('Capture'));

    await expectText(/We couldn’t find your face/);
  });
});
