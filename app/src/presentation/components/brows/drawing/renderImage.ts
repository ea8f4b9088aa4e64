import { drawAsPicture, Skia, type SkImage } from '@shopify/react-native-skia';
import type { Size } from '../../../../domain/brows/geometry';

/** Renders on the CPU, because Skia's `drawAsImage` would create a GPU context for one image. */
export async function renderImage(
  drawing: React.JSX.Element,
  { width, height }: Size,
): Promise<SkImage> {
  const picture = await drawAsPicture(drawing, { x: 0, y: 0, width, height });
  const surface = Skia.Surface.Make(width, height);
  if (!surface) {
    throw new Error(
      `Skia could not allocate a surface of ${width}×${height} pixels`,
    );
  }
  surface.getCanvas().drawPicture(picture);
  const image = surface.makeImageSnapshot();
  picture.dispose();
  surface.dispose();
  return image;
}
