import type { BrowShapeId, FaceShape } from '@featherline/contract/browTryOns';

interface Recommendation {
  shapeId: BrowShapeId;
  reason: string;
}

export const recommendationsByFaceShape: Record<FaceShape, Recommendation> = {
  oval: {
    shapeId: 'soft_arch',
    reason: 'A gentle lift, balanced for an oval face.',
  },
  round: {
    shapeId: 'high_arch',
    reason: 'A higher peak that lengthens a round face.',
  },
  square: {
    shapeId: 'natural',
    reason: 'A full, easy curve that softens a square face.',
  },
  heart: {
    shapeId: 'rounded',
    reason: 'A smooth curve that balances a heart-shaped face.',
  },
  long: {
    shapeId: 'straight',
    reason: 'A level line that adds width to a long face.',
  },
};
