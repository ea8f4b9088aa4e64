import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { postVerify, requestCode } from '../test/signIn';
import { context, createCaller, db, logLines } from '../test/testServer';

test('the log of a sign-in has no code, token or address', async () => {
  const code = await requestCode('ana@example.com');
  const { token } = (await postVerify('ana@example.com', code)).json();
  await createCaller(token).get('/me', { search: 'ana@example.com' });

  expect(logLines).not.toEqual([]);
  expect(logLines.join('')).not.toMatch(
    new RegExp(`\\b${code}\\b|${token}|example`),
  );
});

test('the log of a failed query has its error code but no parameters', async () => {
  const error = await db
    .execute(sql`select ${'ana@example.com'}::uuid`)
    .catch(queryError => queryError);

  context.logger.error({ err: error }, 'Request failed');

  expect(logLines.join('')).toContain('22P02');
  expect(logLines.join('')).not.toContain('ana@example.com');
});
