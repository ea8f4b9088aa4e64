import { questionOpeners, requestOpeners } from '../data/commonWords';
import { hasConcept, hasWord, type Term } from '../language/terms';
import { splitList } from '../language/vocabulary';
import { isStudioTerm } from './subject';

const MIN_CONTEXT_TERM_COUNT = 2;
/** Bounds the work for a long message, since each request is classified. */
const MAX_REQUEST_COUNT = 4;

const questionOpenerSet = new Set(splitList(questionOpeners));
const requestOpenerSet = new Set([
  ...questionOpenerSet,
  ...splitList(requestOpeners),
]);

function startsWithAny({ text }: Term, words: Set<string>): boolean {
  const [firstWord = ''] = text.split(' ');
  return words.has(firstWord);
}

export function startsWithQuestion([firstTerm]: Term[]): boolean {
  return firstTerm !== undefined && startsWithAny(firstTerm, questionOpenerSet);
}

/** "How much will it cost?" is about the context before it, while "Are you open?" is not. */
function addressesStudio(terms: Term[]): boolean {
  return (
    terms.some(isStudioTerm) ||
    hasWord(terms, 'you', 'your', 'we') ||
    hasConcept(
      terms,
      'availability',
      'day',
      'delay',
      'location',
      'loyalty',
      'partOfDay',
    )
  );
}

/** Lists the endings of a message that may be a request after personal context, longest first. */
export function listTrailingRequests(terms: Term[]): Term[][] {
  if (startsWithQuestion(terms)) {
    return [];
  }
  return terms
    .flatMap((term, index) =>
      index >= MIN_CONTEXT_TERM_COUNT &&
      (startsWithAny(term, requestOpenerSet) || term.concept === 'delay')
        ? [terms.slice(index)]
        : [],
    )
    .filter(addressesStudio)
    .slice(-MAX_REQUEST_COUNT);
}
