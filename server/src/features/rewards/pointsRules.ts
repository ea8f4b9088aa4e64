export const REVIEW_POINTS = 25;
export const BIRTHDAY_POINTS = 50;

/** One point per whole dollar. */
export function computeVisitPoints(priceCents: number): number {
  return Math.floor(priceCents / 100);
}
