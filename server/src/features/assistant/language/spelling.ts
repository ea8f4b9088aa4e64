import MiniSearch from 'minisearch';
import { getBaseForm, isKnownWord } from './baseForms';
import { countOccurrences } from './countOccurrences';
import {
  conceptsByPhrase,
  MEDICAL_CONCEPTS,
  vocabularyWords,
} from './vocabulary';

const MIN_CORRECTED_LENGTH = 3;
const MAX_CORRECTED_LENGTH = 20;
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 7;
/** Added to a medical word's count, so that only a much commoner word is preferred to it. */
const MEDICAL_WORD_BONUS = 10;

export type SpellingCorrector = (word: string) => string;

function isMedicalWord(word: string): boolean {
  const concept =
    conceptsByPhrase.get(word) ?? conceptsByPhrase.get(getBaseForm(word));
  return concept !== undefined && MEDICAL_CONCEPTS.includes(concept);
}

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

/** Whether `word` is `candidate` with letters swapped or vowels left out, which are the likeliest typos. */
function isLikelyTypo(word: string, candidate: string): boolean {
  return (
    sortLetters(word) === sortLetters(candidate) ||
    word === candidate.replace(/\B[aeiou]/g, '')
  );
}

/**
 * Corrects a misspelling to the nearest word of the vocabulary or of `studioWords`.
 * An English word is never a misspelling, so "prize" does not become "price".
 */
export function createSpellingCorrector(
  studioWords: string[],
): SpellingCorrector {
  const wordCounts = countOccurrences([...vocabularyWords, ...studioWords]);
  const index = new MiniSearch({ fields: ['id'] });
  index.addAll([...wordCounts.keys()].map(word => ({ id: word })));

  function listNearWords(word: string, editCount: number): string[] {
    // A typo seldom changes the first letter.
    const scoreCandidate = (candidate: string): number =>
      ((wordCounts.get(candidate) ?? 0) +
        (isMedicalWord(candidate) ? MEDICAL_WORD_BONUS : 0)) *
      (candidate[0] === word[0] ? 100 : 1);
    return index
      .search(word, { fuzzy: editCount })
      .map((result): string => result.id)
      .sort((first, second) => scoreCandidate(second) - scoreCandidate(first));
  }

  return word => {
    if (
      word.length < MIN_CORRECTED_LENGTH ||
      word.length > MAX_CORRECTED_LENGTH ||
      wordCounts.has(word) ||
      isKnownWord(word)
    ) {
      return word;
    }
    const candidates = listNearWords(word, 2);
    const [correction = word] = [
      ...candidates.filter(candidate => isLikelyTypo(word, candidate)),
      ...(word.length >= MIN_LENGTH_FOR_ONE_EDIT ? listNearWords(word, 1) : []),
      ...(word.length >= MIN_LENGTH_FOR_TWO_EDITS ? candidates : []),
    ];
    return correction;
  };
}
