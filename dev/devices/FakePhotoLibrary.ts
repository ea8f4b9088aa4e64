import type { PhotoLibrary } from '../../app/src/domain/brows/adapters';
import type { Size } from '../../app/src/domain/brows/geometry';
import { FakePermission } from './FakePermission';

export class FakePhotoLibrary extends FakePermission implements PhotoLibrary {
  readonly photos: { jpegBytes: Uint8Array; size: Size }[] = [];

  async savePhoto(jpegBytes: Uint8Array, size: Size): Promise<void> {
    this.photos.push({ jpegBytes, size });
  }
}
