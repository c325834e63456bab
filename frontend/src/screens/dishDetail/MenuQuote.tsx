import type { Dish } from '@dishvane/core';

import { Text } from '@/components/base';
import { useTheme, type Tone } from '@/theme';

import { findQuoteContext } from './quoteContext';

/** Quotes the dish's printed text with `menuText` highlighted. */
export function MenuQuote({ dish, menuText, tone }: { dish: Dish; menuText: string; tone: Tone }) {
  const { text, fill } = useTheme().tones[tone];
  const { prefix, suffix } = findQuoteContext(dish, menuText);
  return (
    <Text variant="bodySmall">
      The menu says “{prefix}
      <Text variant="label" style={{ color: text, backgroundColor: fill }}>
        {menuText}
      </Text>
      {suffix}”
    </Text>
  );
}
