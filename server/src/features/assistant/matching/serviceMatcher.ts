import MiniSearch from 'minisearch';
import type { MenuService } from '../assistant';
import { isServiceTerm, type Term } from '../language/terms';
import { stopWordSet } from '../language/vocabulary';
import {
  isCategory,
  isKeyword,
  listAliases,
  listNamePhrases,
  parseBaseForms,
} from './serviceNames';

const SEARCH_FIELDS = ['name', 'category', 'description', 'aliases'];

export interface ServiceMatch {
  /** The services that the question names. */
  named: MenuService[];
  /** The services of the categories that it mentions, as in "my lashes". */
  inCategory: MenuService[];
  /** Whether it names a treatment that is not on the menu. */
  hasUnlistedTreatment: boolean;
}

export interface ServiceMatcher {
  /** The phrases by which a question can name a service of this menu. */
  menuPhrases: Set<string>;
  matchServices(terms: Term[]): ServiceMatch;
}

export function createServiceMatcher(services: MenuService[]): ServiceMatcher {
  const menuPhrases = new Set(
    services.flatMap(service => listNamePhrases(service.name)),
  );
  const menu = services.map(service => ({
    service,
    nameWords: parseBaseForms(service.name).filter(
      word => !stopWordSet.has(word),
    ),
  }));
  const index = new MiniSearch({
    fields: SEARCH_FIELDS,
    tokenize: parseBaseForms,
    searchOptions: { combineWith: 'AND', tokenize: query => query.split(' ') },
  });
  index.addAll(
    services.map(service => ({
      ...service,
      aliases: listAliases(service.name).join(' '),
    })),
  );

  /** Returns each run of adjacent service words, such as "brow tint" in "a brow tint and a lift". */
  function listMentions(terms: Term[]): string[][] {
    const mentions: string[][] = [[]];
    for (const term of terms) {
      if (isServiceTerm(term) || menuPhrases.has(term.baseForms.join(' '))) {
        mentions
          .at(-1)
          ?.push(...term.baseForms.filter(word => !stopWordSet.has(word)));
      } else {
        mentions.push([]);
      }
    }
    return mentions.filter(words => words.some(isKeyword));
  }

  /** Finds the services that have all of `words`, and keeps those whose names the question states best. */
  function searchMenu(
    words: string[],
    fields: string[],
    questionWords: string[],
  ): MenuService[] {
    const isStated = (word: string): boolean => questionWords.includes(word);
    const results = index.search(words.join(' '), { fields });
    const serviceIds = new Set(results.map(result => result.id));
    const candidates = menu
      .filter(({ service }) => serviceIds.has(service.id))
      .map(({ service, nameWords }) => ({
        service,
        score:
          nameWords.filter(isKeyword).filter(isStated).length +
          Number(nameWords.every(isStated)),
      }));
    const maxScore = Math.max(...candidates.map(({ score }) => score));
    return candidates
      .filter(({ score }) => score === maxScore)
      .map(({ service }) => service);
  }

  function matchServices(terms: Term[]): ServiceMatch {
    const questionWords = terms.flatMap(term => term.baseForms);
    const categories = questionWords.filter(isCategory);
    const searchNames = (words: string[]): MenuService[] =>
      searchMenu(words, ['name', 'category'], questionWords);

    /** A mention that is no service's name may be a list without commas, such as "classic hybrid volume". */
    function resolveMention(words: string[]): MenuService[][] {
      const matches = [[...words, ...categories], words]
        .map(searchNames)
        .find(candidates => candidates.length > 0);
      if (matches) {
        return [matches];
      }
      const keywords = words.filter(isKeyword);
      return keywords.length > 1
        ? keywords.flatMap(keyword =>
            resolveMention([keyword, ...words.filter(isCategory)]),
          )
        : [searchMenu(words, SEARCH_FIELDS, questionWords)];
    }

    const mentions = listMentions(terms);
    const combinedServices = searchNames([...mentions.flat(), ...categories]);
    const matchLists =
      mentions.length > 0 && combinedServices.length > 0
        ? [combinedServices]
        : mentions.flatMap(resolveMention);
    return {
      named: [...new Set(matchLists.flat())],
      inCategory: services.filter(({ category }) =>
        categories.includes(category),
      ),
      hasUnlistedTreatment: matchLists.some(matches => matches.length === 0),
    };
  }

  return { menuPhrases, matchServices };
}
