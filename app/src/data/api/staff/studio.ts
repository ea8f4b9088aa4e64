import type { Studio, UpdateStudioRequest } from '@featherline/contract/studio';
import { sendJson } from '../../apiClient';

export function updateStudio(changes: UpdateStudioRequest): Promise<Studio> {
  return sendJson('PATCH', '/staff/studio', changes);
}
