import { expect, test } from 'vitest';
import { formatShifts, summarizeWeeklyHours } from './hours';

test('formats split shifts in time order', () => {
  expect(
    formatShifts([
      { start: '14:30', end: '24:00' },
      { start: '09:00', end: '12:00' },
    ]),
  ).toBe('9 AM – 12 PM, 2:30 PM – 12 AM');
});

test('groups consecutive days with equal hours', () => {
  const weeklyHours = [2, 3, 4, 5].map(day => ({
    day,
    start: '09:00',
    end: '17:00',
  }));

  expect(summarizeWeeklyHours(weeklyHours)).toEqual([
    { days: 'Mon', hours: 'Closed' },
    { days: 'Tue – Fri', hours: '9 AM – 5 PM' },
    { days: 'Sat – Sun', hours: 'Closed' },
  ]);
});
