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

export function isDietLabel(text: string): boolean {
  return isDietMark(text) || DIET_LABEL_PATTERN.test(foldText(text));
}

/** Tells "Milk" and "Contains nuts" from the caption of a photo, such as "Fish and chips". */
function isAllergenLabel(text: string, isMarkedAsAllergen: boolean): boolean {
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
  const className = getAttribute(element, 'class');
  if (tagName === 'svg')
    labels.push(...childNodes.filter(({ nodeName }) => nodeName === 'title').map(getText));
  const source = getAttribute(element, 'data-src', 'src').slice(-MAX_LABEL_LENGTH);
  if (/al+erg/i.test(source))
    labels.push(splitIdentifiers(/([^/]*)\.\w+$/.exec(source)?.[1] ?? ''));
  // Font icons such as "fa-fish" also decorate headings, so only these classes count.
  if (childNodes.length === 0 && /al+erg|diet|vegan|vegetari|gluten/i.test(className))
    labels.push(...splitIdentifiers(className).split(','));
  return labels.filter((label) => label !== '' && label.length <= MAX_LABEL_LENGTH);
}

/** Returns the allergens or the diet that `element` shows as an icon or a tooltip, if any. */
export function readIconLabel(element: Element): string | undefined {
  if (element.attrs.length === 0 && element.tagName !== 'svg') return undefined;
  return listLabels(element)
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

/** Templates render every badge and hide those that do not apply. */
export function isHiddenDietBadge(element: Element): boolean {
  const isHidden =
    element.attrs.some(({ name }) => name === 'hidden') ||
    /display: ?none|visibility: ?hidden/.test(getAttribute(element, 'style')) ||
    /(?:^| )(?:hidden|hide|d-none|invisible|inactive|disabled|off|false)(?: |$)/.test(
      getAttribute(element, 'class')
    );
  if (!isHidden || element.childNodes.length > MAX_BADGE_NODE_COUNT) return false;
  const iconLabels = [element, ...element.childNodes].map(
    (node) => ('attrs' in node && readIconLabel(node)) || ''
  );
  return [getText(element).slice(0, MAX_LABEL_LENGTH), ...iconLabels].some(isDietLabel);
}
