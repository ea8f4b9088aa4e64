import { beforeEach, describe, expect, test } from 'vitest';
import {
  bookAppointment,
  bookAsStaff,
  createHold,
  postHold,
} from '../../../test/booking';
import {
  createBookableStudio,
  createFamilyMember,
} from '../../../test/factories';
import { readSuccessBody } from '../../../test/responses';
import { parseStudioTime } from '../../../test/studioTime';

let studio, client, service, staff;

beforeEach(async () => {
  studio = await createBookableStudio({
    name: 'Brow Tint',
    requiresPatchTest: true,
  });
  ({ client, service, staff } = studio);
});

function postPatchTest(localTime, result, personId = client.id) {
  return staff.post(`/staff/clients/${client.id}/patch-tests`, {
    personId,
    testedAt: parseStudioTime(localTime),
    result,
  });
}

async function getHoldStatus() {
  return (await createHold(client, service, '2027-01-05 10:00'))
    .patchTestStatus;
}

test('a client without a test can book, and is told that one is required', async () => {
  expect(
    await bookAppointment(client, service, '2027-01-12 10:00'),
  ).toMatchObject({ status: 'booked', patchTestStatus: 'required' });
});

test.each([
  ['2027-01-03 10:01', 'required'],
  ['2027-01-03 10:00', 'valid'],
  ['2026-07-05 10:00', 'valid'],
  ['2026-07-05 09:59', 'required'],
])(
  'a pass at %s makes 2027-01-05 10:00 %s',
  async (testTime, expectedStatus) => {
    await postPatchTest(testTime, 'passed');

    expect(await getHoldStatus()).toBe(expectedStatus);
  },
);

test('a family member’s pass does not count for the account holder', async () => {
  await postPatchTest(
    '2026-12-01 10:00',
    'passed',
    (await createFamilyMember(client)).id,
  );

  expect(await getHoldStatus()).toBe('required');
});

test('refuses a test in the future', async () => {
  expect((await postPatchTest('2027-01-04 09:00', 'passed')).json().field).toBe(
    'testedAt',
  );
});

describe('after a reaction', () => {
  let reaction;

  beforeEach(async () => {
    await postPatchTest('2026-11-01 10:00', 'passed');
    reaction = readSuccessBody(
      await postPatchTest('2026-12-01 10:00', 'reaction'),
    );
  });

  test('online booking is refused with a request to call', async () => {
    expect(
      (await postHold(client, service, '2027-01-12 10:00')).json(),
    ).toEqual({
      code: 'patch_test_reaction',
      message:
        'Brow Tint can’t be booked online after a reaction to a patch test. Please call the studio.',
    });
  });

  test('a service without a patch test can still be booked', async () => {
    await staff.patch(`/staff/services/${service.id}`, {
      requiresPatchTest: false,
    });

    expect(await getHoldStatus()).toBe('not_required');
  });

  test('staff can book, and the booking is flagged', async () => {
    expect(
      (await bookAsStaff(studio, '2027-01-12 10:00')).patchTestStatus,
    ).toBe('reaction');
  });

  test('a new pass lifts the block, and the pass before the reaction no longer counts', async () => {
    await postPatchTest('2027-01-04 07:00', 'passed');

    expect(await getHoldStatus()).toBe('required');
  });

  test('deleting a mistaken record lifts the block', async () => {
    await staff.delete(`/staff/patch-tests/${reaction.id}`);

    expect(await getHoldStatus()).toBe('valid');
  });
});
