import { isDietMark, isQualifiedMark } from '../../text/annotations';
import type { Field } from './fields';
import { COHESION_PER_LEVEL } from './textRuns';

/** Bounds the quadratic comparison. A longer record is no single dish. */
const MAX_MEMBER_COUNT = 60;
const CONTROL_PATTERN = /^(?:label|button|select)\b/;
const NEGATION_PATTERN = /[✗✘❌🚫]/u;

function isDietBadge({ text }: Field): boolean {
  return isDietMark(text.replace(/^\P{L}+|\P{L}+$/gu, ''));
}

/** Returns whether the badge at `index` is an option, an answered question or part of a legend. */
function isFalseBadge(members: readonly Field[], index: number, name: Field): boolean {
  const badge = members[index]!;
  const earlierFields = members.slice(0, index).filter((field) => field.index > name.index);
  const contentFields = earlierFields.filter((field) => !isDietBadge(field));
  const next = members.slice(index + 1).find((field) => !isDietBadge(field));
  const hasPrice = (field?: Field) => field !== undefined && field.prices.length > 0;
  const hasOwnPrice = hasPrice(badge) || (hasPrice(next) && !next?.hasWords);
  const getSharedDepth = (fields: Field[]) =>
    Math.floor(Math.min(...fields.map(({ cohesion }) => cohesion)) / COHESION_PER_LEVEL);
  const isOutsideCard =
    contentFields.some(hasPrice) &&
    getSharedDepth([...earlierFields, badge]) < getSharedDepth(contentFields);
  return (
    badge.context.path.slice(0, 2).some((selector) => CONTROL_PATTERN.test(selector)) ||
    NEGATION_PATTERN.test(badge.printedText) ||
    /^(?:no|non|nein)$/i.test(next?.text ?? '') ||
    isQualifiedMark(contentFields.at(-1)?.printedText ?? '', next?.printedText ?? '') ||
    (hasOwnPrice && [name, ...contentFields].some(hasPrice)) ||
    (isOutsideCard && members.filter(isDietBadge).length > 2)
  );
}

/** Removes the diet badges among the `members` of a record that make no claim about its dish. */
export function removeFalseBadges(members: readonly Field[], name: Field): Field[] {
  return members.filter(
    (field, index) =>
      !isDietBadge(field) ||
      (members.length <= MAX_MEMBER_COUNT && !isFalseBadge(members, index, name))
  );
}
