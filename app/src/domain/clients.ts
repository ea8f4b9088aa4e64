import type { Client } from '@featherline/contract/clients';
import {
  formatFullName,
  formatPhoneNumber,
} from '@featherline/contract/formatting/text';
import { getPersonName } from './appointments';

export function getClientName(client: Client): string {
  return getPersonName({ personName: formatFullName(client) });
}

export function formatContactDetails({ phone, email }: Client): string {
  return [formatPhoneNumber(phone), email].filter(Boolean).join('\n');
}
