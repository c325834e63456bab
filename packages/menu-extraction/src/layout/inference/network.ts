import type { GraphNode } from './graph';
import { applyLayer, type LinearLayer } from './linearLayer';

const NORMALIZATION_EPSILON = 1e-3;

/** A graph neural network with residual blocks. */
export interface Network {
  input: LinearLayer;
  /** In each block, every node sends a message along its edges and updates its state. */
  blocks: { message: LinearLayer; update: LinearLayer }[];
  output: LinearLayer;
}

export function addRectified(states: Float32Array, updates: Float32Array): void {
  for (let index = 0; index < states.length; index += 1)
    states[index]! += (updates[index]! + Math.abs(updates[index]!)) / 2;
}

/** Adds `factor` times `length` values of `source` to those of `target`. */
export function addScaledRange(
  target: Float32Array,
  targetStart: number,
  source: Float32Array,
  sourceStart: number,
  length: number,
  factor: number
): void {
  const end = (targetStart + length) | 0;
  let to = targetStart | 0;
  let from = sourceStart | 0;
  // V8 checks both arrays once per iteration, and unrolls no loop.
  for (; to + 3 < end; to += 4, from += 4) {
    target[to]! += factor * source[from]!;
    target[to + 1]! += factor * source[from + 1]!;
    target[to + 2]! += factor * source[from + 2]!;
    target[to + 3]! += factor * source[from + 3]!;
  }
  for (; to < end; to += 1, from += 1) target[to]! += factor * source[from]!;
}

/** Returns the mean product of `first` and `second` in the row of `width` values at `start`. */
export function getMeanProduct(
  first: Float32Array,
  second: Float32Array,
  start: number,
  width: number
): number {
  let sum = 0;
  for (let index = start; index < start + width; index += 1) sum += first[index]! * second[index]!;
  return sum / width;
}

/** Returns the inverse root mean square of a row of `states`. */
export function getNormalizationFactor(states: Float32Array, start: number, width: number): number {
  return 1 / Math.sqrt(getMeanProduct(states, states, start, width) + NORMALIZATION_EPSILON);
}

export function normalizeRows(states: Float32Array, width: number): Float32Array {
  const rows = new Float32Array(states.length);
  for (let start = 0; start < states.length; start += width)
    addScaledRange(rows, start, states, start, width, getNormalizationFactor(states, start, width));
  return rows;
}

/** Fills `rows` with each node's state, the messages of each relation, and the page's mean message. */
export function gatherMessages(
  nodes: readonly GraphNode[],
  states: Float32Array,
  messages: Float32Array,
  rows: Float32Array = new Float32Array(
    states.length + (nodes[0]!.relations.length + 1) * messages.length
  )
): Float32Array {
  const [stateWidth, width] = [states.length / nodes.length, (messages.length / nodes.length) | 0];
  const meanMessage = new Float32Array(width);
  for (let start = 0; start < messages.length; start += width)
    addScaledRange(meanMessage, 0, messages, start, width, 1 / nodes.length);
  let offset = 0;
  for (const [row, { relations }] of nodes.entries()) {
    rows.set(states.subarray(row * stateWidth, (row + 1) * stateWidth), offset);
    offset += stateWidth;
    for (const { indexes, weights } of relations) {
      for (let edge = 0; edge < indexes.length; edge += 1)
        addScaledRange(rows, offset, messages, indexes[edge]! * width, width, weights[edge]!);
      offset += width;
    }
    rows.set(meanMessage, offset);
    offset += width;
  }
  return rows;
}

export function applySoftmax(logits: Float32Array): number[] {
  let maxLogit = -Infinity;
  for (const logit of logits) maxLogit = Math.max(maxLogit, logit);
  const exponentials: number[] = [];
  for (const logit of logits) exponentials.push(Math.exp(logit - maxLogit));
  const total = exponentials.reduce((sum, value) => sum + value);
  return exponentials.map((value) => value / total);
}

/** Returns the probability of each class for each of `nodes`, whose scaled features are `inputs`. */
export function runNetwork(
  { input, blocks, output }: Network,
  nodes: readonly GraphNode[],
  inputs: Float32Array
): number[][] {
  const [rowCount, width, classCount] = [nodes.length, input.biases.length, output.biases.length];
  const states = new Float32Array(rowCount * width);
  addRectified(states, applyLayer(input, inputs, rowCount));
  for (const { message, update } of blocks) {
    const rows = normalizeRows(states, width);
    const contexts = gatherMessages(nodes, rows, applyLayer(message, rows, rowCount));
    addRectified(states, applyLayer(update, contexts, rowCount));
  }
  const logits = applyLayer(output, normalizeRows(states, width), rowCount);
  return nodes.map((_, row) =>
    applySoftmax(logits.subarray(row * classCount, (row + 1) * classCount))
  );
}
