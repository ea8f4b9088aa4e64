import type { SentCode, VerifyCodeRequest } from '@featherline/contract/auth';
import type { UpdateProfileRequest, User } from '@featherline/contract/users';
import { getJson, sendJson } from '../apiClient';

export function fetchCurrentUser(): Promise<User> {
  return getJson('/me');
}

export function updateProfile(changes: UpdateProfileRequest): Promise<User> {
  return sendJson('PATCH', '/me', changes);
}

export function deleteAccount(): Promise<void> {
  return sendJson('DELETE', '/me');
}

export function startIdentifierChange(identifier: string): Promise<SentCode> {
  return sendJson('POST', '/me/identifier-change', { identifier });
}

export function authorizeIdentifierChange(
  request: VerifyCodeRequest,
): Promise<SentCode> {
  return sendJson('POST', '/me/identifier-change/authorize', request);
}

export function confirmIdentifierChange(
  request: VerifyCodeRequest,
): Promise<User> {
  return sendJson('POST', '/me/identifier-change/confirm', request);
}
