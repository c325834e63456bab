import { describe, expect, it, vi } from 'vitest';

import alphabet from '../../../models/recognizer-alphabet.json' with { type: 'json' };
import { decodeGlyphs, joinTexts } from '../recognition/decodeGlyphs';
import { runCascade } from '../recognition/runCascade';
import { scoreWords } from '../recognition/scoreWords';
import { createOutput } from './createOutput';

const STEP_WIDTH_PX = 4;
const CERTAIN_PREFIX = '_s_o_u_p_ _w_i_t_h_ ';

/** Returns the decoded text, and the number of steps in each run of the multilingual model. */
async function readLine(draft, ...revisions) {
  const width = STEP_WIDTH_PX * draft.innerMarkClasses.length;
  const runRecognizer = vi.fn(async ({ model }) => (model === 'latin' ? draft : revisions.shift()));
  const crop = { levels: new Float32Array(32 * width), width, height: 32 };
  const { output } = await runCascade(crop, runRecognizer);
  return {
    text: joinTexts(decodeGlyphs(output, 32)),
    stepCounts: runRecognizer.mock.calls
      .slice(1)
      .map(([input]) => input.crop.width / STEP_WIDTH_PX),
  };
}

describe('scoreWords', () => {
  it('lowers the probability for a possibly omitted glyph, but not for an uncertain position', () => {
    const words = scoreWords(createOutput('1__ 7_', { 2: ['1', 0.4], 5: ['7', 0.4] }));
    expect(words).toMatchObject([
      { text: '1', probability: expect.closeTo(0.6) },
      { text: '7', probability: expect.closeTo(1) },
    ]);
  });
});

describe('runCascade', () => {
  it('does not run the multilingual model on a certain line', async () => {
    const draft = createOutput(`${CERTAIN_PREFIX}_n_u_t_s`);
    expect(await readLine(draft)).toEqual({ text: 'soup with nuts', stepCounts: [] });
  });

  it('settles a doubtful word by the character model alone', async () => {
    const draft = createOutput(`${CERTAIN_PREFIX}_n_v_t_s`, { 23: ['u', 0.3] });
    expect(await readLine(draft)).toEqual({ text: 'soup with nuts', stepCounts: [] });
  });

  it('reads only the doubtful word again', async () => {
    const draft = createOutput(`${CERTAIN_PREFIX}_n_v_t_s`, { 23: ['y', 0.3] });
    expect(await readLine(draft, createOutput('t_h _n_u_t_s'))).toEqual({
      text: 'soup with nuts',
      stepCounts: [12],
    });
  });

  it('reads the whole line when the revised word extends past its span', async () => {
    const draft = createOutput(`${CERTAIN_PREFIX}_n_v_t_s`, { 23: ['y', 0.3] });
    const revisions = [createOutput('h_ n___u_t_s'), createOutput(`${CERTAIN_PREFIX}_n_u_t_s`)];
    expect(await readLine(draft, ...revisions)).toEqual({
      text: 'soup with nuts',
      stepCounts: [12, 28],
    });
  });

  it('keeps a double digit that the multilingual model merges', async () => {
    const draft = createOutput('_1_1__', { 3: ['7', 0.3] });
    expect(await readLine(draft, createOutput('_111__'))).toEqual({ text: '11', stepCounts: [6] });
  });

  it.each([
    ['is empty', createOutput('____')],
    ['is in another script', createOutput(`_${alphabet.hanBase}__`)],
    ['is upside down', { ...createOutput('_6__'), orientations: Float32Array.of(0, 0, 1, 0) }],
  ])('discards a draft that %s', async (_description, draft) => {
    expect(await readLine(draft, createOutput('_ж__'))).toEqual({ text: 'ж', stepCounts: [4] });
  });
});
