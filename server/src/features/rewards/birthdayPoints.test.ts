import { expect, test } from 'vitest';
import { createClient } from '../../../test/factories';
import { parseStudioTime } from '../../../test/studioTime';
import { context, db } from '../../../test/testServer';
import { awardBirthdayPoints } from './birthdayPoints';
import { getPointsTotals } from './pointsTotals';

async function awardPointsAt(client, localTimes) {
  for (const localTime of localTimes) {
    context.clock.setTime(parseStudioTime(localTime));
    await Promise.all([
      awardBirthdayPoints(context),
      awardBirthdayPoints(context),
    ]);
  }
  return (await getPointsTotals(db, client.id)).points;
}

test.each([
  ['1990-01-05', ['2027-01-04 23:59'], 0],
  ['1990-01-05', ['2027-01-05 00:00', '2027-01-05 12:00'], 50],
  ['1990-01-05', ['2027-01-05 12:00', '2028-01-05 12:00'], 100],
  ['1992-02-29', ['2027-02-28 12:00'], 50],
  ['1992-02-29', ['2028-02-28 12:00'], 0],
  ['1992-02-29', ['2028-02-29 12:00'], 50],
])(
  'a birthday on %s with runs at %j earns %i points',
  async (birthday, localTimes, expectedPoints) => {
    expect(
      await awardPointsAt(await createClient({ birthday }), localTimes),
    ).toBe(expectedPoints);
  },
);

test('changing the birthday earns nothing more in the same year', async () => {
  const client = await createClient({ birthday: '1990-01-05' });
  await awardPointsAt(client, ['2027-01-05 12:00']);

  await client.patch('/me', { birthday: '1990-01-06' });

  expect(await awardPointsAt(client, ['2027-01-06 12:00'])).toBe(50);
});
