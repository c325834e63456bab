import { foldText } from '@dishvane/core';
import { findAllergensInText, getFoodTextFeatures } from '@dishvane/food-analysis';

import { isDietMark } from '../../text/annotations';
import { hasCue, hasOnlyCues } from '../../text/cues';
import { type Element, getAttribute, getText, normalizeText } from '../htmlDocument';
import { splitIdentifiers } from './elementContext';

const MAX_LABEL_LENGTH = 120;
const MAX_BADGE_NODE_COUNT = 3;
const FILLER_PATTERN =
  /\b(?:icons?|ico|symbol|logo|badge|label|img|dish|al+erg\p{L}*|diet(?:ary)?|\d+)(?!\p{L}):?/giu;
const CONTAINS_PATTERN = /^(?:contains?|may contain|enthalt|contiene|contient|contem|bevat)\b/;
const DIET_LABEL_PATTERN =
  /^(?:suitable for )?(?:vegan\w*|vegetari\w+|halal|\w+[- ]?fre[ei]|(?:sin|sans|senza|sem) (?:glut|la[ct]t)\w+)$/;

const EMOJI_LABELS = { '🥜': 'nuts', '🥛': 'milk', '🥚': 'egg', '🐟': 'fish', '🦐': 'shellfish' };

export function isDietLabel(text: string): boolean {
  return isDietMark(text) || DIET_LABEL_PATTERN.test(foldText(text));
}

/** Tells "Milk" and "Contains nuts" from the caption of a photo, such as "Fish and chips". */
export function isAllergenLabel(text: string, isMarkedAsAllergen: boolean): boolean {
  const foldedText = foldText(text);
  if (isMarkedAsAllergen || CONTAINS_PATTERN.test(foldedText))
    return findAllergensInText(text).length > 0;
  return (
    hasCue(foldedText, 'allergenName') &&
    hasOnlyCues(
      foldedText.replace(/\b(?:tree|seeds?|containing|and|dioxide)\b/g, ''),
      'allergenName'
    ) &&
    getFoodTextFeatures(text).headingTermCount < 2
  );
}

function listLabels(element: Element): string[] {
  const { tagName, childNodes } = element;
  const labels = [
    getAttribute(element, 'alt'),
    getAttribute(element, 'title', 'aria-label', 'data-tooltip', 'data-original-title'),
  ];
  // The file of an icon that says "Vegan on request" may be that of the claim.
  if (labels.some((label) => label && hasCue(foldText(label.slice(0, MAX_LABEL_LENGTH)), 'offer')))
    return labels;
  const className = getAttribute(element, 'class');
  if (tagName === 'svg')
    labels.push(...childNodes.filter(({ nodeName }) => nodeName === 'title').map(getText));
  const source = getAttribute(element, 'data-src', 'src').slice(-MAX_LABEL_LENGTH);
  const fileLabel = source && splitIdentifiers(/([^/]*)\.\w+$/.exec(source)?.[1] ?? '');
  const isAllergenIcon = /icon/i.test(source) && findAllergensInText(fileLabel).length > 0;
  if (isAllergenIcon || /al+erg/i.test(source)) labels.push(fileLabel);
  // Font icons such as "fa-fish" also decorate headings, so only these classes count.
  if (
    childNodes.length === 0 &&
    /al+erg|diet|vegan|vegetari|gluten|nuts?\b|dairy|sesame/i.test(className)
  )
    labels.push(...splitIdentifiers(className).split(','));
  return labels;
}

/** Returns the allergens or the diet that `element` shows as an icon or a tooltip, if any. */
export function readIconLabel(element: Element): string | undefined {
  if (element.attrs.length === 0 && element.tagName !== 'svg') return undefined;
  return listLabels(element)
    .filter((label) => label !== '' && label.length <= MAX_LABEL_LENGTH)
    .map((label) => ({
      text: normalizeText(label.replace(FILLER_PATTERN, '')).replace(/^[ :-]+|[ ,-]+$/g, ''),
      isMarkedAsAllergen: /al+erg/i.test(
        label +
          getAttribute(element, 'class') +
          getAttribute(element, 'data-src', 'src').slice(-MAX_LABEL_LENGTH)
      ),
    }))
    .find(
      ({ text, isMarkedAsAllergen }) =>
        isDietLabel(text) || isAllergenLabel(text, isMarkedAsAllergen)
    )?.text;
}

/** Returns the allergens that the card `element` shows as emoji or keeps for a script to show. */
export function readExtraLabel(element: Element): string {
  // A leading emoji more often decorates a heading.
  const ownText = element.childNodes
    .map((node) => ('value' in node ? node.value : ''))
    .join('')
    .replace(/^\P{L}+(?=\p{L})/u, '');
  const emojiLabels = Object.entries(EMOJI_LABELS).flatMap(([emoji, label]) =>
    ownText.includes(emoji) ? label : []
  );
  const dataLabel = getAttribute(element, 'data-allergens', 'data-allergen')
    .slice(0, MAX_LABEL_LENGTH)
    .replace(/[\s\p{P}]*,[\s\p{P}]*/gu, ', ')
    .replace(/["[\]]/g, '');
  return [...emojiLabels, ...(isAllergenLabel(dataLabel, true) ? [dataLabel] : [])].join(', ');
}

/** Templates render every badge and hide those that do not apply. */
export function isHiddenDietBadge(element: Element): boolean {
  const isHidden =
    element.attrs.some(({ name }) => name === 'hidden') ||
    /display: ?none|visibility: ?hidden/.test(getAttribute(element, 'style')) ||
    /(?:^| )(?:hidden|hide|d-none|invisible|inactive|disabled|off|false|no)(?: |$)/.test(
      getAttribute(element, 'class')
    );
  if (!isHidden || element.childNodes.length > MAX_BADGE_NODE_COUNT) return false;
  const iconLabels = [element, ...element.childNodes].map(
    (node) => ('attrs' in node && readIconLabel(node)) || ''
  );
  return [getText(element).slice(0, MAX_LABEL_LENGTH), ...iconLabels].some(isDietLabel);
}
