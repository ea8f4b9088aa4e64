import { type Image, Images } from 'react-native-nitro-image';

export const JPEG_QUALITY = 95;

/** Calls `readFile` with the URI of a JPEG file that holds `image` only until `readFile` settles. */
export async function runWithImageFile<Result>(
  image: Image,
  readFile: (uri: string) => Result | Promise<Result>,
): Promise<Result> {
  const path = await image.saveToTemporaryFileAsync('jpg', JPEG_QUALITY);
  try {
    return await readFile(`file://${path}`);
  } finally {
    // nitro-image cannot delete a file, so one blank pixel replaces the photo.
    await Images.createBlankImage(1, 1, false).saveToFileAsync(path, 'jpg');
  }
}
