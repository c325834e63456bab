import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subDays } from 'date-fns/subDays';

import { DAYS_PER_WEEK } from '@/components/scan/scanLabels';
import { createSearchText } from '@/services/offline/searchText';
import type { ScanSummary } from '@/store';

interface HistorySection {
  title: string;
  /** The earliest `createdAt` that belongs to the section. */
  key: string;
  data: ScanSummary[];
}

/** Keeps the scans whose restaurant or dish names have every word of `query`. */
export function searchScans(summaries: ScanSummary[], query: string): ScanSummary[] {
  const words = createSearchText(query).split(' ');
  return summaries.filter(({ restaurantSearchText, dishSearchText }) =>
    words.every((word) => restaurantSearchText.includes(word) || dishSearchText.includes(word))
  );
}

/** Groups `summaries`, which are newest first, into the last seven days and then months. */
export function groupScansByDate(summaries: ScanSummary[], now: Date): HistorySection[] {
  const weekStart = startOfDay(subDays(now, DAYS_PER_WEEK - 1));
  let section: HistorySection = { title: 'This week', key: weekStart.toISOString(), data: [] };
  const sections = [section];
  for (const summary of summaries) {
    if (summary.createdAt < section.key) {
      const monthStart = startOfMonth(summary.createdAt);
      section = { title: format(monthStart, 'MMMM yyyy'), key: monthStart.toISOString(), data: [] };
      sections.push(section);
    }
    section.data.push(summary);
  }
  return sections.filter(({ data }) => data.length > 0);
}
