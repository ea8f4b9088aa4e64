import { browShapeIdSchema } from '@featherline/contract/browTryOns';
import { assertInEveryPose, buildContours } from '../../../test/faces';
import { averageContours } from './averageFace';
import { buildBrowOutlines } from './browOutline';
import { getCentroid, getDistance } from './geometry';

const SHAPE_IDS = browShapeIdSchema.options;
const SIDES = ['LEFT', 'RIGHT'];

function getEyeDistance({ LEFT_EYE, RIGHT_EYE }) {
  return getDistance(getCentroid(LEFT_EYE), getCentroid(RIGHT_EYE));
}

function buildLeftOutline({
  contours = averageContours,
  shapeId = 'soft_arch',
  thickness = 0.5,
} = {}) {
  return buildBrowOutlines(contours, { shapeId, thickness })[0];
}

function getExtent(outline, axis) {
  const values = outline.map(point => point[axis]);
  return Math.max(...values) - Math.min(...values);
}

describe.each(SHAPE_IDS)('%s', shapeId => {
  test('lies on the detected brow in every pose', () => {
    assertInEveryPose(contours => {
      const outlines = buildBrowOutlines(contours, { shapeId, thickness: 0.5 });

      SIDES.forEach((side, index) => {
        const detectedCentroid = getCentroid([
          ...contours[`${side}_EYEBROW_TOP`],
          ...contours[`${side}_EYEBROW_BOTTOM`],
        ]);
        expect(
          getDistance(getCentroid(outlines[index]), detectedCentroid),
        ).toBeLessThan(0.15 * getEyeDistance(contours));
      });
    });
  });

  test('stays clear of the eye at full thickness', () => {
    assertInEveryPose(contours => {
      const outlines = buildBrowOutlines(contours, { shapeId, thickness: 1 });

      const distances = SIDES.flatMap((side, index) =>
        outlines[index].flatMap(point =>
          contours[`${side}_EYE`].map(eyePoint => getDistance(point, eyePoint)),
        ),
      );
      expect(Math.min(...distances)).toBeGreaterThan(
        0.1 * getEyeDistance(contours),
      );
    });
  });

  test('differs from every other shape by more than 2 points', () => {
    const outline = buildLeftOutline({ shapeId });

    const differences = SHAPE_IDS.filter(otherId => otherId !== shapeId).map(
      otherId =>
        Math.max(
          ...buildLeftOutline({ shapeId: otherId }).map((point, index) =>
            getDistance(point, outline[index]),
          ),
        ),
    );

    expect(Math.min(...differences)).toBeGreaterThan(2);
  });
});

test('a greater thickness gives a taller outline', () => {
  expect(getExtent(buildLeftOutline({ thickness: 1 }), 'y')).toBeGreaterThan(
    getExtent(buildLeftOutline({ thickness: 0 }), 'y'),
  );
});

test('a turn of the head shortens the brow without flattening it', () => {
  const frontalOutline = buildLeftOutline();

  const outline = buildLeftOutline({
    contours: buildContours({ widthScale: 0.8 }),
  });

  expect(getExtent(outline, 'x') / getExtent(frontalOutline, 'x')).toBeCloseTo(
    0.8,
  );
  expect(
    getExtent(outline, 'y') / getExtent(frontalOutline, 'y'),
  ).toBeGreaterThan(0.9);
});

test.each([-0.1, 1.1, NaN])('rejects the thickness %d', thickness => {
  expect(() => buildLeftOutline({ thickness })).toThrow(
    `thickness must be between 0 and 1, received ${thickness}`,
  );
});
