import { ALLERGEN_IDS, capitalize, getAllergenName, type AllergenId } from '@dishvane/core';
import { useFormikContext } from 'formik';

import { Chip, ChipGroup } from '@/components/base';
import { Section } from '@/components/layout';
import type { ProfileFormValues } from '@/forms/profileForm';
import { toggleItem } from '@/forms/toggleItem';

import { TermField } from './TermField';

const RESTRICTIONS_LABEL = "Anything else you don't eat?";

export function AllergyFields() {
  const { values, setValues } = useFormikContext<ProfileFormValues>();

  function setAnswer(allergens: AllergenId[], hasNoAllergies: boolean) {
    void setValues({ ...values, allergens, hasNoAllergies });
  }

  return (
    <>
      <ChipGroup label="Allergies">
        {ALLERGEN_IDS.map((allergen) => (
          <Chip
            key={allergen}
            label={capitalize(getAllergenName(allergen))}
            selected={values.allergens.includes(allergen)}
            onPress={() => setAnswer(toggleItem(values.allergens, allergen), false)}
          />
        ))}
        <Chip
          label="None"
          selected={values.hasNoAllergies}
          onPress={() => setAnswer([], !values.hasNoAllergies)}
        />
      </ChipGroup>
      <Section title={RESTRICTIONS_LABEL}>
        <TermField name="restrictions" label={RESTRICTIONS_LABEL} />
      </Section>
    </>
  );
}
