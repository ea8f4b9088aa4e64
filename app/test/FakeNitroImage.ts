import { Platform } from 'react-native';

/** The app's temporary files. nitro-image has no call that deletes one. */
export const imagesByPath = new Map();

/** Reads a file as the detector and camera-roll do, which both need a `file://` URI. */
export function readImageFile(uri) {
  return imagesByPath.get(/^file:\/\/(.+)/.exec(uri)[1]);
}

/** On iOS, rotation and mirroring stay an orientation flag until the image is redrawn. */
export class FakeNitroImage {
  constructor(fields) {
    Object.assign(this, fields);
  }

  async mirrorHorizontallyAsync() {
    return new FakeNitroImage({
      ...this,
      isMirrored: !this.isMirrored,
      hasOrientationFlag: Platform.OS === 'ios',
    });
  }

  async resizeAsync(width, height) {
    return new FakeNitroImage({
      ...this,
      width,
      height,
      hasOrientationFlag: false,
    });
  }

  async toEncodedImageDataAsync() {
    return { buffer: new TextEncoder().encode(JSON.stringify(this)).buffer };
  }

  async saveToFileAsync(path) {
    imagesByPath.set(path, this);
  }

  async saveToTemporaryFileAsync(format) {
    const path = `/cache/${imagesByPath.size}.${format}`;
    await this.saveToFileAsync(path);
    return path;
  }
}

export function decodeImage(bytes) {
  return new FakeNitroImage(JSON.parse(new TextDecoder().decode(bytes)));
}

export const Images = {
  createBlankImage: (width, height) => new FakeNitroImage({ width, height }),
  loadFromEncodedImageDataAsync: async ({ buffer }) => decodeImage(buffer),
};
