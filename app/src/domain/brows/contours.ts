import { getDistance, getItem, type Point } from './geometry';

/** The detector's contours that the app uses. */
const pointCountsByContour = {
  FACE: 36,
  LEFT_EYEBROW_TOP: 5,
  LEFT_EYEBROW_BOTTOM: 5,
  RIGHT_EYEBROW_TOP: 5,
  RIGHT_EYEBROW_BOTTOM: 5,
  LEFT_EYE: 16,
  RIGHT_EYE: 16,
  NOSE_BOTTOM: 3,
};

type ContourName = keyof typeof pointCountsByContour;

const CONTOUR_NAMES = Object.keys(pointCountsByContour) as ContourName[];

/** A `LEFT_` contour can be on either side of the view, depending on the platform's mirroring. */
export type FaceContours = Record<ContourName, Point[]>;

/** `FACE` runs around the face from the forehead (index 0) through the chin (index 18). */
const faceIndexesBySpan = {
  length: [0, 18],
  width: [8, 28],
  jaw: [12, 24],
} as const;

export function measureFace(
  { FACE }: FaceContours,
  span: keyof typeof faceIndexesBySpan,
): number {
  const [startIndex, endIndex] = faceIndexesBySpan[span];
  return getDistance(getItem(FACE, startIndex), getItem(FACE, endIndex));
}

export function hasAllContours(
  contours: Partial<FaceContours> | undefined,
): contours is FaceContours {
  return CONTOUR_NAMES.every(
    name => contours?.[name]?.length === pointCountsByContour[name],
  );
}

export function mapContours(
  contours: FaceContours,
  mapPoint: (point: Point) => Point,
): FaceContours {
  return Object.fromEntries(
    CONTOUR_NAMES.map(name => [
      name,
      contours[name].map(point => mapPoint(point)),
    ]),
  ) as FaceContours;
}
