import { averageContours, averageOverlayGeometry } from './averageFace';
import { getDirection, interpolatePoints } from './geometry';

const { LEFT_EYE, RIGHT_EYE, NOSE_BOTTOM } = averageContours;
const [leftNostril, , rightNostril] = NOSE_BOTTOM;

test.each([
  [0, 'straight up', leftNostril, { x: leftNostril.x, y: 0 }],
  [
    1,
    'through the pupil',
    leftNostril,
    interpolatePoints(LEFT_EYE[0], LEFT_EYE[8], 0.5),
  ],
  [2, 'through the left outer corner', leftNostril, LEFT_EYE[0]],
  [5, 'through the right outer corner', rightNostril, RIGHT_EYE[8]],
])(
  'mapping line %d runs from the nostril %s',
  (index, _description, nostril, landmark) => {
    const [start, end] = averageOverlayGeometry.mappingLinePoints.slice(
      2 * index,
    );
    const { x, y } = getDirection(nostril, landmark);

    expect(start).toEqual(nostril);
    expect(getDirection(start, end)).toEqual({
      x: expect.closeTo(x),
      y: expect.closeTo(y),
    });
  },
);
