import {
  capitalize,
  getAllergenName,
  isPresent,
  type Dish,
  type FindingLevel,
} from '@dishvane/core';

import { Badge } from '@/components/base';

import { sortByPresence } from './sortByPresence';

export interface AllergenBadgeProps {
  foodName: string;
  level: FindingLevel;
  /** True for the diner's own allergy or restriction. */
  isExcluded: boolean;
}

/** Returns the diner's own allergies and restrictions first, and present before possible. */
export function listAllergenBadges({ analysis, exclusions }: Dish): AllergenBadgeProps[] {
  const badges = [
    ...sortByPresence(exclusions).map(({ foodName, level }) => ({
      foodName,
      level,
      isExcluded: true,
    })),
    ...sortByPresence(analysis.allergens).map(({ allergen, level }) => ({
      foodName: getAllergenName(allergen),
      level,
      isExcluded: false,
    })),
  ];
  return badges.filter(
    (badge) => badges.find(({ foodName }) => foodName === badge.foodName) === badge
  );
}

export function getAllergenBadgeLabel(badge: AllergenBadgeProps): string {
  return isPresent(badge) ? capitalize(badge.foodName) : `May have ${badge.foodName}`;
}

export function AllergenBadge(badge: AllergenBadgeProps) {
  const [variant, tone, icon] = isPresent(badge)
    ? (['filled', 'danger', 'warning'] as const)
    : (['dashed', 'warning', 'help-circle'] as const);
  return (
    <Badge
      label={getAllergenBadgeLabel(badge)}
      variant={variant}
      {...(badge.isExcluded && { tone, icon })}
    />
  );
}
