import { browShapeIdSchema } from '@featherline/contract/browTryOns';
import { Fill, ImageFormat } from '@shopify/react-native-skia';
import '../../../../../test/offscreenSkia';
import { averageContours } from '../../../../domain/brows/averageFace';
import { buildBrowOutlines } from '../../../../domain/brows/browOutline';
import { getCentroid } from '../../../../domain/brows/geometry';
import { renderBrowPhoto } from './renderBrowPhoto';
import { renderImage } from './renderImage';

const SIZE = { width: 390, height: 520 };
const STYLE = { shapeId: 'natural', thickness: 0.5, tone: 'black' };

/** An outline runs out along the upper edge and back along the lower, so its quarter points face each other. */
function getMidpoint(outline) {
  return getCentroid(
    [0.25, 0.75].map(
      fraction => outline[Math.floor(outline.length * fraction)],
    ),
  );
}

/** Draws brows on a white photo, and returns a function that reads the red channel at a point. */
async function drawOnWhitePhoto(browStyle) {
  const whiteImage = await renderImage(<Fill color="white" />, SIZE);
  const image = await renderBrowPhoto(
    {
      jpegBytes: whiteImage.encodeToBytes(ImageFormat.JPEG),
      contours: averageContours,
    },
    browStyle,
  );
  const pixels = image.readPixels();
  return ({ x, y }) => pixels[4 * (Math.round(y) * SIZE.width + Math.round(x))];
}

test.each(browShapeIdSchema.options)(
  '%s is drawn inside both outlines',
  async shapeId => {
    const browStyle = { ...STYLE, shapeId };

    const readBrightness = await drawOnWhitePhoto(browStyle);

    const outlines = buildBrowOutlines(averageContours, browStyle);
    expect(
      Math.max(...outlines.map(getMidpoint).map(readBrightness)),
    ).toBeLessThan(190);
  },
);

test('the photo shows unchanged at the eye', async () => {
  const readBrightness = await drawOnWhitePhoto({ ...STYLE, thickness: 1 });

  expect(readBrightness(getCentroid(averageContours.LEFT_EYE))).toBe(255);
});

test('blonde is lighter than black', async () => {
  const [midpoint] = buildBrowOutlines(averageContours, STYLE).map(getMidpoint);

  const readBlonde = await drawOnWhitePhoto({ ...STYLE, tone: 'blonde' });
  const readBlack = await drawOnWhitePhoto(STYLE);

  expect(readBlonde(midpoint)).toBeGreaterThan(readBlack(midpoint) + 30);
});
