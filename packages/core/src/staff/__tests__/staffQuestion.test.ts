import { describe, expect, it } from 'vitest';

import { buildResolvedProfile, buildTerm } from '../../__tests__/factories';
import { ALLERGEN_IDS, buildStaffQuestion, LANGUAGE_CODES } from '../../index';

const getFoodName = (foodId, language) =>
  language === 'es' && foodId === 'pork' ? 'cerdo' : foodId;

describe('buildStaffQuestion', () => {
  it('inflects and joins the allergens, and lists restrictions and diet separately', () => {
    const profile = buildResolvedProfile({
      allergens: ['milk', 'eggs', 'crustaceans'],
      restrictionTerms: [buildTerm('pork')],
      dietStyle: 'keto',
    });
    const [allergies, diet] = buildStaffQuestion(profile, 'es', getFoodName);
    expect(allergies).toMatch(/^Tengo alergia a la leche, al huevo y a los crustáceos\. ¿.+\?$/);
    expect(diet).toMatch(/^No puedo comer: cerdo\. Evito el azúcar.+¿Puedo comer este plato\?$/);
  });

  it('asks for the ingredients when the profile excludes nothing', () => {
    expect(buildStaffQuestion(buildResolvedProfile(), 'en', getFoodName)).toEqual([
      'What is in this dish, and how is it cooked?',
    ]);
  });

  it('keeps a literal restriction as typed', () => {
    const restrictionTerms = [buildTerm('$& E621', { foodIds: [], literals: ['$& E621'] })];
    const [paragraph] = buildStaffQuestion(
      buildResolvedProfile({ restrictionTerms }),
      'en',
      getFoodName
    );
    expect(paragraph).toContain('I cannot eat: $& E621.');
  });

  it.each(LANGUAGE_CODES)('has a distinct sentence for every allergen in %s', (language) => {
    const paragraphs = ALLERGEN_IDS.flatMap((allergen) =>
      buildStaffQuestion(buildResolvedProfile({ allergens: [allergen] }), language, getFoodName)
    );
    expect(new Set(paragraphs).size).toBe(ALLERGEN_IDS.length);
    expect(paragraphs.join()).not.toMatch(/[{}]|undefined/);
  });
});
