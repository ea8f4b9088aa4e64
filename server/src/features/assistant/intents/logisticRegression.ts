const EPOCH_COUNT = 12;
const INITIAL_LEARNING_RATE = 0.2;
/** Each epoch hides every fourth feature of an example, so that no label depends on one feature alone. */
const DROPOUT_INTERVAL = 4;

/** The value of each feature that a text has. */
export type Features = Map<string, number>;

export interface Example<Label> {
  label: Label;
  features: Features;
}

export interface Prediction<Label> {
  label: Label;
  probability: number;
}

/** One feature of a text, with its weight for each label. */
interface WeightedFeature {
  value: number;
  weights: number[];
}

/** Adds `scale` times `source` to `target`. */
function addScaled(target: number[], source: number[], scale: number): void {
  for (let index = 0; index < target.length; index++) {
    target[index] = (target[index] ?? 0) + scale * (source[index] ?? 0);
  }
}

function computeProbabilities(
  features: WeightedFeature[],
  labelCount: number,
): number[] {
  const scores = new Array<number>(labelCount).fill(0);
  for (const { value, weights } of features) {
    addScaled(scores, weights, value);
  }
  const maxScore = Math.max(...scores);
  const odds = scores.map(score => Math.exp(score - maxScore));
  const totalOdds = odds.reduce((sum, value) => sum + value);
  return odds.map(value => value / totalOdds);
}

/** Mixes the labels, which gradient descent needs, in an order that is the same on every start. */
function shuffleDeterministically<Item>(items: Item[]): Item[] {
  return items
    .map((item, index) => ({ item, sortKey: (index * Math.SQRT2) % 1 }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

/** Trains a multinomial logistic regression by stochastic gradient descent. */
export function trainClassifier<Label>(
  labels: readonly Label[],
  examples: Example<Label>[],
): (features: Features) => Prediction<Label>[] {
  const featureNames = new Set(
    examples.flatMap(example => [...example.features.keys()]),
  );
  const weightsByFeature = new Map(
    [...featureNames].map(name => [name, labels.map(() => 0)]),
  );

  function attachWeights(features: Features): WeightedFeature[] {
    return [...features].flatMap(([name, value]) => {
      const weights = weightsByFeature.get(name);
      return weights ? { value, weights } : [];
    });
  }

  const trainingSet = shuffleDeterministically(examples).map(example => ({
    label: example.label,
    features: attachWeights(example.features),
  }));
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    const learningRate = INITIAL_LEARNING_RATE * (1 - epoch / EPOCH_COUNT);
    for (const { label, features } of trainingSet) {
      const visibleFeatures = features.filter(
        (_, index) => (index + epoch) % DROPOUT_INTERVAL !== 0,
      );
      const errors = computeProbabilities(visibleFeatures, labels.length).map(
        (probability, index) => probability - Number(labels[index] === label),
      );
      for (const { value, weights } of visibleFeatures) {
        addScaled(weights, errors, -learningRate * value);
      }
    }
  }

  return features => {
    const probabilities = computeProbabilities(
      attachWeights(features),
      labels.length,
    );
    return labels.map((label, index) => ({
      label,
      probability: probabilities[index] ?? 0,
    }));
  };
}
