import { isLanguageCode, LANGUAGE_NAMES } from '@dishvane/core';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import { formatMenuName } from '@/components/dish/formatMenuName';

export const DAYS_PER_WEEK = 7;
const DAYS_PER_YEAR = 365;
const MAX_ACRONYM_LENGTH = 4;

export function getRestaurantLabel(restaurantName: string | null): string {
  if (!restaurantName) return 'Unnamed restaurant';
  return restaurantName.length > MAX_ACRONYM_LENGTH
    ? formatMenuName(restaurantName)
    : restaurantName;
}

export function getLanguageName(language: string): string | null {
  return isLanguageCode(language) ? LANGUAGE_NAMES[language] : null;
}

export function formatDishCount(dishCount: number): string {
  return dishCount === 1 ? '1 dish' : `${dishCount} dishes`;
}

/** Returns "Today", "Yesterday", "Monday", "2 Jan" or "28 Dec 2026", in the phone's time zone. */
export function formatScanDate(createdAt: string, now: Date): string {
  const ageInDays = differenceInCalendarDays(now, createdAt);
  if (ageInDays <= 0) return 'Today';
  if (ageInDays === 1) return 'Yesterday';
  if (ageInDays < DAYS_PER_WEEK) return format(createdAt, 'EEEE');
  return format(createdAt, ageInDays < DAYS_PER_YEAR ? 'd MMM' : 'd MMM yyyy');
}
