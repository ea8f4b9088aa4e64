import { type Intent, intentSchema } from '@featherline/contract/chat';
import examplePhrases from '../data/examplePhrases.json' with { type: 'json' };
import { countOccurrences } from '../language/countOccurrences';
import { hasConcept, parseTerms, type Term } from '../language/terms';
import { parseWords } from '../language/words';
import { extractFeatures } from './features';
import { type Prediction, trainClassifier } from './logisticRegression';
import { isMedicalQuestion } from './medicalRule';
import { listTrailingRequests } from './requests';
import { isUnrelatedQuestion } from './subject';

const MIN_PROBABILITY = 0.2;
const MIN_TRAILING_REQUEST_PROBABILITY = 0.7;
const MIN_FAMILIAR_WORD_COUNT = 3;

export type IntentClassifier = (terms: Term[]) => Intent;

function getProbability(
  predictions: Prediction<Intent>[],
  intent: Intent,
): number {
  return predictions.find(({ label }) => label === intent)?.probability ?? 0;
}

/** Returns the likeliest intent, unless it is below `minProbability` or `terms` may be unrelated to the studio. */
function selectIntent(
  terms: Term[],
  predictions: Prediction<Intent>[],
  minProbability: number,
): Intent | undefined {
  const { label, probability } = predictions
    .filter(prediction => prediction.label !== 'out_of_scope')
    .reduce((first, second) =>
      second.probability > first.probability ? second : first,
    );
  const isUnrelated = isUnrelatedQuestion(
    terms,
    getProbability(predictions, 'out_of_scope'),
  );
  return isUnrelated || probability < minProbability ? undefined : label;
}

/** Trains on the example phrases. A question that fits no intent well is `out_of_scope`, unless it mentions brows or lashes. */
export function createIntentClassifier(): IntentClassifier {
  const examples = intentSchema.options.flatMap(intent =>
    examplePhrases[intent].map(phrase => ({
      intent,
      terms: parseTerms(parseWords(phrase)),
    })),
  );

  // A rare word stays unfamiliar, which teaches how often each intent has a word never seen before.
  const wordCounts = countOccurrences(
    examples
      .filter(example => example.intent !== 'out_of_scope')
      .flatMap(example => example.terms.flatMap(term => term.baseForms)),
  );
  const familiarWords = new Set(
    [...wordCounts].flatMap(([word, count]) =>
      count >= MIN_FAMILIAR_WORD_COUNT ? word : [],
    ),
  );

  const predictIntents = trainClassifier(
    intentSchema.options,
    examples.map(({ intent, terms }) => ({ label: intent, input: terms })),
    terms => extractFeatures(terms, familiarWords),
  );

  /** Classifies "My flight is at 6, so how long is a lift?" by its last clause. */
  function classifyTrailingRequest(terms: Term[]): Intent | undefined {
    return listTrailingRequests(terms)
      .map(request =>
        selectIntent(
          request,
          predictIntents(request),
          MIN_TRAILING_REQUEST_PROBABILITY,
        ),
      )
      .find(intent => intent !== undefined);
  }

  return terms => {
    if (terms.length === 0) {
      return 'out_of_scope';
    }
    const predictions = predictIntents(terms);
    if (isMedicalQuestion(terms, getProbability(predictions, 'medical'))) {
      return 'medical';
    }
    return (
      selectIntent(terms, predictions, MIN_PROBABILITY) ??
      classifyTrailingRequest(terms) ??
      (hasConcept(terms, 'category') ? 'service_info' : 'out_of_scope')
    );
  };
}
