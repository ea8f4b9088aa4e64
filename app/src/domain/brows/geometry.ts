export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(
      `index must be between 0 and ${items.length - 1}, received ${index}`,
    );
  }
  return item;
}

export function subtractPoints(end: Point, start: Point): Point {
  return { x: end.x - start.x, y: end.y - start.y };
}

export function translatePoint(point: Point, vector: Point, scale = 1): Point {
  return { x: point.x + vector.x * scale, y: point.y + vector.y * scale };
}

export function interpolatePoints(
  start: Point,
  end: Point,
  fraction: number,
): Point {
  return translatePoint(start, subtractPoints(end, start), fraction);
}

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Returns the unit vector from `start` to `end`. */
export function getDirection(start: Point, end: Point): Point {
  const distance = getDistance(start, end);
  return { x: (end.x - start.x) / distance, y: (end.y - start.y) / distance };
}

/** Returns the signed distance from `start` to `end` along the unit vector `axis`. */
export function getDistanceAlong(
  axis: Point,
  start: Point,
  end: Point,
): number {
  return (end.x - start.x) * axis.x + (end.y - start.y) * axis.y;
}

export function getCentroid(points: Point[]): Point {
  const sum = points.reduce((total, point) => translatePoint(total, point));
  return { x: sum.x / points.length, y: sum.y / points.length };
}

export function findExtremePoint(points: Point[], axis: Point): Point {
  return points.reduce((extreme, point) =>
    getDistanceAlong(axis, extreme, point) > 0 ? point : extreme,
  );
}
