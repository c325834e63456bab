import { readdirSync, readFileSync } from 'node:fs';

import { caseRowSchema } from '../../../../scripts/evaluation/food/datasets';

const CASES_URL = new URL('cases/', import.meta.url);

/**
 * Parses "language | name | description | expectations". An expectation is +allergen (present),
 * -allergen (not present), ?allergen (present or possible), or a diet, which "!" negates.
 */
function parseCase(kind, line) {
  const [language, name, description, expectations] = line.split('|').map((field) => field.trim());
  const tokens = expectations.split(' ');
  const listAllergens = (sign) =>
    tokens.filter((token) => token.startsWith(sign)).map((token) => token.slice(1));
  const getDiet = (diet) =>
    tokens.includes(diet) || (tokens.includes(`!${diet}`) ? false : undefined);
  const expected = {
    present: listAllergens('+'),
    notPresent: listAllergens('-'),
    flagged: listAllergens('?'),
    vegetarian: getDiet('vegetarian'),
    vegan: getDiet('vegan'),
  };
  return caseRowSchema.parse({ kind, language, name, description, expected });
}

/** Returns the model-written menu lines of cases/, where a file's name is the kind of its cases. */
export function readCases() {
  return readdirSync(CASES_URL).flatMap((fileName) =>
    readFileSync(new URL(fileName, CASES_URL), 'utf8')
      .trim()
      .split('\n')
      .map((line) => parseCase(fileName.replace('.txt', ''), line))
  );
}
