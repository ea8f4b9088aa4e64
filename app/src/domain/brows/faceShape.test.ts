import { assertInEveryPose, buildContours } from '../../../test/faces';
import { classifyFaceShape } from './faceShape';

test.each([
  ['oval', {}],
  ['round', { widthScale: 1.06 }],
  ['long', { widthScale: 0.94 }],
  ['square', { jawScale: 1.04 }],
  ['heart', { jawScale: 0.95 }],
])('a face is %s with the proportions %j', (expectedShape, proportions) => {
  expect(classifyFaceShape(buildContours(proportions))).toBe(expectedShape);
});

test('the face shape does not depend on the pose', () => {
  assertInEveryPose(contours => {
    expect(classifyFaceShape(contours)).toBe('oval');
  });
});
