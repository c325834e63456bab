import { randomUUID } from 'node:crypto';

import { createDishes, type AnalyzedDish, type Dish, type ResolvedProfile } from '@dishvane/core';

export interface CommandOptions {
  isJson: boolean;
  profile: ResolvedProfile;
}

export function printOutput(text: string): void {
  process.stdout.write(`${text}\n`);
}

export function printProgress(text: string): void {
  process.stderr.write(`${text}\n`);
}

export function scoreDishes(dishes: AnalyzedDish[], profile: ResolvedProfile): Dish[] {
  return createDishes(dishes, profile, { scanId: randomUUID(), createId: randomUUID });
}
