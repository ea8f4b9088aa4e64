const EPOCH_COUNT = 12;
const INITIAL_LEARNING_RATE = 0.3;
/** Each epoch hides every fourth feature of an example, so that no label depends on one feature alone. */
const DROPOUT_INTERVAL = 4;
/** An example whose label is this probable would barely change the weights, so it is skipped. */
const LEARNED_PROBABILITY = 0.98;

/** The value of each feature that a text has. */
export type Features = Map<string, number>;

export interface Example<Label, Input> {
  label: Label;
  input: Input;
}

export interface Prediction<Label> {
  label: Label;
  probability: number;
}

/** One feature of a text. Its weights, one for each label, start at `offset` in the model's weights. */
interface IndexedFeature {
  value: number;
  offset: number;
}

function computeProbabilities(
  features: IndexedFeature[],
  weights: Float32Array,
  labelCount: number,
): number[] {
  const scores: number[] = [];
  for (let index = 0; index < labelCount; index++) {
    let score = 0;
    for (const { value, offset } of features) {
      score += value * (weights[offset + index] ?? 0);
    }
    scores.push(score);
  }
  const maxScore = Math.max(...scores);
  const odds = scores.map(score => Math.exp(score - maxScore));
  const totalOdds = odds.reduce((sum, value) => sum + value);
  return odds.map(value => value / totalOdds);
}

function updateWeights(
  features: IndexedFeature[],
  weights: Float32Array,
  steps: number[],
): void {
  for (const { value, offset } of features) {
    for (let index = 0; index < steps.length; index++) {
      weights[offset + index] =
        (weights[offset + index] ?? 0) + value * (steps[index] ?? 0);
    }
  }
}

/** Mixes the labels, which gradient descent needs, in an order that is the same on every start. */
function shuffleDeterministically<Item>(items: Item[]): Item[] {
  return items
    .map((item, index) => ({ item, sortKey: (index * Math.SQRT2) % 1 }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

/** Trains a multinomial logistic regression by stochastic gradient descent. */
export function trainClassifier<Label, Input>(
  labels: readonly Label[],
  examples: Example<Label, Input>[],
  extractFeatures: (input: Input) => Features,
): (input: Input) => Prediction<Label>[] {
  const offsetsByFeature = new Map<string, number>();

  function indexFeatures(features: Features): IndexedFeature[] {
    const indexedFeatures: IndexedFeature[] = [];
    features.forEach((value, name) => {
      const offset = offsetsByFeature.get(name);
      if (offset !== undefined) {
        indexedFeatures.push({ value, offset });
      }
    });
    return indexedFeatures;
  }

  const trainingSet = shuffleDeterministically(
    examples.map(({ label, input }) => {
      const features = extractFeatures(input);
      for (const name of features.keys()) {
        if (!offsetsByFeature.has(name)) {
          offsetsByFeature.set(name, offsetsByFeature.size * labels.length);
        }
      }
      return {
        labelIndex: labels.indexOf(label),
        features: indexFeatures(features),
      };
    }),
  );
  const weights = new Float32Array(offsetsByFeature.size * labels.length);
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    const learningRate = INITIAL_LEARNING_RATE * (1 - epoch / EPOCH_COUNT);
    for (const { labelIndex, features } of trainingSet) {
      const visibleFeatures = features.filter(
        (_, index) => (index + epoch) % DROPOUT_INTERVAL !== 0,
      );
      const probabilities = computeProbabilities(
        visibleFeatures,
        weights,
        labels.length,
      );
      if ((probabilities[labelIndex] ?? 0) >= LEARNED_PROBABILITY) {
        continue;
      }
      const steps = probabilities.map(
        (probability, index) =>
          learningRate * (Number(index === labelIndex) - probability),
      );
      updateWeights(visibleFeatures, weights, steps);
    }
  }

  return input => {
    const probabilities = computeProbabilities(
      indexFeatures(extractFeatures(input)),
      weights,
      labels.length,
    );
    return labels.map((label, index) => ({
      label,
      probability: probabilities[index] ?? 0,
    }));
  };
}
