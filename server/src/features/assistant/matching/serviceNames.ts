import { serviceCategorySchema } from '@featherline/contract/services';
import { aliasesByNameWord } from '../data/serviceConcepts';
import { getBaseForm } from '../language/baseForms';
import { isCommonWord, parseTerms } from '../language/terms';
import { conceptsByPhrase, stopWordSet } from '../language/vocabulary';
import { isNumber, parseWords } from '../language/words';

export function parseBaseForms(text: string): string[] {
  return parseWords(text).map(getBaseForm);
}

export function isCategory(word: string): boolean {
  return serviceCategorySchema.options.some(category => category === word);
}

export function isKeyword(word: string): boolean {
  return !isCategory(word) && !stopWordSet.has(word);
}

/** Lists the phrases that identify a service: its whole name, each pair of its words and each unusual word. */
export function listNamePhrases(name: string): string[] {
  const words = parseBaseForms(name);
  const partialNames = [
    words.filter(word => !isCategory(word)),
    ...words.slice(1).map((_, index) => words.slice(index, index + 2)),
    ...parseTerms(words)
      .filter(term => !isCommonWord(term))
      .map(term => term.baseForms),
  ]
    .filter(part => !part.some(word => isNumber(word) || stopWordSet.has(word)))
    .map(part => part.join(' '))
    .filter(phrase => !conceptsByPhrase.has(phrase));
  return [words.join(' '), ...partialNames];
}

export function listAliases(name: string): string[] {
  return parseBaseForms(name).flatMap(
    word => aliasesByNameWord.get(word) ?? [],
  );
}
