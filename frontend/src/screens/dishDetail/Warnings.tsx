import { isPresent, type Dish } from '@dishvane/core';

import { Notice, Text } from '@/components/base';
import { sortByPresence } from '@/components/dish/sortByPresence';

import { MenuQuote } from './MenuQuote';

/** The diner's own allergies and restrictions that the dish has or may have. */
export function Warnings({ dish }: { dish: Dish }) {
  return sortByPresence(dish.exclusions).map((exclusion, index) => {
    const { foodName, restriction } = exclusion;
    const [tone, verb] = isPresent(exclusion)
      ? (['danger', 'Contains'] as const)
      : (['warning', 'May have'] as const);
    return (
      <Notice key={index} tone={tone} title={`${verb} ${foodName}`}>
        <Text variant="bodySmall">
          <MenuQuote dish={dish} menuText={exclusion.menuText} tone={tone} />.{' '}
          {exclusion.explanation}
        </Text>
        <Text variant="label">
          {restriction === null
            ? `You're allergic to ${foodName}.`
            : `Your profile says “${restriction}”.`}
        </Text>
      </Notice>
    );
  });
}
