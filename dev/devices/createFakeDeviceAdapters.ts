import type { DeviceAdapters } from '../../app/src/domain/deviceAdapters';
import { FakeCalendar } from './FakeCalendar';
import { FakeCamera } from './FakeCamera';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeLocation } from './FakeLocation';
import { FakeNotifications } from './FakeNotifications';
import { FakePhotoLibrary } from './FakePhotoLibrary';
import { FakeStudioMap } from './FakeStudioMap';
import { FakeSystemLinks } from './FakeSystemLinks';
import { FakeTokenStorage } from './FakeTokenStorage';

/** The device adapters of the browser preview and the Jest tests. */
export function createFakeDeviceAdapters(apiUrl: string): DeviceAdapters {
  return {
    apiUrl,
    tokenStorage: new FakeTokenStorage(),
    systemLinks: new FakeSystemLinks(),
    calendar: new FakeCalendar(),
    location: new FakeLocation(),
    notifications: new FakeNotifications(),
    camera: new FakeCamera(),
    photoLibrary: new FakePhotoLibrary(),
    DatePicker: FakeDatePicker,
    StudioMap: FakeStudioMap,
  };
}
