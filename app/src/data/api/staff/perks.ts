import type { Perk, PerkDetails } from '@featherline/contract/rewards';
import { getItems, sendJson } from '../../apiClient';

export function fetchPerks(): Promise<Perk[]> {
  return getItems('/staff/perks');
}

export function savePerk(details: PerkDetails, perkId?: string): Promise<Perk> {
  return perkId
    ? sendJson('PUT', `/staff/perks/${perkId}`, details)
    : sendJson('POST', '/staff/perks', details);
}

export function deletePerk(perkId: string): Promise<void> {
  return sendJson('DELETE', `/staff/perks/${perkId}`);
}
