import { capitalize, foldText, formatList } from '@dishvane/core';
import { describeTerm } from '@dishvane/food-analysis/profile';
import { memo } from 'react';

import { Text } from '@/components/base';

/** Says how the free text `term` was understood, and which of its words were not. */
export const TermExplanation = memo(function TermExplanation({ term }: { term: string }) {
  const { understoodNames, coveredNames, exemptNames, literals } = describeTerm(term);
  const meaning = [formatList(understoodNames), formatList(exemptNames)]
    .filter(Boolean)
    .join(' except ');
  const isVerbatim = foldText(meaning) === foldText(term);
  const coverage = coveredNames.length > 0 && `also covers foods like ${formatList(coveredNames)}`;
  const unknownText = formatList(literals.map((literal) => `“${literal}”`)) || `“${term}”`;
  return (
    <>
      {meaning !== '' && (
        <Text variant="caption" color="textSecondary">
          {isVerbatim && coverage
            ? `${capitalize(term)} ${coverage}.`
            : `We read “${term}” as ${meaning}${coverage ? `, which ${coverage}` : ''}.`}
        </Text>
      )}
      {(literals.length > 0 || meaning === '') && (
        <Text variant="caption" color="warning">
          We don't know {unknownText}, so we only spot it where a menu prints those words.
        </Text>
      )}
    </>
  );
});
