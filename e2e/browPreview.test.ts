import { expect, test } from './support/fixtures';

let client, phone;

test.beforeEach(async ({ backend, openPhone }) => {
  await backend.openStudio({ browStyleTags: ['soft_arch'] });
  client = await backend.createClient();
  phone = await openPhone(client);
});

async function openLivePreview() {
  await phone.selectTab('Try brows');
  await phone.expectText('Press and hold to compare');
}

async function openDeniedPreview() {
  await phone.expectText('No visits yet');
  await phone.page.evaluate(() => {
    globalThis.deviceAdapters.camera.isAllowed = false;
  });
  await phone.selectTab('Try brows');
}

function expectSelectedShape(label) {
  return expect(phone.getByRole('slider', 'Brow shape')).toHaveAttribute(
    'aria-valuetext',
    label,
  );
}

test('a denied camera shows the drawn face and a settings link', async () => {
  await openDeniedPreview();

  await phone.pressButton('Open settings');

  await expect(
    phone.getByRole('img', 'The brows on a drawn face'),
  ).toBeVisible();
  expect(
    await phone.page.evaluate(
      () => globalThis.deviceAdapters.systemLinks.openedUrls,
    ),
  ).toEqual(['app-settings:']);
});

test('with a denied camera, Recommend uses the chosen face shape', async () => {
  await openDeniedPreview();

  await phone.pressButton('Face shape');
  await phone.selectOption('Square');
  await phone.pressButton('Recommend');

  await phone.expectText(/softens a square face/);
});

test('"Book this" opens booking with the matching service preselected', async () => {
  await openLivePreview();

  await phone.pressButton('Recommend');
  await phone.expectText(/balanced for an oval face/);
  await phone.pressButton('Book this');
  await phone.pressButton('Continue');

  await expect(phone.getByRole('radio', /^Brow Shape/)).toBeChecked();
});

test('the booked visit carries the try-on', async () => {
  await openLivePreview();
  await phone.selectOption('Auburn');
  await phone.pressButton('Recommend');

  await phone.pressButton('Book this');
  await phone.pressButton('Continue');
  await phone.chooseService('Brow Shape');
  await phone.pressButton('2:00 PM');
  await phone.confirmBooking();

  const { items } = await client.sendRequest(
    'GET',
    '/appointments?period=upcoming',
  );
  expect(items[0].browTryOn).toMatchObject({
    shapeId: 'soft_arch',
    tone: 'auburn',
    faceShape: 'oval',
  });
});

test('tapping a thumbnail selects its shape', async () => {
  await openDeniedPreview();

  await phone.page.getByText('High arch').click();

  await expectSelectedShape('High arch');
});

test('dragging a thumbnail to the middle selects its shape', async () => {
  await openDeniedPreview();
  const { mouse } = phone.page;
  const { x, y, width } = await phone
    .getByRole('slider', 'Brow shape')
    .boundingBox();

  await mouse.move(x + 2.5 * width, y + 20);
  await mouse.down();
  await mouse.move(x + width / 2, y + 20, { steps: 10 });
  // Ends slowly, so that the carousel has no momentum.
  await mouse.move(x + width / 2 - 5, y + 20, { steps: 25 });
  await mouse.up();

  await expectSelectedShape('Natural');
});

test('Save writes a JPEG to the photo library', async () => {
  await openLivePreview();

  await phone.pressButton('Capture');
  await phone.pressButton('Save');

  await phone.expectText('Saved to your photos');
  const signatures = await phone.page.evaluate(() =>
    globalThis.deviceAdapters.photoLibrary.photos.map(({ jpegBytes }) => [
      ...jpegBytes.slice(0, 2),
    ]),
  );
  expect(signatures).toEqual([[0xff, 0xd8]]);
});
