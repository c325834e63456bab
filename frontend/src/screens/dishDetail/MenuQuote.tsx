import type { Dish } from '@dishvane/core';

import { Text } from '@/components/base';
import { useTheme, type Tone } from '@/theme';

import { findQuoteContext } from './quoteContext';

/** Quotes the dish's printed text with `menuText` highlighted. */
export function MenuQuote({ dish, menuText, tone }: { dish: Dish; menuText: string; tone: Tone }) {
  const { fill } = useTheme().tones[tone];
  const { prefix, suffix } = findQuoteContext(dish, menuText);
  return (
    <Text variant="bodySmall">
      The menu says “{prefix}
      <Text variant="label" tone={tone} style={{ backgroundColor: fill }}>
        {menuText}
      </Text>
      {suffix}”
    </Text>
  );
}
