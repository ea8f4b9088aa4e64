import { SeededRandom } from '../../../../dev/demo/SeededRandom';
import { buildContours } from '../../../test/faces';
import { computeBrowPlacements } from './browPlacement';
import { FaceTracker } from './FaceTracker';

const FRAME_INTERVAL_MS = 1000 / 30;
const RESTING_X = computeBrowPlacements(buildContours())[0].origin.x;

let tracker, timeMs;

beforeEach(() => {
  tracker = new FaceTracker();
  timeMs = 0;
});

function buildFace({ yawAngle = 0, pitchAngle = 0, ...proportions } = {}) {
  return { contours: buildContours(proportions), yawAngle, pitchAngle };
}

function trackFrames(frameCount, getFace) {
  return Array.from({ length: frameCount }, (_, index) => {
    timeMs += FRAME_INTERVAL_MS;
    return tracker.trackFrame(getFace(index), timeMs);
  });
}

const getOffsetX = geometry => geometry.browMatrices[0][2] - RESTING_X;

test('halves the detector’s jitter on a still face', () => {
  const random = new SeededRandom('jitter');
  const noise = Array.from(
    { length: 300 },
    () => 3 * random.drawFraction() - 1.5,
  );

  const geometries = trackFrames(noise.length, index =>
    buildFace({ offsetX: noise[index] }),
  );

  expect(Math.hypot(...geometries.map(getOffsetX))).toBeLessThan(
    Math.hypot(...noise) / 2,
  );
});

test.each([1, 5, 20])(
  'trails by less than 2 points at %d points a frame',
  speed => {
    const geometries = trackFrames(16, index =>
      buildFace({ offsetX: index * speed }),
    );

    expect(Math.abs(15 * speed - getOffsetX(geometries.at(-1)))).toBeLessThan(
      2,
    );
  },
);

test('keeps the overlay through a few missed frames', () => {
  const [geometry] = trackFrames(1, () => buildFace());

  expect(trackFrames(3, () => null).at(-1)).toBe(geometry);
});

test('drops the overlay when the face stays away', () => {
  trackFrames(1, () => buildFace());

  expect(trackFrames(10, () => null).at(-1)).toBeNull();
});

test('a returning face is not smoothed with its old position', () => {
  trackFrames(1, () => buildFace());
  trackFrames(10, () => null);

  const [geometry] = trackFrames(1, () => buildFace({ offsetX: 5 }));

  expect(getOffsetX(geometry)).toBeCloseTo(5);
});

test('outliers do not change the face shape', () => {
  trackFrames(20, () => buildFace());
  trackFrames(10, () => buildFace({ widthScale: 1.5 }));

  expect(tracker.getFaceShape()).toBe('oval');
});

test('the face shape follows recent frames', () => {
  trackFrames(200, () => buildFace());
  trackFrames(30, () => buildFace({ widthScale: 1.1 }));

  expect(tracker.getFaceShape()).toBe('round');
});

test.each([{ yawAngle: -25 }, { pitchAngle: 25 }])(
  'frames with %j give no face shape',
  angles => {
    trackFrames(10, () => buildFace(angles));

    expect(tracker.getFaceShape()).toBeNull();
  },
);
