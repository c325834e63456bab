import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subDays } from 'date-fns/subDays';

import { DAYS_PER_WEEK } from '@/components/scan/scanLabels';
import { createSearchText } from '@/services/offline/searchText';
import type { ScanSummary } from '@/store';

interface HistorySection {
  title: string;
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
  let sectionStart = startOfDay(subDays(now, DAYS_PER_WEEK - 1)).toISOString();
  let section: HistorySection = { title: 'This week', data: [] };
  const sections = [section];
  for (const summary of summaries) {
    if (summary.createdAt < sectionStart) {
      sectionStart = startOfMonth(summary.createdAt).toISOString();
      section = { title: format(sectionStart, 'MMMM yyyy'), data: [] };
      sections.push(section);
    }
    section.data.push(summary);
  }
  return sections.filter(({ data }) => data.length > 0);
}
