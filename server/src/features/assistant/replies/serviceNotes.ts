import {
  PATCH_TEST_VALID_MONTHS,
  PATCH_TEST_WAIT_HOURS,
} from '@featherline/contract/patchTests';
import type { StudioSettings } from '../../studio/settings';
import type { MenuService } from '../assistant';
import { getBaseForm } from '../language/baseForms';
import { hasWord, isStopWord, type Term } from '../language/terms';
import type { Concept } from '../language/vocabulary';
import { parseWords } from '../language/words';
import {
  formatContactRequest,
  formatSeries,
  joinParagraphs,
  listCallChips,
  type Reply,
} from './reply';

const MAX_PATCH_TEST_NAMES = 6;

/** The concepts that ask about a service in general, and not about one detail of it. */
const GENERAL_CONCEPTS: (Concept | undefined)[] = [
  'after',
  'appointment',
  'avoid',
  'before',
  'care',
  'category',
  'explanation',
  'howTo',
  'longPeriod',
  'menu',
  'ownAppointment',
  'preparation',
  'treatment',
];

export const UNLISTED_TREATMENT_NOTE = 'I can’t find that on our menu.';

export function formatPatchTestNote(
  services: MenuService[],
  studio: StudioSettings,
): string | undefined {
  const names = services
    .filter(service => service.requiresPatchTest)
    .map(service => service.name);
  if (names.length === 0) {
    return undefined;
  }
  const subject =
    names.length > MAX_PATCH_TEST_NAMES
      ? 'Several services'
      : formatSeries(names);
  const verb = names.length === 1 ? 'needs' : 'need';
  return `${subject} ${verb} a patch test between ${PATCH_TEST_WAIT_HOURS} hours and ${PATCH_TEST_VALID_MONTHS} months before your visit. To arrange one, ${formatContactRequest(studio)}.`;
}

/** Offers the studio's phone when `reply` has none of the details that the question asks about. */
export function addUncertaintyNote(
  reply: Reply,
  terms: Term[],
  studio: StudioSettings,
): Reply {
  const contactRequest = formatContactRequest(studio);
  const details = terms.filter(
    term => !isStopWord(term) && !GENERAL_CONCEPTS.includes(term.concept),
  );
  if (
    details.length === 0 ||
    reply.text.includes(contactRequest) ||
    hasWord(details, ...parseWords(reply.text).map(getBaseForm))
  ) {
    return reply;
  }
  return {
    ...reply,
    text: joinParagraphs(
      reply.text,
      `If that doesn’t answer it, please ${contactRequest}.`,
    ),
    chips: [...reply.chips, ...listCallChips(studio)],
  };
}
