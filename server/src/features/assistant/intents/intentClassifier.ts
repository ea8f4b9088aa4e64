import { type Intent, intentSchema } from '@featherline/contract/chat';
import examplePhrases from '../data/examplePhrases.json' with { type: 'json' };
import { countOccurrences } from '../language/countOccurrences';
import { hasConcept, parseTerms, type Term } from '../language/terms';
import { parseWords } from '../language/words';
import { extractFeatures } from './features';
import { trainClassifier } from './logisticRegression';
import { isMedicalQuestion } from './medicalRule';

const MIN_PROBABILITY = 0.2;

export type IntentClassifier = (terms: Term[]) => Intent;

/** Trains on the example phrases. A question that fits no intent well is `out_of_scope`, unless it mentions brows or lashes. */
export function createIntentClassifier(): IntentClassifier {
  const examples = intentSchema.options.flatMap(intent =>
    examplePhrases[intent].map(phrase => ({
      intent,
      terms: parseTerms(parseWords(phrase)),
    })),
  );

  // A word of one example stays unfamiliar, which teaches how often each intent has a word never seen before.
  const wordCounts = countOccurrences(
    examples
      .filter(example => example.intent !== 'out_of_scope')
      .flatMap(example => example.terms.flatMap(term => term.baseForms)),
  );
  const familiarWords = new Set(
    [...wordCounts].flatMap(([word, count]) => (count > 1 ? word : [])),
  );

  const predictIntents = trainClassifier(
    intentSchema.options,
    examples.map(({ intent, terms }) => ({
      label: intent,
      features: extractFeatures(terms, familiarWords),
    })),
  );

  return terms => {
    const predictions = predictIntents(extractFeatures(terms, familiarWords));
    const medical = predictions.find(({ label }) => label === 'medical');
    if (isMedicalQuestion(terms, medical?.probability ?? 0)) {
      return 'medical';
    }
    const best = predictions.reduce((first, second) =>
      second.probability > first.probability ? second : first,
    );
    if (best.label !== 'out_of_scope' && best.probability >= MIN_PROBABILITY) {
      return best.label;
    }
    return hasConcept(terms, 'category') ? 'service_info' : 'out_of_scope';
  };
}
