import type { AnalyzedDish } from '@dishvane/core';

const CONTEXT_LENGTH = 28;

/** Returns the printed text on either side of `menuText`, shortened at word boundaries. */
export function findQuoteContext(
  { name, alternateName, description, section }: AnalyzedDish,
  menuText: string
): { prefix: string; suffix: string } {
  const source = [name, description, alternateName, section].find((text) =>
    text?.includes(menuText)
  );
  if (!source) return { prefix: '', suffix: '' };
  const startIndex = source.indexOf(menuText);
  const prefix = source.slice(0, startIndex);
  const suffix = source.slice(startIndex + menuText.length).replace(/[.。]$/, '');
  return {
    prefix:
      prefix.length > CONTEXT_LENGTH
        ? `…${prefix.slice(-CONTEXT_LENGTH).replace(/^\S*\s/, '')}`
        : prefix,
    suffix:
      suffix.length > CONTEXT_LENGTH
        ? `${suffix.slice(0, CONTEXT_LENGTH).replace(/,?\s\S*$/, '')}…`
        : suffix,
  };
}
