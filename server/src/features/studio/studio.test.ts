import { expect, test } from 'vitest';
import {
  createBookableStudio,
  createService,
  createStaffMember,
  signInAdmin,
} from '../../../test/factories';
import { anonymous, context } from '../../../test/testServer';

async function getStudio() {
  return (await anonymous.get('/studio')).json();
}

test('booking is closed in an empty studio', async () => {
  expect((await getStudio()).bookingOpen).toBe(false);
});

test('booking is open once a staff member with hours offers a service', async () => {
  await createBookableStudio();

  expect((await getStudio()).bookingOpen).toBe(true);
});

test('offers only e-mail sign-in without an SMS sender', async () => {
  context.smsSender = null;

  expect((await getStudio()).signInChannels).toEqual(['email']);
});

test('opening hours are the union of the active staff’s shifts', async () => {
  const service = await createService();
  await createStaffMember(service, {
    weeklyHours: [
      { day: 1, start: '09:00', end: '13:00' },
      { day: 1, start: '17:00', end: '19:00' },
    ],
  });
  await createStaffMember(service, {
    weeklyHours: [{ day: 1, start: '13:00', end: '15:00' }],
  });
  await createStaffMember(service, { active: false });

  expect((await getStudio()).openingHours).toEqual([
    { day: 1, start: '09:00', end: '15:00' },
    { day: 1, start: '17:00', end: '19:00' },
  ]);
});

test('an admin edits the studio’s details', async () => {
  const admin = await signInAdmin();

  await admin.patch('/staff/studio', {
    address: '12 Main St',
    phone: '212 555 0100',
    latitude: 40.7,
    longitude: -74,
  });

  expect(await getStudio()).toMatchObject({
    address: '12 Main St',
    phone: '+12125550100',
    latitude: 40.7,
    longitude: -74,
  });
});
