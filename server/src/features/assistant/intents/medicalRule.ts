import { medicalSuffixes, suitabilityWords } from '../data/medicalConcepts';
import {
  hasConcept,
  hasWord,
  isCommonWord,
  isServiceTerm,
  type Term,
} from '../language/terms';
import { type Concept, splitList } from '../language/vocabulary';
import { isNumber } from '../language/words';

const MIN_MEDICAL_PROBABILITY = 0.08;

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

function hasMedicalWord(terms: Term[]): boolean {
  return (
    hasConcept(terms, 'emergency', 'symptom', 'condition', 'medication') ||
    terms.some(({ text }) => suffixes.some(suffix => text.endsWith(suffix)))
  );
}

function reportsDiscomfort(terms: Term[]): boolean {
  return (
    hasConcept(terms, 'discomfort') && hasConcept(terms, 'bodyPart', 'after')
  );
}

/** In "Is a tint OK with X?", an X that the vocabulary lacks is most often a condition or a drug. */
function asksAboutUnknownRisk(terms: Term[]): boolean {
  return (
    hasWord(terms, ...suitabilityWordList) &&
    terms.some(isServiceTerm) &&
    terms.some(
      term => !term.concept && !isCommonWord(term) && !isNumber(term.text),
    ) &&
    terms.every(({ concept }) => !concept || NEUTRAL_CONCEPTS.includes(concept))
  );
}

/** Prefers a needless referral to a missed one. `probability` is the classifier's for the medical intent. */
export function isMedicalQuestion(terms: Term[], probability: number): boolean {
  return (
    hasMedicalWord(terms) ||
    reportsDiscomfort(terms) ||
    asksAboutUnknownRisk(terms) ||
    (probability >= MIN_MEDICAL_PROBABILITY &&
      hasConcept(terms, 'discomfort', 'bodyPart', 'illness', 'history'))
  );
}
