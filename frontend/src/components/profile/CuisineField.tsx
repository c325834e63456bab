import { CUISINE_IDS, CUISINE_NAMES, type CuisineId } from '@dishvane/core';
import { useField } from 'formik';

import { Chip, ChipGroup } from '@/components/base';
import { toggleItem } from '@/forms/toggleItem';

const SORTED_CUISINE_IDS = [...CUISINE_IDS].sort();

export function CuisineField() {
  const [field, , helpers] = useField<CuisineId[]>('cuisineDislikes');
  return (
    <ChipGroup label="Cuisine dislikes">
      {SORTED_CUISINE_IDS.map((cuisine) => (
        <Chip
          key={cuisine}
          label={CUISINE_NAMES[cuisine]}
          selected={field.value.includes(cuisine)}
          onPress={() => void helpers.setValue(toggleItem(field.value, cuisine))}
        />
      ))}
    </ChipGroup>
  );
}
