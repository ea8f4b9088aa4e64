import { ambiguousStudioWords } from '../data/serviceConcepts';
import {
  hasConcept,
  hasWord,
  isCommonWord,
  isListed,
  type Term,
} from '../language/terms';
import { type Concept, splitList } from '../language/vocabulary';
import { isNumber } from '../language/words';

/** The `out_of_scope` probability above which a question is declined, by its apparent subject. */
const DECLINE_THRESHOLDS = { studio: 0.8, none: 0.35, other: 0.08 };

const STUDIO_CONCEPTS: (Concept | undefined)[] = [
  'appointment',
  'category',
  'ownAppointment',
  'patchTest',
  'studio',
  'treatment',
];

const ambiguousWords = new Set(splitList(ambiguousStudioWords));

export function isStudioTerm(term: Term): boolean {
  return STUDIO_CONCEPTS.includes(term.concept);
}

/** True for "lash", "microblading" and "my lift", but not for "a lift". */
export function hasStudioSubject(terms: Term[]): boolean {
  return terms.some(
    (term, index) =>
      isStudioTerm(term) &&
      (!isListed(term, ambiguousWords) || terms[index - 1]?.text === 'my'),
  );
}

/** Whether no list of the vocabulary has the term. */
export function isUnlistedTerm(term: Term): boolean {
  return !term.concept && !isCommonWord(term) && !isNumber(term.text);
}

/** `probability` is the classifier's for `out_of_scope`. */
export function isUnrelatedQuestion(
  terms: Term[],
  probability: number,
): boolean {
  if (hasStudioSubject(terms)) {
    return probability > DECLINE_THRESHOLDS.studio;
  }
  const hasOtherSubject =
    hasConcept(terms, 'unrelated') ||
    (terms.some(isUnlistedTerm) && !hasWord(terms, 'you', 'your'));
  return probability > DECLINE_THRESHOLDS[hasOtherSubject ? 'other' : 'none'];
}
