import { beforeEach, describe, expect, test } from 'vitest';
import {
  bookAppointment,
  bookAsStaff,
  cancelAppointment,
  createCompletedAppointment,
} from '../../../test/booking';
import {
  createBookableStudio,
  createFamilyMember,
  createStaffMember,
  signInAdmin,
} from '../../../test/factories';
import { readSuccessBody } from '../../../test/responses';
import { signInWithCode } from '../../../test/signIn';
import { context, runTasks } from '../../../test/testServer';

let studio, client, service, staff;

beforeEach(async () => {
  studio = await createBookableStudio();
  ({ client, service, staff } = studio);
});

function postRecord(fields) {
  return staff.post('/staff/clients', { firstName: 'Rosa', ...fields });
}

async function getDetails({ id }) {
  return readSuccessBody(await staff.get(`/staff/clients/${id}`));
}

function putNote(owner, person, text) {
  return staff.put(`/staff/clients/${owner.id}/notes`, {
    personId: person.id,
    text,
  });
}

describe('a record that staff created', () => {
  test('needs a phone number or an e-mail address', async () => {
    expect((await postRecord({ email: ' ' })).json().message).toBe(
      'Enter a phone number or an e-mail address',
    );
  });

  test('is claimed by its phone number when it has no e-mail address', async () => {
    const record = (await postRecord({ phone: '212-555-0147' })).json();

    expect((await signInWithCode('+12125550147')).user).toMatchObject({
      id: record.id,
      firstName: 'Rosa',
    });
  });

  test('is claimed only by its e-mail address when it has one', async () => {
    const record = (
      await postRecord({ phone: '212-555-0147', email: 'Rosa@Example.com' })
    ).json();

    expect((await signInWithCode('+12125550147')).user.id).not.toBe(record.id);
    expect((await signInWithCode('rosa@example.com')).user.id).toBe(record.id);
  });

  test('cannot be created with another client’s identifier', async () => {
    expect((await postRecord({ email: client.email })).json()).toMatchObject({
      code: 'identifier_in_use',
      field: 'email',
    });
  });

  test('cannot be edited to another client’s identifier', async () => {
    const record = (await postRecord({ phone: '212-555-0147' })).json();

    expect(
      (
        await staff.put(`/staff/clients/${record.id}`, {
          firstName: 'Rosa',
          email: client.email,
        })
      ).json().code,
    ).toBe('identifier_in_use');
  });

  test('can be corrected until it is claimed', async () => {
    const record = (await postRecord({ phone: '212-555-0147' })).json();

    await staff.put(`/staff/clients/${record.id}`, {
      firstName: 'Rosa',
      phone: '212-555-0148',
    });

    expect((await signInWithCode('+12125550148')).user.id).toBe(record.id);
  });
});

test.each([
  ['a claimed account', () => client],
  ['an admin who has not signed in yet', signInAdmin],
])('staff cannot change the identifier of %s', async (_, getUser) => {
  const response = await staff.put(`/staff/clients/${(await getUser()).id}`, {
    firstName: 'Maya',
    email: 'maya@example.com',
  });

  expect(response.json().code).toBe('account_claimed');
});

describe('the client page', () => {
  test('counts no-shows and the client’s own late cancellations', async () => {
    await cancelAppointment(
      client,
      await bookAppointment(client, service, '2027-01-04 14:00'),
    );
    await cancelAppointment(
      client,
      await bookAppointment(client, service, '2027-01-12 14:00'),
    );
    await staff.post(
      `/staff/appointments/${(await bookAsStaff(studio, '2027-01-04 14:00')).id}/cancel`,
    );
    await staff.post(
      `/staff/appointments/${(await bookAsStaff(studio, '2027-01-02 14:00')).id}/no-show`,
    );

    expect(await getDetails(client)).toMatchObject({
      lateCancellationCount: 1,
      noShowCount: 1,
      completedCount: 0,
    });
  });

  test('has the latest note of each person', async () => {
    const daughter = await createFamilyMember(client);
    await putNote(client, client, 'First draft');
    await putNote(client, client, 'Latex allergy');
    await putNote(client, daughter, 'Light brown tint');

    expect((await getDetails(client)).persons).toMatchObject([
      { name: 'Ana Silva', staffNote: 'Latex allergy' },
      { name: 'Lia Silva', staffNote: 'Light brown tint' },
    ]);
  });
});

describe('merging a record into an account', () => {
  let record;

  beforeEach(async () => {
    record = (await postRecord({ phone: '212-555-0147' })).json();
  });

  function postMerge() {
    return staff.post(`/staff/clients/${record.id}/merge`, {
      accountId: client.id,
    });
  }

  test('moves its appointments and points', async () => {
    await createCompletedAppointment({ ...studio, client: record });

    await postMerge();

    expect(await getDetails(client)).toMatchObject({
      completedCount: 1,
      points: 60,
    });
  });

  test('moves its family members with their notes', async () => {
    await putNote(record, await createFamilyMember(record), 'Light brown tint');

    await postMerge();

    expect((await getDetails(client)).persons[1]).toMatchObject({
      name: 'Lia Silva',
      staffNote: 'Light brown tint',
    });
  });

  test('redirects its queued messages', async () => {
    await bookAsStaff({ ...studio, client: record }, '2027-01-12 10:00');

    await postMerge();
    await runTasks();

    expect(context.emailSender.messages).toMatchObject([{ to: client.email }]);
  });

  test('keeps the notes of both', async () => {
    await putNote(client, client, 'Latex allergy');
    await putNote(record, record, 'Prefers wax');

    await postMerge();

    expect(
      (await getDetails(client)).persons[0].staffNote.split('\n\n').sort(),
    ).toEqual(['Latex allergy', 'Prefers wax']);
  });

  test('does not let the record’s phone number sign in to the account', async () => {
    await postMerge();

    expect((await signInWithCode('+12125550147')).user.id).not.toBe(client.id);
  });

  test('is refused once the record is claimed', async () => {
    await signInWithCode('+12125550147');

    expect((await postMerge()).json().code).toBe('account_claimed');
  });

  test('is refused when it would give one person overlapping appointments', async () => {
    await bookAsStaff(studio, '2027-01-12 10:00');
    await bookAsStaff(
      {
        ...studio,
        client: record,
        staffMember: await createStaffMember(service),
      },
      '2027-01-12 10:30',
    );

    expect((await postMerge()).json().code).toBe('person_unavailable');
  });
});
