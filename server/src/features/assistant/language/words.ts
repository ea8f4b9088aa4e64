import { getBaseForm } from './baseForms';
import type { SpellingCorrector } from './spelling';
import { standardWordingBySynonym } from './vocabulary';

const ACCENT_OR_APOSTROPHE = /[\p{Mark}'‘’]/gu;
const STRETCHED_LETTER = /(\p{Letter})\1{2,}/gu;
const TOKEN = /[\p{Letter}\d]+|[#\p{Currency_Symbol}👋👍🙏]/gu;
const LETTERS_OR_DIGITS = /\d+|\D+/g;

/** Splits text into lower-case words. "24hr" becomes two words, while slang such as "b4" stays whole. */
export function splitWords(text: string): string[] {
  const tokens =
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(ACCENT_OR_APOSTROPHE, '')
      .replace(STRETCHED_LETTER, '$1$1')
      .replace(/[&+]/g, ' and ')
      .match(TOKEN) ?? [];
  return tokens.flatMap(token =>
    standardWordingBySynonym.has(token)
      ? token
      : (token.match(LETTERS_OR_DIGITS) ?? []),
  );
}

function standardizeWord(word: string): string[] {
  const singular = word.endsWith('s') ? getBaseForm(word) : word;
  const wording =
    standardWordingBySynonym.get(word) ??
    standardWordingBySynonym.get(singular) ??
    word;
  return wording.split(' ');
}

/** Returns the words of `text` in standard spelling and wording. */
export function parseWords(
  text: string,
  correctSpelling: SpellingCorrector = word => word,
): string[] {
  return splitWords(text)
    .map(word => (isNumber(word) ? word : correctSpelling(word)))
    .flatMap(standardizeWord);
}

export function isNumber(word: string): boolean {
  return /^\d+$/.test(word);
}
