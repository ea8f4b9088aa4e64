import type { ChatChip } from '@featherline/contract/chat';
import { formatPhoneNumber } from '@featherline/contract/formatting/text';
import type { StudioSettings } from '../../studio/settings';
import type { MenuService } from '../assistant';
import type { Term } from '../language/terms';
import type { ServiceMatch } from '../matching/serviceMatcher';

const MAX_SERVICE_CHIPS = 3;

export interface Question {
  terms: Term[];
  serviceMatch: ServiceMatch;
}

export interface Reply {
  text: string;
  chips: ChatChip[];
  /** The services that the reply is about. Defaults to those that the question names. */
  serviceIds?: string[];
}

export const BOOK_CHIP: ChatChip = { type: 'book', label: 'Book' };
export const VISITS_CHIP: ChatChip = { type: 'visits', label: 'See my visits' };

export function listBookChips(services: MenuService[]): ChatChip[] {
  if (services.length === 0 || services.length > MAX_SERVICE_CHIPS) {
    return [BOOK_CHIP];
  }
  return services.map(({ id, name }) => ({
    type: 'book',
    label: `Book ${name}`,
    serviceId: id,
  }));
}

export function listCallChips({ phone }: StudioSettings): ChatChip[] {
  return phone ? [{ type: 'call', label: 'Call' }] : [];
}

/** Returns the end of a sentence that starts with "Please". */
export function formatContactRequest({
  phone,
  country,
}: StudioSettings): string {
  return phone
    ? `call the studio at ${formatPhoneNumber(phone, country)}`
    : 'speak to the team at the studio';
}

export function buildUnsureReply(
  studio: StudioSettings,
  explanation = 'I’m not sure about that one.',
): Reply {
  return {
    text: `${explanation} Please ${formatContactRequest(studio)}.`,
    chips: listCallChips(studio),
  };
}

/** Joins the paragraphs that are present. */
export function joinParagraphs(
  ...paragraphs: (string | false | undefined)[]
): string {
  return paragraphs.filter(Boolean).join('\n\n');
}

export function formatBulletList<Item>(
  heading: string,
  items: Item[],
  formatItem: (item: Item) => string,
  maxItemCount = items.length,
): string {
  const lines = items
    .slice(0, maxItemCount)
    .map(item => `• ${formatItem(item)}`);
  if (items.length > maxItemCount) {
    lines.push(`…and ${items.length - maxItemCount} more`);
  }
  return [heading, ...lines].join('\n');
}

const listFormat = new Intl.ListFormat('en-GB');

/** Formats "a, b and c". */
export function formatSeries(items: string[]): string {
  return listFormat.format(items);
}
