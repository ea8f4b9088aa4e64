import { beforeEach, expect, test } from 'vitest';
import { createClient } from '../../../test/factories';

let client;

beforeEach(async () => {
  client = await createClient({ profileComplete: false });
});

test('normalises and saves the profile', async () => {
  const response = await client.patch('/me', {
    firstName: '  María   José ',
    lastName: '李',
    phone: '(212) 555-0147',
    birthday: '1992-02-29',
    remindersOn: true,
  });

  expect(response.json()).toMatchObject({
    firstName: 'María José',
    lastName: '李',
    phone: '+12125550147',
    birthday: '1992-02-29',
    remindersOn: true,
    profileComplete: true,
  });
});

test('keeps the fields that a request omits', async () => {
  const response = await client.patch('/me', {});

  expect(response.json()).toMatchObject({
    firstName: 'Ana',
    lastName: 'Silva',
    profileComplete: false,
  });
});

test('ignores role, points, tier and identifiers', async () => {
  const response = await client.patch('/me', {
    role: 'staff',
    isAdmin: true,
    points: 9000,
    tier: 'Gold',
    email: 'other@example.com',
  });

  expect(response.json()).toMatchObject({
    role: 'client',
    isAdmin: false,
    points: 0,
    tier: 'Bronze',
    email: client.email,
  });
});

test.each([
  ['firstName', '  ', 'First name is required'],
  ['firstName', 'a'.repeat(61), 'First name can have at most 60 characters'],
  ['lastName', 'a\0b', 'Last name contains a character that we can’t save'],
  ['lastName', 'a\ud800', 'Last name contains a character that we can’t save'],
  ['phone', '555', 'Enter a valid phone number, with its area code'],
  ['birthday', '1990-02-30', 'Enter a date as YYYY-MM-DD'],
  ['birthday', '0000-01-01', 'Enter a year between 1900 and 2099'],
  ['birthday', '2027-01-05', 'A birthday can’t be in the future'],
])('refuses %s %j', async (field, value, message) => {
  const response = await client.patch('/me', { [field]: value });

  expect(response.json()).toEqual({ code: 'invalid_input', field, message });
});
