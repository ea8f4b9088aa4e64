import { expect, test } from 'vitest';
import { environmentSchema } from './environment';
import { parseSettings } from './startup';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/featherline',
  AUTH_SECRET: 'a'.repeat(32),
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'Studio <studio@example.com>',
};

test('applies the defaults to unset and empty variables', () => {
  expect(
    parseSettings(environmentSchema, {
      ...REQUIRED_VARIABLES,
      PORT: '',
      SMS_WEBHOOK_URL: '',
    }),
  ).toEqual({
    ...REQUIRED_VARIABLES,
    HOST: '127.0.0.1',
    PORT: 3000,
    TRUST_PROXY: 'loopback',
  });
});

test.each(Object.keys(REQUIRED_VARIABLES))('names a missing %s', name => {
  expect(() =>
    parseSettings(environmentSchema, {
      ...REQUIRED_VARIABLES,
      [name]: undefined,
    }),
  ).toThrow(`${name} is required`);
});

test.each([
  ['AUTH_SECRET', 'short'],
  ['PORT', 'http'],
  ['SMTP_URL', 'localhost:25'],
  ['SMS_WEBHOOK_URL', 'gateway'],
  ['TRUST_PROXY', 'yes'],
])('names an invalid %s', (name, value) => {
  expect(() =>
    parseSettings(environmentSchema, { ...REQUIRED_VARIABLES, [name]: value }),
  ).toThrow(`${name} is invalid`);
});
