import allergenWordData from '../../data/lexicon/allergens.json' with { type: 'json' };
import claimData from '../../data/lexicon/claims.json' with { type: 'json' };
import fixedPhraseData from '../../data/lexicon/fixed-phrases.json' with { type: 'json' };
import formData from '../../data/lexicon/forms.json' with { type: 'json' };
import headingData from '../../data/lexicon/headings.json' with { type: 'json' };
import methodData from '../../data/lexicon/methods.json' with { type: 'json' };
import neutralWordData from '../../data/lexicon/neutral.json' with { type: 'json' };
import operatorData from '../../data/lexicon/operators.json' with { type: 'json' };
import originData from '../../data/lexicon/origins.json' with { type: 'json' };
import qualityData from '../../data/lexicon/qualities.json' with { type: 'json' };
import shortFormData from '../../data/lexicon/short-forms.json' with { type: 'json' };
import sizeData from '../../data/lexicon/sizes.json' with { type: 'json' };
import { getRecipeRecords } from '../knowledge/foods';
import { getIngredientRecords } from '../knowledge/ingredients';
import { mergeFiles } from '../knowledge/mergeFiles';
import { createTermIndex, type Names } from '../matching/termIndex';
import { createLazyGetter } from '../memoize';
import type { AllergenWordRecord, ClaimRecord, ModifierRecord } from './schema';

/** What a printed word means: `id` is a key of the records of `kind`. */
export interface Term {
  kind: 'operator' | 'claim' | 'modifier' | 'heading' | 'food' | 'allergen' | 'neutral';
  id: string;
}

export const CLAIMS = mergeFiles<ClaimRecord>([claimData]);
export const ALLERGEN_WORDS = mergeFiles<AllergenWordRecord>([allergenWordData]);
export const MODIFIERS = mergeFiles<ModifierRecord>([
  methodData,
  sizeData,
  formData,
  qualityData,
  originData,
  headingData,
]);

function listEntries(kind: Term['kind'], records: Map<string, { names: Names }>) {
  return Array.from(records, ([id, { names }]) => ({ names, value: { kind, id } }));
}

/** The order decides between equal names: "roast" is a method before it is a dish. */
export const getMenuTermIndex = createLazyGetter(() =>
  createTermIndex<Term>([
    ...listEntries('operator', mergeFiles([operatorData])),
    ...listEntries('claim', CLAIMS),
    ...listEntries('modifier', mergeFiles([methodData, sizeData, originData])),
    ...listEntries('food', getIngredientRecords()),
    ...listEntries('food', getRecipeRecords()),
    ...listEntries('food', mergeFiles([fixedPhraseData])),
    ...listEntries('food', mergeFiles([shortFormData])),
    ...listEntries('allergen', ALLERGEN_WORDS),
    ...listEntries('modifier', mergeFiles([formData, qualityData])),
    ...listEntries('heading', mergeFiles([headingData])),
    { names: neutralWordData, value: { kind: 'neutral', id: '' }, isFallback: true },
  ])
);
