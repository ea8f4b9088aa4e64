import { convertToPeriod, groupConsecutiveDates } from './timeOff';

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
