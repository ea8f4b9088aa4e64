import type { Shift } from '@featherline/contract/staffMembers';

/** Returns the union of `shifts`, ordered by day and start. */
export function mergeShifts(shifts: Shift[]): Shift[] {
  const sortedShifts = shifts.toSorted(
    (first, second) =>
      first.day - second.day || first.start.localeCompare(second.start),
  );
  const mergedShifts: Shift[] = [];
  for (const shift of sortedShifts) {
    const previous = mergedShifts.at(-1);
    if (previous?.day !== shift.day || previous.end < shift.start) {
      mergedShifts.push({ ...shift });
    } else if (previous.end < shift.end) {
      previous.end = shift.end;
    }
  }
  return mergedShifts;
}
