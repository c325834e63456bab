import { calculateMean } from '../../collections';
import type { RecognizerOutput } from '../inference/recognizerPool';
import { type Candidate, listBaseRows } from '../recognition/candidates';
import { calculateTextProbability, getProbability } from '../recognition/scoreWords';
import type { Span } from '../style/inkMask';

const BEAM_WIDTH = 12;
/** Hypotheses whose score is this far below the best one's are dropped. */
const MAX_SCORE_DEFICIT = 8;
/** The share of a run of one letter that counts as a double letter with an omitted blank. */
const MERGED_PAIR_WEIGHT = 0.05;

/** What the context says of a spelling's first characters. */
export interface Prior {
  /** A natural logarithm, which is added to that of the recognizer's probability. */
  score: number;
  /** Returns the prior after the base class `text`, or after the last character for "". */
  append: (text: string) => Prior;
}

/** A sequence of base classes, without marks. */
export interface Spelling {
  text: string;
  /** The step in `output` of each character of `text`. */
  steps: number[];
  output: RecognizerOutput;
  /** The probability that `output` gives `text`. */
  probability: number;
  score: number;
}

interface Hypothesis extends Pick<Spelling, 'text' | 'steps' | 'probability'> {
  /** The part of `probability` from paths that end in a blank. */
  blankProbability: number;
  prior: Prior;
}

function getScore({ probability, prior }: Hypothesis): number {
  return Math.log(probability) + prior.score;
}

function pruneBeam(hypotheses: Hypothesis[]): Hypothesis[] {
  hypotheses.sort((first, second) => getScore(second) - getScore(first));
  return hypotheses
    .slice(0, BEAM_WIDTH)
    .filter((hypothesis) => getScore(hypothesis) > getScore(hypotheses[0]!) - MAX_SCORE_DEFICIT);
}

function extendBeam(beam: Hypothesis[], row: Candidate[], step: number): Hypothesis[] {
  if (row.length === 0) return beam;
  const hypotheses = new Map(
    beam.map((parent) => [parent.text, { ...parent, probability: 0, blankProbability: 0 }])
  );
  const minScore = getScore(beam[0]!) + Math.log(row[0]!.probability) - MAX_SCORE_DEFICIT;
  for (const parent of beam) {
    const unchanged = hypotheses.get(parent.text)!;
    for (const { text, probability } of row) {
      let pathProbability = parent.probability * probability;
      if (text === '' || (text === ' ' && (parent.text === '' || parent.text.endsWith(' ')))) {
        unchanged.probability += pathProbability;
        unchanged.blankProbability += pathProbability;
        continue;
      }
      if (parent.text.endsWith(text)) {
        const runProbability = (parent.probability - parent.blankProbability) * probability;
        unchanged.probability += runProbability;
        pathProbability -= (1 - MERGED_PAIR_WEIGHT) * runProbability;
      }
      const child = hypotheses.get(parent.text + text);
      if (child) child.probability += pathProbability;
      else if (Math.log(pathProbability) + parent.prior.score > minScore) {
        hypotheses.set(parent.text + text, {
          text: parent.text + text,
          steps: [...parent.steps, step],
          probability: pathProbability,
          blankProbability: 0,
          prior: parent.prior.append(text),
        });
      }
      // A glyph's position is that of its most probable path, not of its first faint one.
      if (child && 2 * pathProbability > child.probability) child.steps = [...parent.steps, step];
    }
  }
  return pruneBeam([...hypotheses.values()]);
}

function searchRows(rows: readonly Candidate[][], prior: Prior): Hypothesis[] {
  const beam = rows.reduce<Hypothesis[]>(extendBeam, [
    { text: '', steps: [], probability: 1, blankProbability: 1, prior },
  ]);
  return pruneBeam(beam.map((last) => ({ ...last, prior: last.prior.append('') })));
}

/** Moves each step of `hypothesis` to the most probable row of its glyph, which has its marks. */
function findPeakSteps({ text, steps }: Hypothesis, rows: readonly Candidate[][]): number[] {
  return steps.map((step, index) => {
    const getBaseProbability = (row: number) => getProbability(rows[row]!, text.charAt(index));
    let peak = step;
    for (let row = step + 1; row < (steps[index + 1] ?? rows.length); row++)
      if (getBaseProbability(row) > getBaseProbability(peak)) peak = row;
    // Adjacent steps of one class would read as one glyph.
    return peak + 1 === steps[index + 1] && text[index] === text[index + 1] ? step : peak;
  });
}

/**
 * Returns the plausible spellings of the steps `span` by CTC prefix beam search, from the best.
 * `outputs` are readings of one crop; a spelling's score has the mean of their log probabilities.
 */
export function searchSpellings(
  outputs: readonly RecognizerOutput[],
  { start, end }: Span,
  initialPrior: Prior
): Spelling[] {
  const sources = outputs.map((output) => ({ output, rows: listBaseRows(output, start, end) }));
  const spellings = new Map<string, Spelling>();
  for (const { output, rows } of sources) {
    for (const hypothesis of searchRows(rows, initialPrior).slice(0, BEAM_WIDTH / sources.length)) {
      const { probability, prior } = hypothesis;
      const text = hypothesis.text.trimEnd();
      if (probability <= (spellings.get(text)?.probability ?? 0)) continue;
      const logProbability = calculateMean(sources, (source) =>
        Math.log(
          source.output === output
            ? probability
            : calculateTextProbability(source.rows, text, MERGED_PAIR_WEIGHT)
        )
      );
      spellings.set(text, {
        text,
        steps: findPeakSteps(hypothesis, rows).map((step) => start + step),
        output,
        probability,
        score: logProbability + prior.score,
      });
    }
  }
  return [...spellings.values()].sort((first, second) => second.score - first.score);
}
