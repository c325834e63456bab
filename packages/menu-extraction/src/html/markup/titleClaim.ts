import { type DietClaim, isLimitedClaim, readDietClaim } from '../../text/dietClaim';
import { PAGE_TITLE_RANK } from './elementContext';
import type { Field } from './fields';

/** Returns the claim of a page whose only `h1`, above `firstName`, reads like "Vegan menu". */
export function findTitleClaim(
  fields: readonly Field[],
  headings: ReadonlySet<Field>,
  firstName: Field | undefined
): DietClaim | undefined {
  const header = fields.slice(0, firstName?.index ?? 0);
  const [title, secondTitle] = fields.filter(({ context }) => context.rank === PAGE_TITLE_RANK);
  const claim = title && readDietClaim(title.printedText);
  if (!claim || secondTitle || title.context.href || !header.includes(title)) return undefined;
  const listTexts = (others: Field[]) =>
    others.filter((other) => other !== title).map(({ printedText }) => printedText);
  return isLimitedClaim(claim, listTexts(header), listTexts([...headings])) ? undefined : claim;
}
