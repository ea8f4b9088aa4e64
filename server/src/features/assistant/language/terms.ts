import { topicConcepts } from '../data/topicConcepts';
import { getBaseForm } from './baseForms';
import {
  type Concept,
  conceptsByPhrase,
  everydayWordSet,
  stopWordSet,
} from './vocabulary';

const MAX_PHRASE_WORD_COUNT = 6;

/** One word, or a phrase that the vocabulary lists. */
export interface Term {
  text: string;
  baseForms: string[];
  concept: Concept | undefined;
}

/** Groups `words` into the longest phrases that have a concept. Each of `menuPhrases` counts as a treatment. */
export function parseTerms(words: string[], menuPhrases?: Set<string>): Term[] {
  const wordBaseForms = words.map(getBaseForm);

  function readTerm(start: number, wordCount: number): Term {
    const text = words.slice(start, start + wordCount).join(' ');
    const baseForms = wordBaseForms.slice(start, start + wordCount);
    const basePhrase = baseForms.join(' ');
    const concept =
      conceptsByPhrase.get(text) ??
      conceptsByPhrase.get(basePhrase) ??
      (menuPhrases?.has(basePhrase) ? 'treatment' : undefined);
    return concept || wordCount === 1
      ? { text, baseForms, concept }
      : readTerm(start, wordCount - 1);
  }

  const terms: Term[] = [];
  for (let start = 0; start < words.length;) {
    const term = readTerm(
      start,
      Math.min(MAX_PHRASE_WORD_COUNT, words.length - start),
    );
    terms.push(term);
    start += term.baseForms.length;
  }
  return terms;
}

export function hasConcept(terms: Term[], ...concepts: Concept[]): boolean {
  return terms.some(({ concept }) => concept && concepts.includes(concept));
}

export function hasWord(terms: Term[], ...baseForms: string[]): boolean {
  return terms.some(term =>
    term.baseForms.some(baseForm => baseForms.includes(baseForm)),
  );
}

export function isServiceTerm({ concept }: Term): boolean {
  return concept === 'treatment' || concept === 'category';
}

export function isStopWord(term: Term): boolean {
  return isListed(term, stopWordSet);
}

export function isCommonWord(term: Term): boolean {
  return isStopWord(term) || isListed(term, everydayWordSet);
}

/** Whether the term is about something that only an FAQ entry can answer, such as parking. */
export function isFaqTopic({ concept }: Term): boolean {
  return concept !== undefined && concept in topicConcepts;
}

export function isListed(
  { text, baseForms }: Term,
  phrases: Set<string>,
): boolean {
  return phrases.has(text) || phrases.has(baseForms.join(' '));
}
