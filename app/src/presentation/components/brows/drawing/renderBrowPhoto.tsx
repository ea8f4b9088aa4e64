import type { BrowStyle } from '@featherline/contract/browTryOns';
import { Image, Skia, type SkImage } from '@shopify/react-native-skia';
import type { FacePhoto } from '../../../../domain/brows/adapters';
import { computeBrowPlacements } from '../../../../domain/brows/browPlacement';
import { buildOverlayGeometry } from '../../../../domain/brows/overlayGeometry';
import { BrowPair } from './BrowPair';
import { renderImage } from './renderImage';

export async function renderBrowPhoto(
  { jpegBytes, contours }: FacePhoto,
  browStyle: BrowStyle,
): Promise<SkImage> {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(jpegBytes));
  if (!image) {
    throw new Error(
      `jpegBytes must be an encoded image, received ${jpegBytes.length} undecodable bytes`,
    );
  }
  const size = { width: image.width(), height: image.height() };
  const { browMatrices } = buildOverlayGeometry(
    computeBrowPlacements(contours),
  );

  return renderImage(
    <>
      <Image image={image} x={0} y={0} {...size} />
      <BrowPair browStyle={browStyle} matrices={browMatrices} />
    </>,
    size,
  );
}
