import type { RecognizerOutput } from '../inference/recognizerPool';
import { listCandidates } from './candidates';

const BEAM_WIDTH = 20;
/** Hypotheses below this share of the best one's probability are dropped. */
const MIN_RELATIVE_PROBABILITY = 0.01;
/** The share of a run of one letter that counts as a double letter with an omitted blank. */
const MERGED_PAIR_WEIGHT = 0.05;

/** A sequence of base classes, without marks. */
interface Spelling {
  text: string;
  /** The step of each character of `text`. */
  steps: number[];
}

interface Hypothesis extends Spelling {
  probability: number;
  /** The part of `probability` from paths that end in a blank. */
  blankProbability: number;
}

function extendBeam(
  beam: readonly Hypothesis[],
  output: RecognizerOutput,
  step: number
): Hypothesis[] {
  const hypotheses = new Map<string, Hypothesis>();
  const addPath = (parent: Hypothesis, suffix: string, probability: number): Hypothesis => {
    const text = parent.text + suffix;
    const hypothesis = hypotheses.get(text) ?? {
      text,
      steps: suffix ? [...parent.steps, step] : parent.steps,
      probability: 0,
      blankProbability: 0,
    };
    hypothesis.probability += probability;
    hypotheses.set(text, hypothesis);
    return hypothesis;
  };
  const candidates = listCandidates(output, 'base', step);
  for (const parent of beam) {
    for (const { text, probability } of candidates) {
      const pathProbability = parent.probability * probability;
      if (text.trim() === '')
        addPath(parent, '', pathProbability).blankProbability += pathProbability;
      else if (parent.text.endsWith(text)) {
        const runProbability = (parent.probability - parent.blankProbability) * probability;
        addPath(parent, '', runProbability);
        addPath(parent, text, pathProbability - (1 - MERGED_PAIR_WEIGHT) * runProbability);
      } else addPath(parent, text, pathProbability);
    }
  }
  const sortedHypotheses = [...hypotheses.values()].sort(
    (first, second) => second.probability - first.probability
  );
  const minProbability = MIN_RELATIVE_PROBABILITY * (sortedHypotheses[0]?.probability ?? 0);
  return sortedHypotheses
    .slice(0, BEAM_WIDTH)
    .filter(({ probability }) => probability >= minProbability);
}

/** Returns the plausible spellings of one word by CTC prefix beam search, from the most probable. */
export function searchSpellings(
  output: RecognizerOutput,
  firstStep: number,
  lastStep: number
): Spelling[] {
  let beam: Hypothesis[] = [{ text: '', steps: [], probability: 1, blankProbability: 1 }];
  for (let step = firstStep; step <= lastStep; step++) beam = extendBeam(beam, output, step);
  return beam;
}
