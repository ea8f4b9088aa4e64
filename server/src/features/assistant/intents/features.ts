import { isKnownWord, isNoun } from '../language/baseForms';
import {
  hasConcept,
  hasWord,
  isServiceTerm,
  type Term,
} from '../language/terms';
import { isNumber } from '../language/words';
import type { Features } from './logisticRegression';
import { hasStudioSubject, isStudioTerm, isUnlistedTerm } from './subject';

// A concept outweighs a word, so what one example teaches extends to its synonyms.
const CONCEPT_VALUE = 1.5;
const WORD_VALUE = 1;
const PAIR_VALUE = 0.7;

const UNFAMILIAR_NOUN = '#unfamiliarNoun';
const ARTICLES = ['a', 'an', 'the'];
const FIRST_PERSON_WORDS = ['i', 'im', 'ive', 'me', 'my'];

/** Returns a term's class, such as `#price`, or the word itself when it has none. */
function getSymbol(term: Term, familiarWords: Set<string>): string {
  const word = term.baseForms.join(' ');
  if (isServiceTerm(term)) {
    return '#service';
  }
  if (term.concept) {
    return term.concept === 'unrelated' ? UNFAMILIAR_NOUN : `#${term.concept}`;
  }
  if (isNumber(word)) {
    return '#number';
  }
  if (familiarWords.has(word) || !isUnlistedTerm(term)) {
    return word;
  }
  // A word that the dictionary lacks is usually a name.
  return isNoun(word) || !isKnownWord(word)
    ? UNFAMILIAR_NOUN
    : '#unfamiliarWord';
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
  const mentionsStudio = terms.some(isStudioTerm);
  const addressesStudio = hasWord(terms, 'you', 'your');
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
  const flags = {
    '#bias': true,
    '#impersonal': !addressesStudio && !hasWord(terms, ...FIRST_PERSON_WORDS),
    '#noStudio': !addressesStudio && !mentionsStudio,
    '#studioSubject': hasStudioSubject(terms),
    '#unrelated': hasConcept(terms, 'unrelated'),
    '#otherSubject':
      classes.includes(UNFAMILIAR_NOUN) &&
      !addressesStudio &&
      !hasStudioSubject(terms),
  };
  for (const [name, isSet] of Object.entries(flags)) {
    if (isSet) {
      features.set(name, CONCEPT_VALUE);
    }
  }
  return features;
}
