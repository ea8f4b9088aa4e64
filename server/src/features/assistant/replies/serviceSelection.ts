import type { AssistantContext, MenuService } from '../assistant';
import { hasConcept, hasWord } from '../language/terms';
import type { Question } from './reply';

const WHOLE_MENU_WORDS = [
  'list',
  'menu',
  'prices',
  'rates',
  'services',
  'treatments',
];

/** Returns the services that the question names or, when it names none, those just discussed. */
export function selectDiscussedServices(
  { terms, serviceMatch }: Question,
  { catalog, previousTopic }: AssistantContext,
): MenuService[] {
  if (
    serviceMatch.named.length > 0 ||
    serviceMatch.hasUnlistedTreatment ||
    terms.some(term => WHOLE_MENU_WORDS.includes(term.text))
  ) {
    return serviceMatch.named;
  }
  const isJustDiscussed = ({ id }: MenuService): boolean =>
    previousTopic?.serviceIds.includes(id) ?? false;
  if (!hasConcept(terms, 'category')) {
    return catalog.services.filter(isJustDiscussed);
  }
  // "Can I wet my lashes?" continues the topic, while "How much are lashes?" starts a wider one.
  return hasWord(terms, 'my')
    ? serviceMatch.inCategory.filter(isJustDiscussed)
    : [];
}

/** Returns the category that the question mentions, or else the whole menu. */
export function selectMenuSection(
  { serviceMatch }: Question,
  { catalog }: AssistantContext,
): MenuService[] {
  return serviceMatch.inCategory.length > 0
    ? serviceMatch.inCategory
    : catalog.services;
}
