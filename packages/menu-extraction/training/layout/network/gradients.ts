import type { GraphNode } from '../../../src/layout/inference/graph';
import {
  addScaledRange,
  applySoftmax,
  getMeanProduct,
  getNormalizationFactor,
} from '../../../src/layout/inference/network';

/** Returns the gradients of the `updates` of `addRectified`, given those of its states. */
export function backpropagateRectifier(
  gradients: Float32Array,
  updates: Float32Array
): Float32Array {
  const updateGradients = new Float32Array(gradients.length);
  for (let index = 0; index < gradients.length; index += 1)
    updateGradients[index] = gradients[index]! * Number(updates[index]! > 0);
  return updateGradients;
}

/** Adds to `stateGradients` what the `gradients` of `normalizeRows(states, width)` contribute. */
export function backpropagateNormalization(
  gradients: Float32Array,
  states: Float32Array,
  width: number,
  stateGradients: Float32Array
): void {
  for (let start = 0; start < states.length; start += width) {
    const factor = getNormalizationFactor(states, start, width);
    const projection = getMeanProduct(gradients, states, start, width);
    addScaledRange(stateGradients, start, gradients, start, width, factor);
    addScaledRange(
      stateGradients,
      start,
      states,
      start,
      width,
      -projection * factor * factor * factor
    );
  }
}

/** Distributes the `gradients` of the rows of `gatherMessages` to its states and messages. */
export function backpropagateMessages(
  nodes: readonly GraphNode[],
  stateGradients: Float32Array,
  messageGradients: Float32Array,
  gradients: Float32Array
): void {
  const stateWidth = (stateGradients.length / nodes.length) | 0;
  const width = (messageGradients.length / nodes.length) | 0;
  const meanGradients = new Float32Array(width);
  let offset = 0;
  for (const [row, { relations }] of nodes.entries()) {
    stateGradients.set(gradients.subarray(offset, offset + stateWidth), row * stateWidth);
    offset += stateWidth;
    for (const { indexes, weights } of relations) {
      for (let edge = 0; edge < indexes.length; edge += 1)
        addScaledRange(
          messageGradients,
          indexes[edge]! * width,
          gradients,
          offset,
          width,
          weights[edge]!
        );
      offset += width;
    }
    addScaledRange(meanGradients, 0, gradients, offset, width, 1 / nodes.length);
    offset += width;
  }
  for (let start = 0; start < messageGradients.length; start += width)
    addScaledRange(messageGradients, start, meanGradients, 0, width, 1);
}

/** Returns the gradients of `logits` for the negative log probability of `allowedClasses`. */
export function calculateLossGradients(
  logits: Float32Array,
  allowedClasses: readonly number[]
): number[] {
  const targets = applySoftmax(
    logits.map((logit, label) => (allowedClasses.includes(label) ? logit : -Infinity))
  );
  return applySoftmax(logits).map((probability, label) => probability - targets[label]!);
}
