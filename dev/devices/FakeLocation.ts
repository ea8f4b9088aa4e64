import type {
  Coordinates,
  DeviceLocation,
} from '../../app/src/domain/deviceAdapters';
import { FakePermission } from './FakePermission';

export class FakeLocation extends FakePermission implements DeviceLocation {
  async getPosition(): Promise<Coordinates | null> {
    return this.isAllowed ? { latitude: 40.6892, longitude: -73.9857 } : null;
  }
}
