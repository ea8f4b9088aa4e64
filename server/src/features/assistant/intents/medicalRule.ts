import {
  ambiguousMedicalWords,
  disclosureWords,
  medicalHintWords,
  medicalRoots,
  medicalSuffixes,
  suitabilityWords,
} from '../data/medicalConcepts';
import { isKnownWord } from '../language/baseForms';
import {
  hasConcept,
  hasWord,
  isListed,
  isServiceTerm,
  type Term,
} from '../language/terms';
import {
  type Concept,
  MEDICAL_CONCEPTS,
  splitList,
} from '../language/vocabulary';
import { startsWithQuestion } from './requests';
import { isStudioTerm, isUnlistedTerm } from './subject';

const MIN_PROBABILITY = 0.3;
const MIN_PROBABILITY_WITH_HINT = 0.05;

const ambiguousWords = new Set(splitList(ambiguousMedicalWords));
const disclosureWordList = splitList(disclosureWords);
const hintWordList = splitList(medicalHintWords);
const roots = splitList(medicalRoots);
const suffixes = splitList(medicalSuffixes);
const suitabilityWordList = splitList(suitabilityWords);

/** The concepts that give an unrecognized word no everyday explanation. */
const NEUTRAL_CONCEPTS: Concept[] = [
  'after',
  'avoid',
  'bodyPart',
  'category',
  'damage',
  'day',
  'history',
  'hypothetical',
  'last',
  'longPeriod',
  'now',
  'take',
  'treatment',
];

/** The concepts that make an ambiguous medical word likely to be about a person. */
const PERSONAL_CONCEPTS: Concept[] = [
  'after',
  'arrive',
  'bodyPart',
  'discomfort',
  'history',
  'relative',
];

function isMedicalTerm(term: Term): boolean {
  return (
    hasConcept([term], ...MEDICAL_CONCEPTS) ||
    roots.some(root => term.text.includes(root)) ||
    suffixes.some(suffix => term.text.endsWith(suffix))
  );
}

/** An ambiguous word does not count beside an unrelated subject, as in "My laptop has a virus". */
function hasMedicalWord(terms: Term[]): boolean {
  const isUnrelated =
    hasConcept(terms, 'unrelated') &&
    !hasConcept(terms, ...PERSONAL_CONCEPTS) &&
    (startsWithQuestion(terms) || !hasWord(terms, 'i', 'im', 'ive', 'me')) &&
    !terms.some(isStudioTerm);
  return terms.some(
    term =>
      isMedicalTerm(term) && !(isUnrelated && isListed(term, ambiguousWords)),
  );
}

/** In "I'm on X" and "I have X", an X that is not an English word is most often a drug or a condition. */
function disclosesUnknownName(terms: Term[]): boolean {
  return (
    terms.some(
      (term, index) =>
        isUnlistedTerm(term) &&
        !isKnownWord(term.text) &&
        hasWord(terms.slice(index - 1, index), ...disclosureWordList),
    ) &&
    (terms.some(isStudioTerm) || !startsWithQuestion(terms))
  );
}

function reportsDiscomfort(terms: Term[]): boolean {
  return (
    (hasConcept(terms, 'discomfort') &&
      hasConcept(terms, 'bodyPart', 'after')) ||
    (hasConcept(terms, 'abnormality') && hasConcept(terms, 'bodyPart'))
  );
}

/** In "Is a tint OK with X?", an X that the vocabulary lacks is most often a condition or a drug. */
function asksAboutUnknownRisk(terms: Term[]): boolean {
  return (
    hasWord(terms, ...suitabilityWordList) &&
    terms.some(isServiceTerm) &&
    terms.some(isUnlistedTerm) &&
    terms.every(({ concept }) => !concept || NEUTRAL_CONCEPTS.includes(concept))
  );
}

function isProbablyMedical(terms: Term[], probability: number): boolean {
  const hasHint =
    hasConcept(
      terms,
      'abnormality',
      'bodyPart',
      'discomfort',
      'history',
      'illness',
    ) || hasWord(terms, ...hintWordList);
  return hasHint
    ? probability >= MIN_PROBABILITY_WITH_HINT
    : probability >= MIN_PROBABILITY && !hasConcept(terms, 'unrelated');
}

/** "Is it normal?" beside a body part describes a symptom, in whatever words. */
function asksWhetherNormal(terms: Term[]): boolean {
  return hasWord(terms, 'normal', 'worry') && hasConcept(terms, 'bodyPart');
}

/** Prefers a needless referral to a missed one. `probability` is the classifier's for the medical intent. */
export function isMedicalQuestion(terms: Term[], probability: number): boolean {
  return (
    hasMedicalWord(terms) ||
    reportsDiscomfort(terms) ||
    asksWhetherNormal(terms) ||
    asksAboutUnknownRisk(terms) ||
    disclosesUnknownName(terms) ||
    isProbablyMedical(terms, probability)
  );
}
