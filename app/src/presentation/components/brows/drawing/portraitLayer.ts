import type { portraitColors } from '../../../theme/browColors';

/** One mark of the illustrated face, in the coordinates of the average face. */
export interface PortraitLayer {
  /** SVG path data. It is filled unless `strokeWidth` is set. */
  path: string;
  color: keyof typeof portraitColors;
  opacity?: number;
  blur?: number;
  strokeWidth?: number;
  /** Also draws the mark on the other half of the face. */
  isMirrored?: boolean;
}

export function buildEllipsePath(
  centerX: number,
  centerY: number,
  radiusX: number,
  radiusY = radiusX,
): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${centerX - radiusX} ${centerY}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}
