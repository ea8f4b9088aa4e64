import type { Intent } from '@featherline/contract/chat';
import type { FaqEntryDetails } from '@featherline/contract/faq';
import MiniSearch from 'minisearch';
import { isFaqTopic, type Term } from '../language/terms';
import type { Concept } from '../language/vocabulary';
import {
  computeCoverage,
  listKeywords,
  listMainKeywords,
  computeKeywordWeights,
  type WeightsByKeyword,
} from './keywords';

const MIN_SIMILARITY = 0.55;
const MIN_UNRECOGNIZED_QUESTION_COVERAGE = 0.85;
const MIN_ENTRY_COVERAGE_OVER_LIVE_DATA = 0.9;

const LIVE_DATA_INTENTS: Intent[] = [
  'book_appointment',
  'duration',
  'hours',
  'list_appointments',
  'price',
  'reschedule_or_cancel',
  'rewards',
];

export type FaqMatcher = (
  terms: Term[],
  intent: Intent,
) => FaqEntryDetails | undefined;

function listConceptKeywords(terms: Term[], concept: Concept): string[] {
  return terms.filter(term => term.concept === concept).flatMap(listKeywords);
}

/** Whether `keywords` has one of `candidates`, or there are no candidates. */
function hasAnyOf(keywords: WeightsByKeyword, candidates: string[]): boolean {
  return (
    candidates.length === 0 ||
    candidates.some(candidate => keywords.has(candidate))
  );
}

/** Returns a function that finds the entry most like a client's question, if any is close enough. */
export function createFaqMatcher(
  faqEntries: FaqEntryDetails[],
  parseQuestion: (text: string) => Term[],
): FaqMatcher {
  const documents = faqEntries.map(entry => {
    const terms = parseQuestion(entry.question);
    return {
      entry,
      keywords: computeKeywordWeights(terms),
      mainKeywords: listMainKeywords(terms),
      treatments: listConceptKeywords(terms, 'treatment'),
    };
  });
  const index = new MiniSearch({
    fields: ['text'],
    tokenize: text => text.split(' '),
  });
  index.addAll(
    documents.map(({ keywords }, id) => ({
      id,
      text: [...keywords.keys()].join(' '),
    })),
  );

  return (terms, intent) => {
    const keywords = computeKeywordWeights(terms);
    const namesTreatment = listConceptKeywords(terms, 'treatment').length > 0;
    const unrelatedKeywords = listConceptKeywords(terms, 'unrelated');
    // "Can dogs eat grapes?" is not "Are dogs allowed?", and "How much is a tint?" is not "How much is a tint for students?".
    const minQuestionCoverage =
      intent === 'out_of_scope' ? MIN_UNRECOGNIZED_QUESTION_COVERAGE : 0;
    const minEntryCoverage =
      LIVE_DATA_INTENTS.includes(intent) && !terms.some(isFaqTopic)
        ? MIN_ENTRY_COVERAGE_OVER_LIVE_DATA
        : 0;

    function computeSimilarity(entryKeywords: WeightsByKeyword): number {
      const questionCoverage = computeCoverage(keywords, entryKeywords);
      const entryCoverage = computeCoverage(entryKeywords, keywords);
      return questionCoverage >= minQuestionCoverage &&
        entryCoverage >= minEntryCoverage
        ? Math.sqrt(questionCoverage * entryCoverage)
        : 0;
    }

    const [bestMatch] = index
      .search([...keywords.keys()].join(' '))
      .flatMap(result => documents[result.id] ?? [])
      .filter(
        document =>
          hasAnyOf(keywords, document.mainKeywords) &&
          hasAnyOf(document.keywords, unrelatedKeywords) &&
          (!namesTreatment || hasAnyOf(keywords, document.treatments)),
      )
      .map(document => ({
        entry: document.entry,
        similarity: computeSimilarity(document.keywords),
      }))
      .filter(({ similarity }) => similarity >= MIN_SIMILARITY)
      .sort((first, second) => second.similarity - first.similarity);
    return bestMatch?.entry;
  };
}
