import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { program } from 'commander';

import { calculateMean, calculateSum } from '../../src/collections';
import { parseTextPages } from '../../src/layout/parseTextPages';
import { alignLabels } from './alignLabels';
import { augmentPage } from './augmentPage';
import { IMAGE_FILE_PATTERN, listLabelledInputs, loadTextPage } from './dataset';
import { fitLayoutModels, type FoldedPage } from './fitLayoutModel';
import { FOLD_COUNT } from './network/trainClassifiers';
import { createRandom } from './random';
import { scoreMenu } from './scoreMenu';
import { createSyntheticPage } from './synthetic/syntheticPage';

const WEIGHTS_PATH = join(import.meta.dirname, '../../src/layout/layout.weights.json');
const SYNTHETIC_PAGE_COUNT = 4000;
const AUGMENTED_COPY_COUNT = 9;

const printLine = (text: string) => void process.stdout.write(`${text}\n`);

async function trainLayout(
  directory: string,
  { ocrCache, foldModels }: { ocrCache?: string; foldModels?: string }
): Promise<void> {
  const photos = [];
  for (const input of await listLabelledInputs(directory, IMAGE_FILE_PATTERN)) {
    if (input.labels)
      photos.push({ labels: input.labels, page: await loadTextPage(input, ocrCache) });
  }
  if (photos.length === 0) program.error(`${directory} has no labelled photos.`);
  const random = createRandom(0);
  const pages: FoldedPage[] = photos.flatMap(({ page, labels }, index) => {
    const original = alignLabels(page, labels);
    const copies = Array.from({ length: AUGMENTED_COPY_COUNT }, () =>
      augmentPage(original, random)
    );
    return [original, ...copies].map((version) => ({ ...version, fold: index % FOLD_COUNT }));
  });
  for (let seed = 0; seed < SYNTHETIC_PAGE_COUNT; seed += 1)
    pages.push({ ...createSyntheticPage(seed), fold: null });

  const models = await fitLayoutModels(pages, printLine);
  await writeFile(WEIGHTS_PATH, `${JSON.stringify(models[FOLD_COUNT])}\n`);
  if (foldModels) await writeFile(foldModels, JSON.stringify(models.slice(0, FOLD_COUNT)));
  const scores = photos.map(({ page, labels }, index) =>
    scoreMenu(parseTextPages([page], models[index % FOLD_COUNT]), labels)
  );
  const priceAccuracy =
    calculateSum(scores, (score) => score.correctPriceCount) /
    calculateSum(scores, (score) => score.pricedCount);
  printLine(
    `${FOLD_COUNT}-fold cross-validation by menu: dish F1 ${calculateMean(scores, (score) => score.f1).toFixed(3)}, prices ${priceAccuracy.toFixed(3)}`
  );
}

await program
  .description('Trains the layout classifiers and writes layout.weights.json.')
  .argument('<directory>', 'photos, each with its labels in NAME.json')
  .option('--ocr-cache <directory>', 'read and write OCR results here')
  .option('--fold-models <file>', 'also write the models of the cross-validation')
  .action(trainLayout)
  .parseAsync();
