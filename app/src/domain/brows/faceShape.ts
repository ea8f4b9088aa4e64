import type { FaceShape } from '@featherline/contract/browTryOns';
import { type FaceContours, measureFace } from './contours';
import { getItem } from './geometry';

// These thresholds fit the detector's outline at selfie distance. It ends below
// the hairline, so the textbook ratios would classify no face as long.
const LONG_MAX_WIDTH_TO_LENGTH = 0.755;
const ROUND_MIN_WIDTH_TO_LENGTH = 0.81;
const HEART_MAX_JAW_TO_WIDTH = 0.785;
const SQUARE_MIN_JAW_TO_WIDTH = 0.81;

export interface FaceRatios {
  widthToLength: number;
  jawToWidth: number;
}

export function measureFaceRatios(contours: FaceContours): FaceRatios {
  const width = measureFace(contours, 'width');
  return {
    widthToLength: width / measureFace(contours, 'length'),
    jawToWidth: measureFace(contours, 'jaw') / width,
  };
}

function getMedian(values: number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  return getItem(sortedValues, Math.floor(values.length / 2));
}

/** Classifies the median of `samples`, which must not be empty. */
export function classifyFaceRatios(samples: FaceRatios[]): FaceShape {
  const widthToLength = getMedian(samples.map(sample => sample.widthToLength));
  const jawToWidth = getMedian(samples.map(sample => sample.jawToWidth));

  if (widthToLength < LONG_MAX_WIDTH_TO_LENGTH) {
    return 'long';
  }
  if (widthToLength > ROUND_MIN_WIDTH_TO_LENGTH) {
    return 'round';
  }
  if (jawToWidth > SQUARE_MIN_JAW_TO_WIDTH) {
    return 'square';
  }
  return jawToWidth < HEART_MAX_JAW_TO_WIDTH ? 'heart' : 'oval';
}

export function classifyFaceShape(contours: FaceContours): FaceShape {
  return classifyFaceRatios([measureFaceRatios(contours)]);
}
