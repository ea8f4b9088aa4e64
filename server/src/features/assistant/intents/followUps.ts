import type { Intent } from '@featherline/contract/chat';
import { isServiceTerm, type Term } from '../language/terms';

const LINKING_WORDS = 'a about an and for how just ok on the what'.split(' ');
const SERVICE_INTENTS: Intent[] = [
  'aftercare',
  'duration',
  'preparation',
  'price',
];
const DATE_INTENTS: Intent[] = [
  'book_appointment',
  'hours',
  'list_appointments',
];

/** Whether a message such as "and a lash lift?" or "what about Sunday?" asks the previous question again. */
export function repeatsIntent(terms: Term[], previousIntent: Intent): boolean {
  const subjects = terms.filter(term => !LINKING_WORDS.includes(term.text));
  if (subjects.some(isServiceTerm)) {
    return (
      SERVICE_INTENTS.includes(previousIntent) &&
      subjects.every(
        term => isServiceTerm(term) || term.concept === 'appearance',
      )
    );
  }
  return (
    DATE_INTENTS.includes(previousIntent) &&
    subjects.length > 0 &&
    subjects.every(term => term.concept === 'day')
  );
}
