import { describe, expect, it } from 'vitest';

import { findCaseFailures } from '../../../../scripts/evaluation/food/cases';
import { readCases } from './readCases';

describe('menu wording', () => {
  it.each(readCases())('$kind: $name $description', (row) => {
    expect(findCaseFailures(row)).toEqual([]);
  });
});
