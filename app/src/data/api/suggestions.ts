import type {
  CurrentSuggestion,
  Suggestion,
} from '@featherline/contract/suggestions';
import { getJson, sendJson } from '../apiClient';

export function fetchSuggestion(): Promise<CurrentSuggestion> {
  return getJson('/suggestion');
}

export function dismissSuggestion({
  type,
  appointment,
}: Suggestion): Promise<void> {
  return sendJson('POST', '/suggestion/dismiss', {
    type,
    appointmentId: appointment.id,
  });
}
