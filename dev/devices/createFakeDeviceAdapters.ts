import type { DeviceAdapters } from '../../app/src/domain/deviceAdapters';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeLocation } from './FakeLocation';
import { FakeSystemLinks } from './FakeSystemLinks';
import { FakeTokenStorage } from './FakeTokenStorage';

/** The device adapters of the browser preview and the Jest tests. */
export function createFakeDeviceAdapters(apiUrl: string): DeviceAdapters {
  return {
    apiUrl,
    tokenStorage: new FakeTokenStorage(),
    systemLinks: new FakeSystemLinks(),
    location: new FakeLocation(),
    DatePicker: FakeDatePicker,
  };
}
