import {
  linkUrlSchema,
  MAX_IMAGE_COUNT,
  type AnalyzedMenu,
  type Dish,
  type ResolvedProfile,
} from '@dishvane/core';
import { analyzeMenu } from '@dishvane/food-analysis';
import { extractMenu } from '@dishvane/menu-extraction';

import { analyzeSource } from '../analysis/analyzeSource';
import { scoreDishes } from './command';
import { readInputFile, UsageError } from './inputFiles';

export interface ScoredMenu extends AnalyzedMenu {
  dishes: Dish[];
}

const URL_SCHEME_PATTERN = /^\s*[a-z]+:\/\//i;

async function readMenu(inputs: string[]): Promise<AnalyzedMenu> {
  const [firstInput = ''] = inputs;
  if (inputs.length > MAX_IMAGE_COUNT) {
    throw new UsageError(
      `One menu has at most ${MAX_IMAGE_COUNT} images, but ${inputs.length} were given. Use --batch for separate menus.`
    );
  }
  if (inputs.length === 1 && URL_SCHEME_PATTERN.test(firstInput)) {
    const { data: url, error } = linkUrlSchema.safeParse(firstInput);
    if (error) throw new UsageError(`${firstInput}: ${error.issues[0]?.message}`);
    return analyzeSource({ source: 'link', url });
  }
  if (inputs.length === 1)
    return analyzeMenu(await extractMenu({ kind: 'file', file: await readInputFile(firstInput) }));
  return analyzeSource({ source: 'photo', images: await Promise.all(inputs.map(readInputFile)) });
}

/** Analyzes and scores the one menu that `inputs` (file paths or a URL) make up. */
export async function analyzeInputs(
  inputs: string[],
  profile: ResolvedProfile
): Promise<ScoredMenu> {
  const menu = await readMenu(inputs);
  return { ...menu, dishes: scoreDishes(menu.dishes, profile) };
}
