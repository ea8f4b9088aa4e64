import { addDays } from '@featherline/contract/time/localTime';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { bookAsStaff } from '../../../test/booking';
import { createBookableStudio, createClient } from '../../../test/factories';
import {
  listItems,
  readSuccessBody,
  sendConcurrently,
} from '../../../test/responses';

let studio, client, staff;

beforeEach(async () => {
  studio = await createBookableStudio({ priceCents: 45_000 });
  ({ client, staff } = studio);
});

function postPoints(reason, delta) {
  return staff.post(`/staff/clients/${client.id}/points`, {
    reason,
    delta,
    note: 'At the desk',
  });
}

async function getRewards() {
  return readSuccessBody(await client.get('/rewards'));
}

test.each([
  [499, 'Bronze', 1],
  [500, 'Silver', 1000],
  [1499, 'Silver', 1],
  [1500, 'Gold', null],
])(
  '%i lifetime points are %s',
  async (lifetimePoints, tier, pointsToNextTier) => {
    await postPoints('adjust', lifetimePoints);

    expect(await getRewards()).toMatchObject({ tier, pointsToNextTier });
  },
);

test('a change that is repeated with one requestId applies once', async () => {
  await sendConcurrently(3, () =>
    staff.post(`/staff/clients/${client.id}/points`, {
      reason: 'adjust',
      delta: 100,
      note: 'Apology',
      requestId: 'request-1',
    }),
  );

  expect((await getRewards()).points).toBe(100);
});

test('redeeming lowers the balance but not the tier', async () => {
  await postPoints('adjust', 750);

  await postPoints('redeem', -700);

  expect(await getRewards()).toMatchObject({
    points: 50,
    lifetimePoints: 750,
    tier: 'Silver',
    tierProgress: 0.25,
  });
});

test.each(['redeem', 'adjust'])(
  'concurrent negative %s entries never overdraw',
  async reason => {
    await postPoints('adjust', 100);

    await sendConcurrently(10, () => postPoints(reason, -30));

    expect((await getRewards()).points).toBe(10);
  },
);

test.each([
  [40, 201],
  [41, 422],
])(
  'reversing %i of 40 redeemed points gets %i',
  async (delta, expectedStatus) => {
    await postPoints('adjust', 100);
    await postPoints('redeem', -40);

    expect((await postPoints('redeem', delta)).statusCode).toBe(expectedStatus);
  },
);

test('unlocks the perks of the client’s tier and the tiers below it', async () => {
  for (const tier of ['Gold', 'Bronze', 'Silver']) {
    await staff.post('/staff/perks', {
      tier,
      title: `${tier} perk`,
      description: '',
    });
  }
  await postPoints('adjust', 500);

  expect(
    (await getRewards()).perks.map(({ tier, unlocked }) => [tier, unlocked]),
  ).toEqual([
    ['Bronze', true],
    ['Silver', true],
    ['Gold', false],
  ]);
});

test('pages the history, newest first', async () => {
  for (let delta = 1; delta <= 52; delta += 1) {
    await postPoints('adjust', delta);
  }

  const { nextCursor } = (await client.get('/rewards/history')).json();

  expect(
    await listItems(client, '/rewards/history', { cursor: nextCursor }),
  ).toMatchObject([{ delta: 2 }, { delta: 1 }]);
});

test('the balance, lifetime points and tier equal the ledger after any concurrent operations', async () => {
  const operations = fc.oneof(
    fc.record({
      action: fc.constantFrom('complete', 'no-show', 'review'),
      appointmentIndex: fc.nat(2),
    }),
    fc.record({
      action: fc.constantFrom('redeem', 'adjust'),
      delta: fc.integer({ min: -600, max: 600 }),
    }),
  );
  let dayCount = 0;

  function sendOperation(appointmentIds, { action, appointmentIndex, delta }) {
    const appointmentId = appointmentIds[appointmentIndex];
    if (action === 'review') {
      return client.post('/reviews', { appointmentId, stars: 5 });
    }
    return appointmentId
      ? staff.post(`/staff/appointments/${appointmentId}/${action}`)
      : postPoints(action, delta);
  }

  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(operations, { maxLength: 4 }), {
        minLength: 3,
        maxLength: 10,
      }),
      async batches => {
        client = await createClient();
        const date = addDays('2026-01-01', (dayCount += 1));
        const bookings = await sendConcurrently(3, index =>
          bookAsStaff({ ...studio, client }, `${date} 1${index * 2}:00`),
        );
        for (const batch of batches) {
          await Promise.all(
            batch.map(operation =>
              sendOperation(
                bookings.map(({ id }) => id),
                operation,
              ),
            ),
          );
        }

        const ledger = await listItems(client, '/rewards/history');
        const sumDeltas = predicate =>
          ledger
            .filter(predicate)
            .reduce((total, entry) => total + entry.delta, 0);
        const lifetimePoints = sumDeltas(entry => entry.reason !== 'redeem');
        const tier = ['Bronze', 'Silver', 'Gold'][
          [500, 1500].filter(threshold => lifetimePoints >= threshold).length
        ];
        expect(await getRewards()).toMatchObject({
          points: sumDeltas(() => true),
          lifetimePoints,
          tier,
        });
        for (const { id, status, review } of await listItems(
          client,
          '/appointments',
          { period: 'past' },
        )) {
          expect(sumDeltas(entry => entry.appointmentId === id)).toBe(
            (status === 'completed' ? 450 : 0) + (review ? 25 : 0),
          );
        }
      },
    ),
    { seed: 20270104, numRuns: 25 },
  );
});
