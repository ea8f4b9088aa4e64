import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { openTryBrowsTab } from '../../../../test/browPreview';
import { buildService } from '../../../../test/fixtures';
import {
  api,
  devices,
  expectText,
  pressButton,
  renderSignedInApp,
  selectOption,
  selectTab,
  waitForRequest,
} from '../../../../test/renderApp';

beforeEach(() => {
  api.services = [
    buildService({
      name: 'Lamination',
      priceCents: 9500,
      browStyleTags: ['high_arch'],
    }),
    buildService({ name: 'Signature Shape', browStyleTags: ['soft_arch'] }),
    buildService({ name: 'Threading', browStyleTags: ['soft_arch'] }),
  ];
  api.setResponse('POST /brow-try-ons', {
    id: randomUUID(),
    recommendedServiceId: null,
  });
});

async function pressRecommend(previewHint) {
  await renderSignedInApp();
  await openTryBrowsTab(previewHint);
  await pressButton('Recommend');
}

test('shows the reason and the first service with the shape’s tag', async () => {
  await pressRecommend();

  await expectText(/balanced for an oval face/);
  await expectText('Signature Shape');
  await expectText('$60');
});

test('another face shape changes the suggestion', async () => {
  await pressRecommend();

  await selectOption('Round');

  await expectText(/lengthens a round face/);
  await expectText('Lamination');
});

test('asks for the face shape when the camera has seen no face', async () => {
  devices.camera.isFaceDetectable = false;
  await pressRecommend(/Move into good light/);

  await selectOption('Long');

  await expectText(/adds width to a long face/);
});

test('offers the brow menu when no service has the tag', async () => {
  await pressRecommend();
  await selectOption('Heart');

  await pressButton('See the brow menu');

  await expectText('Who is this visit for?');
});

test('"Book this" sends only the style and the face shape', async () => {
  await pressRecommend();
  await selectOption('Round');

  await pressButton('Book this');

  expect((await waitForRequest('POST /brow-try-ons')).body).toEqual({
    shapeId: 'high_arch',
    thickness: 0.5,
    tone: 'dark_brown',
    faceShape: 'round',
  });
});

test('"Your pick" books the previewed shape instead of the suggested one', async () => {
  await pressRecommend();
  await selectOption('Round');

  await selectTab('Your pick');
  await pressButton('Book this');

  expect((await waitForRequest('POST /brow-try-ons')).body.shapeId).toBe(
    'soft_arch',
  );
});

test('a refused try-on shows the server’s message and does not open booking', async () => {
  api.setError('POST /brow-try-ons', 'rate_limited', 'Please wait a minute');
  await pressRecommend();

  await pressButton('Book this');

  await expectText('Please wait a minute');
  expect(screen.queryByText('Who is this visit for?')).toBeNull();
});

test('offers no booking while the studio’s booking is closed', async () => {
  api.studio.bookingOpen = false;

  await pressRecommend();

  await expectText('Booking opens soon');
  expect(screen.queryByText('Book this')).toBeNull();
});
