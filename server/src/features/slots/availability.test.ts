import { DAY_MS, MINUTE_MS } from '@featherline/contract/time/durations';
import fc from 'fast-check';
import moment from 'moment-timezone';
import { expect, test } from 'vitest';
import { computeAvailabilityNaively } from '../../../test/availabilityOracle';
import { computeAvailability, findFreeStaffId } from './availability';

const PROPERTY_OPTIONS = { seed: 20270104, numRuns: 120 };

// These zones change at 02:00, at midnight, by 30 minutes or never, and include 45-minute offsets.
const timeZones = fc.constantFrom(
  'America/New_York',
  'America/Santiago',
  'Europe/London',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Chatham',
  'Asia/Tokyo',
);

// A window that starts within 30 days of these dates covers the daylight-saving changes of both hemispheres.
const instants = fc
  .tuple(
    fc.constantFrom('2027-02-10', '2027-08-20', '2027-09-20'),
    fc.nat(30 * 24 * 60 * 60),
  )
  .map(([date, seconds]) => Date.parse(date) + seconds * 1000);

const timesOfDay = fc
  .nat(24 * 12)
  .map(index =>
    index === 24 * 12
      ? '24:00'
      : moment.utc(index * 5 * MINUTE_MS).format('HH:mm'),
  );

function generateShifts(day) {
  return fc.uniqueArray(timesOfDay, { maxLength: 4 }).map(times => {
    const [start, end, secondStart, secondEnd] = times.toSorted();
    return [
      { day, start, end },
      { day, start: secondStart, end: secondEnd },
    ].filter(shift => shift.end);
  });
}

function generateIntervals(now, maxLength) {
  const interval = fc
    .tuple(fc.nat(60 * 24 * 12), fc.integer({ min: 1, max: 60 }))
    .map(([offset, length]) => {
      const start =
        (Math.floor(now / (5 * MINUTE_MS)) + offset) * 5 * MINUTE_MS;
      return { start, end: start + length * 5 * MINUTE_MS };
    });
  return fc.array(interval, { maxLength, size: 'max' });
}

const inputs = instants.chain(now =>
  fc.record({
    now: fc.constant(now),
    timeZone: timeZones,
    durationMin: fc.integer({ min: 1, max: 36 }).map(steps => steps * 5),
    personIntervals: generateIntervals(now, 5),
    staffSchedules: fc.array(
      fc.record({
        staffId: fc.uuid(),
        weeklyHours: fc
          .tuple(...[0, 1, 2, 3, 4, 5, 6].map(generateShifts))
          .map(days => days.flat()),
        daysOff: fc.array(
          fc
            .nat(60)
            .map(dayCount =>
              moment.utc(now + dayCount * DAY_MS).format('YYYY-MM-DD'),
            ),
        ),
        timeOff: generateIntervals(now, 10),
        busyIntervals: generateIntervals(now, 150),
      }),
      { minLength: 1, maxLength: 3 },
    ),
  }),
);

test('matches the naive oracle across zones and daylight-saving changes', () => {
  fc.assert(
    fc.property(inputs, input => {
      expect(computeAvailability(input)).toEqual(
        computeAvailabilityNaively(input),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('finds a staff member for a start exactly when that start is listed', () => {
  const gridOffsets = fc.array(fc.nat(62 * 96), { minLength: 20 });
  fc.assert(
    fc.property(inputs, gridOffsets, (input, offsets) => {
      const listedStarts = computeAvailability(input).flatMap(
        day => day.startTimes,
      );
      for (const offset of offsets) {
        const start =
          (Math.floor(input.now / (15 * MINUTE_MS)) + offset) * 15 * MINUTE_MS;
        expect(findFreeStaffId(input, start) !== undefined).toBe(
          listedStarts.includes(start),
        );
      }
    }),
    PROPERTY_OPTIONS,
  );
});
