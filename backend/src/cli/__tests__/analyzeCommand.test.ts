import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, expect, it } from 'vitest';

const MENU_PATH = 'dev/sample-menus/thai-kitchen.jpg';
const NON_MENU_PATH = 'dev/sample-menus/not-a-menu.jpg';
const inputDirectory = mkdtempSync(path.join(tmpdir(), 'dishvane-cli-'));

afterAll(() => rmSync(inputDirectory, { recursive: true }));

function writeInput(fileName, content) {
  const filePath = path.join(inputDirectory, fileName);
  writeFileSync(filePath, content);
  return filePath;
}

function runAnalyze(...commandArguments) {
  return new Promise((resolve) => {
    execFile(
      'npm',
      ['run', '--silent', 'analyze', '--', ...commandArguments],
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr })
    );
  });
}

const parseJsonLines = (text) =>
  text
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));

it('prints a table that is scored with the profile file', async () => {
  const profilePath = writeInput('profile.json', '\ufeff{"allergens": ["peanuts"]}');
  const { exitCode, stdout } = await runAnalyze('--profile', profilePath, MENU_PATH);
  expect(exitCode).toBe(0);
  expect(stdout).toMatch(/│ 0 +│ Chicken satay/);
  expect(stdout).toContain('Confirm with staff.');
});

it('prints an error code and exits with 1 for a photo without a menu', async () => {
  const { exitCode, stdout } = await runAnalyze('--json', NON_MENU_PATH);
  expect(exitCode).toBe(1);
  expect(JSON.parse(stdout)).toMatchObject({ errorCode: 'no_menu_detected' });
});

it('prints one line per batch input, in order, and exits with 0', async () => {
  const { exitCode, stdout } = await runAnalyze('--json', '--batch', 'missing.jpg', MENU_PATH);
  expect(exitCode).toBe(0);
  expect(parseJsonLines(stdout)).toMatchObject([
    { input: 'missing.jpg', errorCode: 'invalid_request' },
    {
      input: MENU_PATH,
      durationMs: expect.any(Number),
      restaurantName: 'Thai Kitchen',
      language: 'en',
    },
  ]);
});

it('analyzes dish rows and ignores their other fields', async () => {
  const rows = [
    { id: 'a', name: 'Gambas al ajillo', section: null, language: 'es', allergens: ['lupin'] },
    { id: 7, name: "Chef's special" },
  ];
  const rowsPath = writeInput(
    'rows.jsonl',
    rows.map((row) => `${JSON.stringify(row)}\r\n\r\n`).join('')
  );
  const [prawns, special] = parseJsonLines(
    (await runAnalyze('--json', '--dishes', rowsPath)).stdout
  );
  expect(prawns).toMatchObject({ id: 'a', allergens: expect.arrayContaining(['crustaceans']) });
  expect(prawns.allergens).not.toContain('lupin');
  expect(special).toMatchObject({ id: 7, isRecognized: false, score: 60 });
});

it('refuses a profile with a misspelled key and names it', async () => {
  const profilePath = writeInput('misspelled.json', '{"allergies": ["peanuts"]}');
  const { exitCode, stdout, stderr } = await runAnalyze('--profile', profilePath, MENU_PATH);
  expect({ exitCode, stdout }).toEqual({ exitCode: 2, stdout: '' });
  expect(stderr).toContain('"allergies"');
});

it('says that each line of a row file must be one object', async () => {
  const rowsPath = writeInput('array.jsonl', JSON.stringify([{ id: 1, name: 'Satay' }], null, 2));
  const { exitCode, stderr } = await runAnalyze('--dishes', rowsPath);
  expect(exitCode).toBe(2);
  expect(stderr).toContain('line 1: Expected one complete JSON object.');
});
