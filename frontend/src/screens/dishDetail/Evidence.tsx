import type { AllergenFinding, Dish } from '@dishvane/core';

import { Text } from '@/components/base';
import { useTheme, type Tone } from '@/theme';

import { findQuoteContext } from './menuQuote';

interface EvidenceProps {
  dish: Dish;
  finding: Pick<AllergenFinding, 'menuText' | 'explanation'>;
  tone: Tone;
}

/** Quotes the menu with the triggering words highlighted, then explains the step to the finding. */
export function Evidence({ dish, finding: { menuText, explanation }, tone }: EvidenceProps) {
  const { text, fill } = useTheme().tones[tone];
  const { prefix, suffix } = findQuoteContext(dish, menuText);
  return (
    <Text variant="bodySmall" color={tone === 'neutral' ? 'textSecondary' : 'text'}>
      The menu says “{prefix}
      <Text variant="label" style={{ color: text, backgroundColor: fill }}>
        {menuText}
      </Text>
      {suffix}”. {explanation}
    </Text>
  );
}
