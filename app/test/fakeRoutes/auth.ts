import { CODE_MAX_ATTEMPTS } from '@featherline/contract/auth';
import { Router } from 'express';
import { FakeApiError } from './FakeApiError';

export const SIGN_IN_CODE = '012345';

/** Sign-in and the profile. Every route after this router requires a token. */
export function createAuthRouter(api) {
  const router = Router();

  router.post('/auth/code', (request, response) => {
    api.codesByIdentifier.set(request.body.identifier, { failureCount: 0 });
    response.sendStatus(204);
  });

  router.post('/auth/verify', (request, response) => {
    const { identifier, code } = request.body;
    const sentCode = api.codesByIdentifier.get(identifier);
    if (code !== SIGN_IN_CODE) {
      sentCode.failureCount += 1;
    }
    if (sentCode.failureCount >= CODE_MAX_ATTEMPTS) {
      throw new FakeApiError(
        'code_locked',
        'Code incorrect 5 times. Request a new code.',
      );
    }
    if (code !== SIGN_IN_CODE) {
      throw new FakeApiError('code_incorrect', 'Code incorrect');
    }
    const user =
      api.users.find(({ email }) => email === identifier) ??
      api.addUser({
        email: identifier,
        firstName: '',
        lastName: '',
        phone: null,
        profileComplete: false,
      });
    response.json({ token: api.issueToken(user), user });
  });

  router.use((request, _response, next) => {
    request.token = request.get('authorization')?.replace('Bearer ', '');
    request.user = api.usersByToken.get(request.token);
    next(
      request.user
        ? undefined
        : new FakeApiError('unauthenticated', 'Please sign in again'),
    );
  });

  router.post('/auth/sign-out', (request, response) => {
    api.usersByToken.delete(request.token);
    response.sendStatus(204);
  });

  router.get('/me', (request, response) => response.json(request.user));

  router.patch('/me', (request, response) =>
    response.json(
      Object.assign(request.user, request.body, { profileComplete: true }),
    ),
  );

  return router;
}
