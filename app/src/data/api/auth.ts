import type {
  SignInResult,
  VerifyCodeRequest,
} from '@featherline/contract/auth';
import { sendJson } from '../apiClient';

export function requestSignInCode(identifier: string): Promise<void> {
  return sendJson('POST', '/auth/code', { identifier });
}

export function verifySignInCode(
  request: VerifyCodeRequest,
): Promise<SignInResult> {
  return sendJson('POST', '/auth/verify', request);
}

export function revokeToken(): Promise<void> {
  return sendJson('POST', '/auth/sign-out');
}
