import { calculateMean } from '../../collections';
import type { GraphNode } from './graph';
import { type InputScaling, scaleInputs } from './inputScaling';
import { applySoftmax, type Network, runNetwork } from './network';
import { predictTreeLogits, type TreeEnsemble } from './treeEnsemble';

const TREE_SHARE = 0.45;

/** Networks can misread a whole unfamiliar page with confidence. Trees, which see one node, temper that. */
export interface Classifier {
  scaling: InputScaling;
  networks: Network[];
  trees?: TreeEnsemble;
}

/** Returns the probability of each class for each of `nodes`, which are those of one page. */
export function predictClasses(
  { scaling, networks, trees }: Classifier,
  nodes: readonly GraphNode[]
): number[][] {
  if (nodes.length === 0) return [];
  const inputs = scaleInputs(scaling, nodes);
  const predictions = networks.map((network) => runNetwork(network, nodes, inputs));
  return nodes.map(({ features }, row) => {
    const treeProbabilities = trees && applySoftmax(predictTreeLogits(trees, features));
    return predictions[0]![row]!.map((_, label) => {
      const probability = calculateMean(predictions, (rows) => rows[row]![label]!);
      return (
        (1 - TREE_SHARE) * probability + TREE_SHARE * (treeProbabilities?.[label] ?? probability)
      );
    });
  });
}

/** Adds to each of `candidates` the probability that the two-class `classifier` accepts it. */
export function scoreCandidates<Candidate extends GraphNode>(
  classifier: Classifier,
  candidates: Candidate[]
) {
  const rows = predictClasses(classifier, candidates);
  return candidates.map((candidate, index) => ({
    probability: rows[index]?.[1] ?? 0,
    ...candidate,
  }));
}
