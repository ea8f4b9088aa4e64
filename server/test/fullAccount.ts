import {
  bookAppointment,
  createCompletedAppointment,
  createHold,
} from './booking';
import { createBookableStudio, registerDevice } from './factories';
import { readSuccessBody } from './responses';
import { readLatestCode, signInWithCode } from './signIn';
import { context, createCaller, runTasks } from './testServer';

export const STAFF_NOTE = 'Latex allergy';

/** Text that identifies the account of `createFullAccount`, or that only it wrote. */
export const PERSONAL_TEXT =
  /Zelda|Quimby|Xiomara|2125550147|6465550199|1987-01-04|Sensitive/i;

/** Creates an account that has used every feature, and returns it with its records. */
export async function createFullAccount() {
  const { service, staffMember, staff } = await createBookableStudio({
    requiresPatchTest: true,
    rebookIntervalDays: 21,
  });
  const { token, user } = await signInWithCode('zelda.quimby@example.com');
  const client = { ...user, ...createCaller(token) };
  const studio = { service, staffMember, staff, client };
  const postJson = async (caller, url, body) =>
    readSuccessBody(await caller.post(url, body));

  await client.patch('/me', {
    firstName: 'Zelda',
    lastName: 'Quimby',
    phone: '212 555 0147',
    birthday: '1987-01-04',
    remindersOn: true,
  });
  const identifier = '+16465550199';
  await postJson(client, '/me/identifier-change', { identifier });
  await postJson(client, '/me/identifier-change/authorize', {
    identifier,
    code: readLatestCode(user.email),
  });
  await postJson(client, '/me/identifier-change/confirm', {
    identifier,
    code: readLatestCode(identifier),
  });
  await registerDevice(client);
  await registerDevice(staff);

  const familyMember = await postJson(client, '/family-members', {
    firstName: 'Xiomara',
    lastName: 'Quimby',
    relation: 'child',
  });
  const browTryOn = await postJson(client, '/brow-try-ons', {
    shapeId: 'natural',
    thickness: 0.5,
    tone: 'taupe',
    faceShape: 'oval',
  });
  const completedAppointment = await createCompletedAppointment(
    studio,
    '2027-01-03 10:00',
    { notes: 'Sensitive skin' },
  );
  const review = await postJson(client, '/reviews', {
    appointmentId: completedAppointment.id,
    stars: 5,
    comment: 'Lovely',
  });
  const waitlistEntry = await postJson(client, '/waitlist', {
    serviceId: service.id,
    date: '2027-01-20',
  });
  await postJson(client, '/chat', {
    text: 'This is Zelda, call me on 2125550147',
  });
  await postJson(staff, `/staff/clients/${client.id}/points`, {
    reason: 'redeem',
    delta: -10,
    note: 'Gel for Zelda',
  });
  await postJson(staff, `/staff/clients/${client.id}/patch-tests`, {
    personId: client.id,
    result: 'passed',
    testedAt: completedAppointment.start,
  });
  await staff.put(`/staff/clients/${client.id}/notes`, {
    personId: client.id,
    text: `${STAFF_NOTE}, says Zelda`,
  });

  const appointment = await bookAppointment(
    client,
    service,
    '2027-01-05 09:00',
    { personId: familyMember.id, browTryOnId: browTryOn.id },
  );
  context.clock.advanceTime({ hours: 1 });
  await runTasks();
  // The messages about this booking stay in the queue.
  await bookAppointment(client, service, '2027-01-12 10:00');
  const hold = await createHold(client, service, '2027-01-13 10:00');

  return {
    ...studio,
    familyMember,
    browTryOn,
    completedAppointment,
    review,
    waitlistEntry,
    appointment,
    hold,
  };
}
