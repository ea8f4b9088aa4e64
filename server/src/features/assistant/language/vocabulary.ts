import { everydayWords, stopWords } from '../data/commonWords';
import examplePhrases from '../data/examplePhrases.json' with { type: 'json' };
import { generalConcepts } from '../data/generalConcepts';
import { medicalConcepts } from '../data/medicalConcepts';
import { serviceConcepts } from '../data/serviceConcepts';
import { synonyms } from '../data/synonyms';
import { topicConcepts } from '../data/topicConcepts';
import { visitConcepts } from '../data/visitConcepts';

export const phrasesByConcept = {
  ...generalConcepts,
  ...medicalConcepts,
  ...serviceConcepts,
  ...topicConcepts,
  ...visitConcepts,
};
export type Concept = keyof typeof phrasesByConcept;

/** The concepts that make a question medical by themselves. */
export const MEDICAL_CONCEPTS: Concept[] = [
  'condition',
  'emergency',
  'medication',
  'symptom',
];

export function splitList(commaSeparatedList: string): string[] {
  return commaSeparatedList.split(/,\s+/);
}

function invertLists<Key extends string>(
  listsByKey: Record<Key, string>,
): Map<string, Key> {
  return new Map(
    (Object.keys(listsByKey) as Key[]).flatMap(key =>
      splitList(listsByKey[key]).map(item => [item, key] as const),
    ),
  );
}

export const conceptsByPhrase = invertLists(phrasesByConcept);
export const standardWordingBySynonym = invertLists(synonyms);
export const stopWordSet = new Set(splitList(stopWords));
export const everydayWordSet = new Set(splitList(everydayWords));

/** Every word of the data files, repeated as often as it occurs there. None is corrected, so an example phrase must have no typos. */
export const vocabularyWords = [
  ...conceptsByPhrase.keys(),
  ...standardWordingBySynonym.keys(),
  ...stopWordSet,
  ...everydayWordSet,
  ...Object.values(examplePhrases).flat(),
].flatMap(phrase => phrase.match(/[a-z]+/g) ?? []);
