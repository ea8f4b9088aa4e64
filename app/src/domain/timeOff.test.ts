import { MAX_DAYS_OFF } from '@featherline/contract/staffMembers';
import { addDays } from '@featherline/contract/time/localTime';
import { addDaysOff, convertToPeriod, groupConsecutiveDates } from './timeOff';

test('groups consecutive dates across a month’s end', () => {
  expect(
    groupConsecutiveDates(['2027-02-01', '2027-01-31', '2027-02-05']),
  ).toEqual([
    { firstDate: '2027-01-31', lastDate: '2027-02-01' },
    { firstDate: '2027-02-05', lastDate: '2027-02-05' },
  ]);
});

test('the whole day of a daylight-saving change is 25 hours', () => {
  expect(
    convertToPeriod(
      { firstDate: '2027-11-07', lastDate: '2027-11-07' },
      'America/New_York',
    ),
  ).toEqual({
    start: '2027-11-07T04:00:00.000Z',
    end: '2027-11-08T05:00:00.000Z',
  });
});

describe('adding a day off to a list at the limit', () => {
  const daysOff = Array.from({ length: MAX_DAYS_OFF }, (_, index) =>
    addDays('2027-01-01', index),
  );
  const range = { firstDate: '2030-06-01', lastDate: '2030-06-01' };

  test('removes only the oldest past date', () => {
    expect(addDaysOff(daysOff, range, '2028-01-01')).toEqual([
      ...daysOff.slice(1),
      '2030-06-01',
    ]);
  });

  test('removes no upcoming date', () => {
    expect(addDaysOff(daysOff, range, '2027-01-01')).toEqual([
      ...daysOff,
      '2030-06-01',
    ]);
  });
});
