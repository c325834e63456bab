import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { join, parse } from 'node:path';

import { z } from 'zod';

import { recognizePage } from '../../src/ocr';
import type { TextPage } from '../../src/textPage';
import { degradePhoto } from './degradePhoto';

const menuLabelsSchema = z.object({
  language: z.string(),
  restaurantName: z.string().nullish(),
  dishes: z.array(
    z.object({ name: z.string(), alternateName: z.string().nullish(), price: z.string().nullish() })
  ),
});
export type MenuLabels = z.infer<typeof menuLabelsSchema>;
export type DishLabel = MenuLabels['dishes'][number];

export interface LabelledInput {
  /** The file name without its extension. */
  id: string;
  path: string;
  /** Null for a non-menu. */
  labels: MenuLabels | null;
}

export const IMAGE_FILE_PATTERN = /\.(?:jpe?g|png|webp)$/i;

async function listFiles(
  directory: string,
  pattern: RegExp
): Promise<Omit<LabelledInput, 'labels'>[]> {
  const fileNames = existsSync(directory) ? await readdir(directory) : [];
  return fileNames
    .filter((fileName) => pattern.test(fileName))
    .sort()
    .map((fileName) => ({ id: parse(fileName).name, path: join(directory, fileName) }));
}

/** Lists the files in `directory` that have labels in NAME.json, and the non-menus in negative/. */
export async function listLabelledInputs(
  directory: string,
  pattern: RegExp
): Promise<LabelledInput[]> {
  const inputs: LabelledInput[] = [];
  for (const file of await listFiles(directory, pattern)) {
    const labelPath = join(directory, `${file.id}.json`);
    if (!existsSync(labelPath)) continue;
    inputs.push({
      ...file,
      labels: menuLabelsSchema.parse(JSON.parse(await readFile(labelPath, 'utf8'))),
    });
  }
  const negatives = await listFiles(join(directory, 'negative'), pattern);
  return [...inputs, ...negatives.map((file) => ({ ...file, labels: null }))];
}

/** Recognizes the result of `readPhoto`, unless `cacheDirectory`/`id`.json holds its page. */
async function recognizeWithCache(
  id: string,
  cacheDirectory: string | undefined,
  readPhoto: () => Promise<Buffer>
): Promise<TextPage> {
  if (!cacheDirectory) return recognizePage(await readPhoto());
  const cachePath = join(cacheDirectory, `${id}.json`);
  // The cache holds only what this function wrote.
  if (existsSync(cachePath)) return JSON.parse(await readFile(cachePath, 'utf8')) as TextPage;
  const page = await recognizePage(await readPhoto());
  await mkdir(cacheDirectory, { recursive: true });
  await writeFile(cachePath, JSON.stringify(page));
  return page;
}

export function loadTextPage(
  { id, path }: LabelledInput,
  cacheDirectory?: string
): Promise<TextPage> {
  return recognizeWithCache(id, cacheDirectory, () => readFile(path));
}

/** Returns the page of a worse photo of the menu `input`. */
export function loadDegradedPage(input: LabelledInput, cacheDirectory?: string): Promise<TextPage> {
  return recognizeWithCache(`${input.id}.degraded`, cacheDirectory, async () =>
    degradePhoto(await readFile(input.path), await loadTextPage(input, cacheDirectory))
  );
}
