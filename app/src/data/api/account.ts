import type { UpdateProfileRequest, User } from '@featherline/contract/users';
import { getJson, sendJson } from '../apiClient';

export function fetchCurrentUser(): Promise<User> {
  return getJson('/me');
}

export function updateProfile(changes: UpdateProfileRequest): Promise<User> {
  return sendJson('PATCH', '/me', changes);
}
