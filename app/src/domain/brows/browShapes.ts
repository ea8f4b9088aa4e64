import type { BrowShapeId } from '@featherline/contract/browTryOns';

/** Lengths are in brow coordinates. Each list is sampled at even steps from the inner end to the tail. */
export interface BrowShape {
  length: number;
  centerHeights: number[];
  /** The distance between the edges at medium thickness. */
  widths: number[];
  /** From 0 (hairs lie flat inside a crisp edge) to 1 (hairs are brushed up past the edge). */
  hairLift: number;
}

export const browShapesById: Record<BrowShapeId, BrowShape> = {
  soft_arch: {
    length: 100,
    centerHeights: [-4.2, -2.2, -0.2, 1.6, 3.1, 4.3, 4.9, 4.2, 1.4, -3.3, -9.7],
    widths: [12, 14.5, 14.5, 14, 13.5, 13, 12.3, 11, 8.6, 5.2, 0.6],
    hairLift: 0.2,
  },
  high_arch: {
    length: 100,
    centerHeights: [-6.2, -4, -1.4, 1.3, 4, 6.6, 8.6, 8.2, 4, -2.8, -11.7],
    widths: [12, 14, 13.8, 13.3, 12.8, 12.2, 11.6, 10.6, 8.6, 5.4, 0.6],
    hairLift: 0.1,
  },
  natural: {
    length: 98,
    centerHeights: [-2.7, -1.2, 0.3, 1.5, 2.4, 2.9, 2.8, 1.8, -0.4, -3.9, -8.4],
    widths: [14, 16.5, 17, 17, 16.6, 16, 15, 13.6, 11.4, 7.8, 2],
    hairLift: 0.55,
  },
  rounded: {
    length: 99,
    centerHeights: [-6.2, -2.2, 1.3, 3.9, 5.5, 6, 5.3, 3.3, -0.1, -5.2, -12.2],
    widths: [10, 13, 13.3, 13, 12.4, 11.7, 10.8, 9.6, 7.8, 5.2, 0.8],
    hairLift: 0.1,
  },
  straight: {
    length: 97,
    centerHeights: [-0.2, 0.2, 0.6, 0.9, 1.1, 1.2, 1.2, 0.9, -0, -1.8, -4.4],
    widths: [13, 15, 15.3, 15.3, 15, 14.6, 14, 12.8, 10.4, 6.4, 0.8],
    hairLift: 0.2,
  },
  angled: {
    length: 100,
    centerHeights: [-4.8, -3.2, -1.6, 0, 1.6, 3.2, 4.8, 6.2, 1.4, -4.2, -10],
    widths: [14, 14, 14, 14, 14, 14, 14.2, 14.6, 10.4, 5.6, 0.4],
    hairLift: 0,
  },
  s_curve: {
    length: 102,
    centerHeights: [-2, -2.6, -2.2, -0.3, 2.6, 5.4, 6.7, 5.2, 0.8, -4, -6.4],
    widths: [13, 14.5, 14, 13.5, 13, 12.6, 12, 10.6, 8, 4.4, 0.5],
    hairLift: 0.1,
  },
  lifted: {
    length: 95,
    centerHeights: [-5.6, -4, -2.4, -0.7, 0.9, 2.5, 4, 5.2, 6, 6.3, 6.3],
    widths: [12, 14, 14.5, 14.6, 14.6, 14.3, 13.6, 12.4, 10.2, 6.6, 1.2],
    hairLift: 1,
  },
};
