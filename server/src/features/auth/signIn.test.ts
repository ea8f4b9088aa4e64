import { randomInt } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { createClient } from '../../../test/factories';
import { countStatusCodes, sendConcurrently } from '../../../test/responses';
import {
  buildWrongCode,
  postCodeRequest,
  postVerify,
  requestCode,
  signInWithCode,
} from '../../../test/signIn';
import {
  ADMIN_EMAIL,
  context,
  createCaller,
  db,
} from '../../../test/testServer';
import { verificationCodes } from '../../db/schema/accounts';

vi.mock('node:crypto', async importOriginal => {
  const crypto = await importOriginal();
  return { ...crypto, randomInt: vi.fn(crypto.randomInt) };
});

const EMAIL = 'ana@example.com';

describe('accounts', () => {
  test('creates a client with an incomplete profile', async () => {
    const { token } = await signInWithCode(EMAIL);

    const response = await createCaller(token).get('/me');

    expect(response.json()).toMatchObject({
      email: EMAIL,
      role: 'client',
      profileComplete: false,
      points: 0,
      tier: 'Bronze',
    });
  });

  test.each([
    [' Ana@Example.com ', 'ana@example.com'],
    ['(212) 555-0147', '+1 212.555.0147'],
  ])('%j and %j are one account', async (firstSpelling, secondSpelling) => {
    const first = await signInWithCode(firstSpelling);

    const second = await signInWithCode(secondSpelling);

    expect(second.user.id).toBe(first.user.id);
  });

  test('a contact phone number does not sign in to its account', async () => {
    const client = await createClient({ phone: '+12125550147' });

    const { user } = await signInWithCode('+12125550147');

    expect(user.id).not.toBe(client.id);
  });

  test('the first admin claims the staff account by e-mail', async () => {
    const { user } = await signInWithCode(ADMIN_EMAIL);

    expect(user).toMatchObject({ role: 'staff', isAdmin: true });
  });
});

describe('sending a code', () => {
  test('puts the code in the subject', async () => {
    const code = await requestCode(EMAIL);

    expect(context.emailSender.messages).toMatchObject([
      { to: EMAIL, subject: `${code} is your Test Studio code` },
    ]);
  });

  test('stores neither the code nor the identifier', async () => {
    const code = await requestCode(EMAIL);

    expect(
      JSON.stringify(await db.select().from(verificationCodes)),
    ).not.toMatch(new RegExp(`${code}|${EMAIL}`));
  });

  test.each(['ana@', 'ana', '555-01', 'a@example.com, b@example.com'])(
    'refuses the identifier %j',
    async identifier => {
      expect((await postCodeRequest(identifier)).json()).toMatchObject({
        code: 'invalid_input',
        field: 'identifier',
      });
    },
  );

  test('refuses a phone number when no SMS sender is configured', async () => {
    context.smsSender = null;

    expect((await postCodeRequest('2125550147')).json().code).toBe(
      'phone_sign_in_unavailable',
    );
  });

  test('failed sends neither replace the code nor count towards the limit', async () => {
    const code = await requestCode(EMAIL);
    context.emailSender.isFailing = true;
    await sendConcurrently(4, () => postCodeRequest(EMAIL));
    context.emailSender.isFailing = false;

    expect([
      (await postVerify(EMAIL, code)).statusCode,
      (await postCodeRequest(EMAIL)).statusCode,
    ]).toEqual([200, 204]);
  });

  test('responds with 503 when delivery fails', async () => {
    context.emailSender.isFailing = true;

    expect((await postCodeRequest(EMAIL)).statusCode).toBe(503);
  });
});

describe('verifying a code', () => {
  test.each(['012345', '012 345'])(
    'accepts %j for the code 012345',
    async typedCode => {
      randomInt.mockReturnValueOnce(12345);
      await postCodeRequest(EMAIL);

      expect((await postVerify(EMAIL, typedCode)).statusCode).toBe(200);
    },
  );

  test('answers a wrong code with "Code incorrect"', async () => {
    const response = await postVerify(
      EMAIL,
      buildWrongCode(await requestCode(EMAIL)),
    );

    expect([response.statusCode, response.json().message]).toEqual([
      400,
      'Code incorrect',
    ]);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])(
    'after %i concurrent wrong attempts the correct code gets %i',
    async (attemptCount, expectedStatus) => {
      const code = await requestCode(EMAIL);
      await Promise.all(
        Array.from({ length: attemptCount }, () =>
          postVerify(EMAIL, buildWrongCode(code)),
        ),
      );

      expect((await postVerify(EMAIL, code)).statusCode).toBe(expectedStatus);
    },
  );

  test('a new code works after the previous one was locked', async () => {
    const code = await requestCode(EMAIL);
    await Promise.all(
      Array.from({ length: 5 }, () => postVerify(EMAIL, buildWrongCode(code))),
    );

    expect((await postVerify(EMAIL, await requestCode(EMAIL))).statusCode).toBe(
      200,
    );
  });

  test('a new code replaces the previous one', async () => {
    randomInt.mockReturnValueOnce(111111).mockReturnValueOnce(222222);
    await postCodeRequest(EMAIL);
    await postCodeRequest(EMAIL);

    expect((await postVerify(EMAIL, '111111')).json().code).toBe(
      'code_incorrect',
    );
  });

  test('a code works once under concurrent requests', async () => {
    const code = await requestCode(EMAIL);

    const responses = await Promise.all([
      postVerify(EMAIL, code),
      postVerify(EMAIL, code),
      postVerify(EMAIL, code),
    ]);

    expect(countStatusCodes(responses)).toEqual({ 200: 1, 400: 2 });
  });

  test('a code expires after 10 minutes', async () => {
    const code = await requestCode(EMAIL);
    context.clock.advanceTime({ minutes: 10 });

    expect((await postVerify(EMAIL, code)).json().code).toBe('code_expired');
  });
});
