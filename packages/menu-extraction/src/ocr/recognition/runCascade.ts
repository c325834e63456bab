import { calculateMean, calculateSum } from '../../collections';
import type { GrayCrop, Recognizer, RecognizerOutput } from '../inference/recognizerPool';
import type { Span } from '../style/inkMask';
import { countSteps, STEPS_PER_FRAME } from './candidates';
import { sliceCrop } from './cropRegion';
import { FRAME_WIDTH_PX, joinTexts } from './decodeGlyphs';
import {
  confirmSteps,
  convertPretrainedOutput,
  copyOutput,
  copySteps,
  writeSpelling,
} from './editOutput';
import { isDelimited, judgeWords, OTHER_SCRIPT, reconcileWord } from './judgeWords';
import { type ScoredWord, scoreWord, scoreWords } from './scoreWords';

const MAX_SINGLE_LETTER_SHARE = 0.3;
const MAX_FAILED_PROBABILITY = 0.4;
const MIN_UPRIGHT_PROBABILITY = 0.9;
/** Up to this share, the glyphs of another script are icons or blots in a Latin line. */
const MAX_OTHER_SCRIPT_SHARE = 0.1;
/** The context on each side of a span that is read again, including its space. */
const CONTEXT_STEP_COUNT = 3;
/** The cost of one more run of the multilingual model, with its context, in steps. */
const RUN_OVERHEAD_STEP_COUNT = 10;

export interface CascadeResult {
  output: RecognizerOutput;
  /** The unchanged readings of the models, from which `output` is combined. */
  sources: RecognizerOutput[];
  /** PP-OCRv4's own reading of a line that the Latin model failed at. It learned handwriting. */
  pretrainedOutput?: RecognizerOutput;
  /** True if some of `output` comes from the Latin model, which knows no other script. */
  assumesLatin: boolean;
}

export function createSingleResult(output: RecognizerOutput): CascadeResult {
  return { output, sources: [output], assumesLatin: false };
}

/** Returns the steps of `words`. Nearby words share one span. */
function listSpans(words: readonly ScoredWord[]): Span[] {
  const spans: Span[] = [];
  for (const { start, end } of words) {
    const previous = spans.at(-1);
    if (previous && start - previous.end <= RUN_OVERHEAD_STEP_COUNT) previous.end = end;
    else spans.push({ start, end });
  }
  return spans;
}

/**
 * Returns `draft` with the multilingual model's reading of `spans`, or undefined if the two models
 * disagree about where a span ends.
 */
async function reviseSpans(
  draft: RecognizerOutput,
  spans: readonly Span[],
  crop: GrayCrop,
  runRecognizer: Recognizer
): Promise<RecognizerOutput | undefined> {
  const output = copyOutput(draft);
  const agreements = spans.map(async (span) => {
    const { start, end } = span;
    const startFrame = Math.max(0, Math.floor((start - CONTEXT_STEP_COUNT) / STEPS_PER_FRAME));
    const endFrame = Math.ceil((end + CONTEXT_STEP_COUNT) / STEPS_PER_FRAME);
    const revision = await runRecognizer({
      model: 'multilingual',
      crop: sliceCrop(crop, FRAME_WIDTH_PX * startFrame, FRAME_WIDTH_PX * endFrame),
    });
    copySteps(revision, output, span, startFrame);
    const offset = STEPS_PER_FRAME * startFrame;
    return (
      isDelimited(revision, { start: start - offset, end: end - offset }) ||
      scoreWord(output, span).text.length === scoreWord(draft, span).text.length
    );
  });
  return (await Promise.all(agreements)).every(Boolean) ? output : undefined;
}

function isUsableDraft(draft: RecognizerOutput, words: readonly ScoredWord[]): boolean {
  const glyphs = [...joinTexts(words)];
  const otherScriptCount = calculateSum(glyphs, (glyph) => OTHER_SCRIPT.test(glyph));
  // The Latin model sees too few glyphs at a time to tell wide letter spacing from spaces.
  const singleLetterCount = calculateSum(words, ({ text }) => /(?:^| )\p{L}(?: |$)/u.test(text));
  return (
    draft.orientations[0]! >= MIN_UPRIGHT_PROBABILITY &&
    otherScriptCount < MAX_OTHER_SCRIPT_SHARE * glyphs.length &&
    singleLetterCount < Math.max(2, MAX_SINGLE_LETTER_SHARE * words.length)
  );
}

/**
 * Reads `crop` with the Latin model, and its doubtful words again with the slower multilingual
 * model. That model reads the whole line if it is turned, in another script or mostly doubtful.
 */
export async function runCascade(
  crop: GrayCrop,
  runRecognizer: Recognizer
): Promise<CascadeResult> {
  const readWholeLine = () => runRecognizer({ model: 'multilingual', crop });
  const draft = await runRecognizer({ model: 'latin', crop });
  const words = scoreWords(draft);
  if (!isUsableDraft(draft, words)) {
    const output = await readWholeLine();
    return { ...createSingleResult(output), pretrainedOutput: convertPretrainedOutput(output) };
  }
  const verdicts = judgeWords(words, draft);
  const spans = listSpans(words.filter((_, index) => !verdicts[index]!.isAccepted));
  const cost = calculateSum(spans, ({ start, end }) => end - start + RUN_OVERHEAD_STEP_COUNT);
  const partlyRevised =
    cost < countSteps(draft) ? await reviseSpans(draft, spans, crop, runRecognizer) : undefined;
  const revision = partlyRevised ?? (await readWholeLine());
  const output = copyOutput(revision);
  for (const [index, word] of words.entries()) {
    const { spelling } = verdicts[index]!;
    const isRevised =
      !partlyRevised || spans.some(({ start, end }) => start <= word.start && word.end <= end);
    if (isRevised) reconcileWord(word, draft, output);
    else if (spelling) writeSpelling(output, word, spelling);
    else confirmSteps(output, word);
  }
  const hasFailed =
    !partlyRevised &&
    calculateMean(words, ({ probability }) => probability) < MAX_FAILED_PROBABILITY;
  return {
    output,
    sources: spans.length > 0 ? [draft, revision] : [draft],
    pretrainedOutput: hasFailed ? convertPretrainedOutput(revision) : undefined,
    assumesLatin: true,
  };
}
