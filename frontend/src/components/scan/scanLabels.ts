import { isLanguageCode, LANGUAGE_NAMES } from '@dishvane/core';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

export const DAYS_PER_WEEK = 7;

export function getRestaurantLabel(restaurantName: string | null): string {
  return restaurantName || 'Unnamed restaurant';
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
  return format(createdAt, isSameYear(now, createdAt) ? 'd MMM' : 'd MMM yyyy');
}
