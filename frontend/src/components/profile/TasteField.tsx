import { capitalize } from '@dishvane/core';
import { TASTE_SUGGESTIONS } from '@dishvane/food-analysis/profile';
import { useFormikContext } from 'formik';

import { Chip, ChipGroup } from '@/components/base';
import { Section } from '@/components/layout';
import type { ProfileFormValues } from '@/forms/profileForm';
import { hasTerm, removeTerm } from '@/forms/termList';

import { TermField } from './TermField';

const TASTE_LISTS = {
  likes: { title: 'I like', inputLabel: 'Another food you like', oppositeName: 'dislikes' },
  dislikes: { title: 'I dislike', inputLabel: 'Another food you dislike', oppositeName: 'likes' },
} as const;

export function TasteField({ name }: { name: keyof typeof TASTE_LISTS }) {
  const { values, setValues } = useFormikContext<ProfileFormValues>();
  const { title, inputLabel, oppositeName } = TASTE_LISTS[name];
  const list = values[name];

  function toggleSuggestion(term: string) {
    void setValues({
      ...values,
      [name]: hasTerm(list.terms, term)
        ? removeTerm(list, term)
        : { ...list, terms: [...list.terms, term] },
      [oppositeName]: removeTerm(values[oppositeName], term),
    });
  }

  return (
    <Section title={title}>
      <ChipGroup label={title}>
        {TASTE_SUGGESTIONS.map((term) => (
          <Chip
            key={term}
            label={capitalize(term)}
            selected={hasTerm(list.terms, term)}
            onPress={() => toggleSuggestion(term)}
          />
        ))}
      </ChipGroup>
      <TermField name={name} label={inputLabel} hiddenTerms={TASTE_SUGGESTIONS} />
    </Section>
  );
}
