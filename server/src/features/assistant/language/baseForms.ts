import dictionary from 'dictionary-en';
import { vocabularyWords } from './vocabulary';

const MIN_BASE_FORM_LENGTH = 3;

// Each line of a Hunspell dictionary is a word and its affix flags, as in `lash/MDSG`.
const entries = new TextDecoder().decode(dictionary.dic).toLowerCase();
const englishWords = entries.match(/^[a-z]+/gm) ?? [];
const knownWords = new Set([...englishWords, ...vocabularyWords]);
// The flag M allows a possessive, which only a noun has.
const nouns = new Set(entries.match(/^[a-z]+(?=\/[a-z]*m)/gm));

const INFLECTED_WORD = /^(.*?[aeiouy].*?)(ing|ed|es|(?<!s)s)$/;
const DERIVATIONAL_SUFFIX = /(ers?|est|ly|ness)$/;

/** Returns "lash" for "lashes" and "swim" for "swimming". A word with no known base form is returned as it is. */
export function getBaseForm(word: string): string {
  const [, stem, suffix] = INFLECTED_WORD.exec(word) ?? [];
  if (!stem) {
    return word;
  }
  const candidates =
    suffix === 's'
      ? [stem]
      : [`${stem}e`, stem, stem.replace(/i$/, 'y').replace(/(.)\1$/, '$1')];
  return (
    candidates.find(
      candidate =>
        candidate.length >= MIN_BASE_FORM_LENGTH && knownWords.has(candidate),
    ) ?? word
  );
}

/** The dictionary has "tall" but no entry for "tallest". */
export function isKnownWord(word: string): boolean {
  const stem = word.replace(DERIVATIONAL_SUFFIX, '');
  return (
    knownWords.has(getBaseForm(word)) ||
    (stem.length > MIN_BASE_FORM_LENGTH && knownWords.has(stem))
  );
}

export function isNoun(baseForm: string): boolean {
  return nouns.has(baseForm);
}
