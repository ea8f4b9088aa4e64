import { render, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { openTryBrowsTab } from '../../../../test/browPreview';
import { api, devices, expectText, user } from '../../../../test/renderApp';
import { App } from '../../../App';

function waitForFrames(frameCount) {
  const expectedCount = devices.camera.frameCount + frameCount;
  return waitFor(() =>
    expect(devices.camera.frameCount).toBeGreaterThanOrEqual(expectedCount),
  );
}

test('camera frames cause no React render', async () => {
  const onRender = jest.fn();
  await devices.tokenStorage.setToken(api.issueToken(user));
  render(
    <Profiler id="app" onRender={onRender}>
      <App deviceAdapters={devices} />
    </Profiler>,
  );
  await expectText('No visits yet');
  await openTryBrowsTab();
  // The tab transition renders for a moment.
  await waitForFrames(30);
  onRender.mockClear();

  await waitForFrames(30);

  expect(onRender).not.toHaveBeenCalled();
});
