import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { type ExtractedMenu, ScanError } from '@dishvane/core';
import { extractMenu } from '@dishvane/menu-extraction';

import { calculateSum } from '../../packages/menu-extraction/src/collections';
import { parseTextPages } from '../../packages/menu-extraction/src/layout/parseTextPages';
import {
  IMAGE_FILE_PATTERN,
  type LabelledInput,
  listLabelledInputs,
  loadTextPage,
} from '../../packages/menu-extraction/training/layout/dataset';
import {
  type MenuScore,
  scoreMenu,
} from '../../packages/menu-extraction/training/layout/scoreMenu';
import { drawLayout } from './drawLayout';
import { formatShare, printLanguageReport } from './report';

const WORST_INPUT_COUNT = 10;

export interface MenuEvaluationOptions {
  match?: string;
  draw?: string;
  ocrCache?: string;
}

async function readLinkMenu({ path }: LabelledInput): Promise<ExtractedMenu> {
  return extractMenu({ kind: 'file', file: await readFile(path) });
}

async function readPhotoMenu(input: LabelledInput, { draw, ocrCache }: MenuEvaluationOptions) {
  const page = await loadTextPage(input, ocrCache);
  if (draw) {
    await mkdir(draw, { recursive: true });
    await writeFile(
      join(draw, `${input.id}.svg`),
      await drawLayout(await readFile(input.path), page)
    );
  }
  return parseTextPages([page]);
}

/** Returns null when `input` is rejected. */
async function readMenu(
  input: LabelledInput,
  options: MenuEvaluationOptions
): Promise<ExtractedMenu | null> {
  try {
    return await (IMAGE_FILE_PATTERN.test(input.path)
      ? readPhotoMenu(input, options)
      : readLinkMenu(input));
  } catch (error) {
    if (error instanceof ScanError) return null;
    throw error;
  }
}

function measureScores(scores: MenuScore[]): Record<string, string> {
  const getTotal = (key: keyof MenuScore) => calculateSum(scores, (score) => score[key]);
  return {
    'dish F1': formatShare(getTotal('f1'), scores.length),
    precision: formatShare(getTotal('precision'), scores.length),
    recall: formatShare(getTotal('recall'), scores.length),
    prices: formatShare(getTotal('correctPriceCount'), getTotal('pricedCount')),
    language: formatShare(getTotal('isLanguageCorrect'), scores.length),
  };
}

/**
 * Prints the accuracy of menu reading on the labelled files in `directory`. A set whose name ends
 * in "-validation" shows totals only, so that it keeps predicting unseen menus.
 */
export async function evaluateMenus(
  directory: string,
  filePattern: RegExp,
  options: MenuEvaluationOptions
): Promise<void> {
  const setName = basename(directory);
  const showsDetails = !setName.endsWith('-validation');
  const inputs = (await listLabelledInputs(directory, filePattern)).filter(({ id }) =>
    id.includes(options.match ?? '')
  );
  if (inputs.length === 0) return;
  const readOptions = {
    draw: showsDetails ? options.draw : undefined,
    ocrCache: options.ocrCache && join(options.ocrCache, setName),
  };
  const scores = [];
  const acceptedIds = [];
  for (const input of inputs) {
    const menu = await readMenu(input, readOptions);
    if (input.labels)
      scores.push({
        ...scoreMenu(menu, input.labels),
        id: input.id,
        language: input.labels.language,
      });
    else if (menu) acceptedIds.push(input.id);
  }
  const worstInputs = scores
    .toSorted((first, second) => first.f1 - second.f1)
    .slice(0, WORST_INPUT_COUNT)
    .map(
      (score) =>
        `${score.id}: ${Object.entries(measureScores([score]))
          .map((entry) => entry.join(' '))
          .join(', ')}`
    );
  printLanguageReport(
    setName,
    scores,
    ({ language }) => (showsDetails ? language : undefined),
    measureScores,
    [
      `non-menus accepted: ${acceptedIds.length} of ${inputs.length - scores.length}`,
      ...(showsDetails ? [...acceptedIds.map((id) => `${id}: accepted`), ...worstInputs] : []),
    ]
  );
}
