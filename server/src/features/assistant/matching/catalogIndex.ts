import type { Catalog } from '../assistant';
import { createSpellingCorrector } from '../language/spelling';
import { parseTerms, type Term } from '../language/terms';
import { parseWords, splitWords } from '../language/words';
import { createFaqMatcher, type FaqMatcher } from './faqMatcher';
import { createServiceMatcher, type ServiceMatch } from './serviceMatcher';

export interface CatalogIndex {
  /** Reads a question with the words of this studio's menu and FAQ added to the vocabulary. */
  parseQuestion(text: string): Term[];
  matchServices(terms: Term[]): ServiceMatch;
  matchFaqEntry: FaqMatcher;
}

export function createCatalogIndex({
  services,
  faqEntries,
}: Catalog): CatalogIndex {
  const { menuPhrases, matchServices } = createServiceMatcher(services);
  const correctSpelling = createSpellingCorrector(
    [
      ...services.map(service => service.name),
      ...faqEntries.map(entry => entry.question),
    ].flatMap(splitWords),
  );

  function parseQuestion(text: string): Term[] {
    return parseTerms(parseWords(text, correctSpelling), menuPhrases);
  }

  return {
    parseQuestion,
    matchServices,
    matchFaqEntry: createFaqMatcher(faqEntries, parseQuestion),
  };
}
