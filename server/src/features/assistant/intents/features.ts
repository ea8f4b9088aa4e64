import {
  hasConcept,
  hasWord,
  isCommonWord,
  isServiceTerm,
  type Term,
} from '../language/terms';
import type { Concept } from '../language/vocabulary';
import { isNumber } from '../language/words';
import type { Features } from './logisticRegression';

// A concept outweighs a word, so what one example teaches extends to its synonyms.
const CONCEPT_VALUE = 1.5;
const WORD_VALUE = 0.7;
const PAIR_VALUE = 0.6;

const UNFAMILIAR = '#unfamiliar';
const ARTICLES = ['a', 'an', 'the'];
const STUDIO_CONCEPTS: Concept[] = [
  'appointment',
  'category',
  'ownAppointment',
  'patchTest',
  'studio',
  'treatment',
];

/** Returns a term's class, such as `#price`, or the word itself when it has none. */
function getSymbol(term: Term, familiarWords: Set<string>): string {
  const word = term.baseForms.join(' ');
  if (isServiceTerm(term)) {
    return '#service';
  }
  if (term.concept) {
    return term.concept === 'unrelated' ? UNFAMILIAR : `#${term.concept}`;
  }
  if (isNumber(word)) {
    return '#number';
  }
  return familiarWords.has(word) || isCommonWord(term) ? word : UNFAMILIAR;
}

/** `familiarWords` are those that several example questions about the studio have. */
export function extractFeatures(
  terms: Term[],
  familiarWords: Set<string>,
): Features {
  const contentTerms = terms.filter(term => !ARTICLES.includes(term.text));
  const symbols = contentTerms
    .map(term => getSymbol(term, familiarWords))
    .filter((symbol, index, all) => symbol !== all[index - 1]);
  const classes = [...new Set(symbols)]
    .filter(symbol => symbol.startsWith('#'))
    .sort();
  const mentionsStudio = hasConcept(terms, ...STUDIO_CONCEPTS);
  const features: Features = new Map();

  for (const word of contentTerms.flatMap(term => term.baseForms)) {
    features.set(word, WORD_VALUE);
  }
  [...symbols, '#end'].forEach((symbol, index) =>
    features.set(`${symbols[index - 1] ?? '#start'} ${symbol}`, PAIR_VALUE),
  );
  classes.forEach((symbol, index) => {
    features.set(symbol, CONCEPT_VALUE);
    for (const otherSymbol of classes.slice(0, index)) {
      features.set(`${otherSymbol} with ${symbol}`, PAIR_VALUE);
    }
    if (!mentionsStudio) {
      features.set(`${symbol} without studio`, PAIR_VALUE);
    }
  });
  if (hasConcept(terms, 'unrelated')) {
    features.set('#unrelated', CONCEPT_VALUE);
  }
  if (
    classes.includes(UNFAMILIAR) &&
    !mentionsStudio &&
    !hasWord(terms, 'you', 'your')
  ) {
    features.set('#otherSubject', CONCEPT_VALUE);
  }
  return features;
}
