import {
  isCommonWord,
  isFaqTopic,
  isServiceTerm,
  isStopWord,
  type Term,
} from '../language/terms';
import { type Concept, stopWordSet } from '../language/vocabulary';

const TOPIC_WEIGHT = 4;
const WORD_WEIGHT = 2;
const FREQUENT_WORD_WEIGHT = 1;

/** The concepts whose phrases all mean the same, so that "cost" matches "how much". */
const INTERCHANGEABLE_CONCEPTS: (Concept | undefined)[] = [
  'age',
  'damage',
  'discomfort',
  'howLong',
  'price',
  'relative',
];

/** Like service names and everyday words, these occur in many different questions. */
const FREQUENT_CONCEPTS: (Concept | undefined)[] = [
  'after',
  'appointment',
  'before',
  'howTo',
  'ownAppointment',
  'staff',
  'when',
];

export type WeightsByKeyword = Map<string, number>;

export function listKeywords(term: Term): string[] {
  if (isFaqTopic(term) || INTERCHANGEABLE_CONCEPTS.includes(term.concept)) {
    return [`#${term.concept}`];
  }
  return isStopWord(term)
    ? []
    : term.baseForms.filter(word => !stopWordSet.has(word));
}

function getWeight(term: Term): number {
  if (isFaqTopic(term)) {
    return TOPIC_WEIGHT;
  }
  const isFrequent =
    isServiceTerm(term) ||
    isCommonWord(term) ||
    FREQUENT_CONCEPTS.includes(term.concept);
  return isFrequent ? FREQUENT_WORD_WEIGHT : WORD_WEIGHT;
}

export function computeKeywordWeights(terms: Term[]): WeightsByKeyword {
  return new Map(
    terms.flatMap(term =>
      listKeywords(term).map(keyword => [keyword, getWeight(term)] as const),
    ),
  );
}

/** Lists what a question asks, apart from the service that it asks about: its heaviest other keywords. */
export function listMainKeywords(terms: Term[]): string[] {
  const weights = computeKeywordWeights(
    terms.filter(term => !isServiceTerm(term)),
  );
  const maxWeight = Math.max(...weights.values());
  return [...weights.keys()].filter(
    keyword => weights.get(keyword) === maxWeight,
  );
}

/** Returns the share of `keywords`, by weight, that `otherKeywords` also has. */
export function computeCoverage(
  keywords: WeightsByKeyword,
  otherKeywords: WeightsByKeyword,
): number {
  let sharedWeight = 0;
  let totalWeight = 0;
  for (const [keyword, weight] of keywords) {
    sharedWeight += otherKeywords.has(keyword) ? weight : 0;
    totalWeight += weight;
  }
  return sharedWeight / totalWeight;
}
