import { buildHairs, type Hair } from './browHairs';
import { type BrowForm, buildShapeOutline } from './browOutline';
import { getDirection, type Point, translatePoint } from './geometry';

const HAIR_WIDTH = 0.42;

export const HAIR_SHADES = ['light', 'medium', 'dark'] as const;
export type HairShade = (typeof HAIR_SHADES)[number];

/** SVG path data in brow coordinates. */
export interface BrowPaths {
  outline: string;
  hairLayers: { shade: HairShade; path: string }[];
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** A hair is filled between two curves, because a stroke cannot taper. */
function formatHair({ root, control, tip }: Hair): string {
  const direction = getDirection(root, tip);
  const normal = { x: -direction.y, y: direction.x };
  const upperControl = formatPoint(translatePoint(control, normal, HAIR_WIDTH));
  const lowerControl = formatPoint(
    translatePoint(control, normal, -HAIR_WIDTH),
  );
  const start = formatPoint(root);
  return `M${start}Q${upperControl} ${formatPoint(tip)}Q${lowerControl} ${start}Z`;
}

export function buildBrowPaths(form: BrowForm): BrowPaths {
  const hairPaths = buildHairs(form).map(formatHair);
  return {
    outline: `M${buildShapeOutline(form).map(formatPoint).join('L')}Z`,
    hairLayers: HAIR_SHADES.map((shade, shadeIndex) => ({
      shade,
      path: hairPaths
        .filter((_, index) => index % HAIR_SHADES.length === shadeIndex)
        .join(''),
    })),
  };
}
