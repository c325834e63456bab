import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { Command, Option } from 'commander';

import { IMAGE_FILE_PATTERN } from '../../packages/menu-extraction/training/layout/dataset';
import { evaluateAttribution } from './attribution';
import { evaluateDegradedPhotos } from './degradedPhotos';
import { evaluateFood } from './food';
import { evaluateMenus, type MenuEvaluationOptions } from './menus';

const LINK_FILE_PATTERN = /\.(?:html?|pdf)$/i;
const DEFAULT_SETS = ['photos', 'photos-validation', 'links', 'food'];

interface Options extends MenuEvaluationOptions {
  only: string[];
}

async function evaluateDirectory(path: string, options: Options, command: Command): Promise<void> {
  const directory = resolve(process.env.INIT_CWD ?? '.', path);
  if (!existsSync(directory)) command.error(`The directory ${directory} does not exist.`);
  const evaluateSets = async (names: string[], filePattern: RegExp) => {
    for (const name of names) await evaluateMenus(join(directory, name), filePattern, options);
  };
  const { only } = options;
  // "." covers a directory that is itself one set.
  if (only.includes('photos')) await evaluateSets(['.', 'photos'], IMAGE_FILE_PATTERN);
  if (only.includes('photos-validation'))
    await evaluateSets(['photos-validation'], IMAGE_FILE_PATTERN);
  if (only.includes('links'))
    await evaluateSets(['.', 'links', 'links-validation'], LINK_FILE_PATTERN);
  if (only.includes('food')) evaluateFood(directory);
  if (only.includes('degraded')) await evaluateDegradedPhotos(join(directory, 'photos'), options);
  if (only.includes('generated')) await evaluateAttribution();
}

await new Command('npm run eval --')
  .description('Measure the accuracy of menu reading and food analysis.')
  .argument('<directory>', 'a directory of data sets, or one set')
  .addOption(
    new Option('--only <sets...>', 'sets to measure')
      .choices([...DEFAULT_SETS, 'degraded', 'generated'])
      .default(DEFAULT_SETS)
  )
  .option('--match <text>', 'measure only the menus whose file name contains this text')
  .option('--draw <directory>', 'write each photo with its boxes, roles and grouping as SVG')
  .option('--ocr-cache <directory>', 'reuse the OCR results in this directory and add missing ones')
  .action(evaluateDirectory)
  .parseAsync();
