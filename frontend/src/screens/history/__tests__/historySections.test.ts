import { buildDish, buildScan } from '@dishvane/core/testing';

import { formatScanDate } from '@/components/scan/scanLabels';
import { createScanEntry } from '@/services/offline/scanEntry';
import { createSearchText } from '@/services/offline/searchText';

import { groupScansByDate, searchScans } from '../historySections';

function buildSummary(overrides) {
  const entry = createScanEntry(buildScan(overrides));
  return { ...entry, restaurantSearchText: createSearchText(entry.restaurantName ?? '') };
}

describe('searchScans', () => {
  const summaries = [
    buildSummary({ restaurantName: "Joe's Café", dishes: [buildDish({ name: 'Stir-fried Phở' })] }),
    buildSummary({
      restaurantName: '麺屋 はな',
      dishes: [buildDish({ name: '味噌ラーメン', translatedName: 'Miso ramen' })],
    }),
    buildSummary({ restaurantName: null, dishes: [buildDish({ name: 'Weißwurst' })] }),
  ];

  it.each([
    ['', [0, 1, 2]],
    ['  CAFE\u00a0', [0]],
    ['cafe\u0301', [0]],
    ['joe’s', [0]],
    ['joes', [0]],
    ['\u200bjoe', [0]],
    ['pho stir fried joe', [0]],
    ['ﾗｰﾒﾝ', [1]],
    ['Ramen', [1]],
    ['weisswurst', [2]],
    ['joe ramen', []],
    ['null', []],
  ])('finds the scans for %j', (query, expectedIndexes) => {
    expect(searchScans(summaries, query)).toEqual(expectedIndexes.map((index) => summaries[index]));
  });
});

describe('dates', () => {
  const now = new Date(2027, 0, 10, 0, 5);
  const summaries = [
    new Date(2027, 0, 10, 0, 1),
    new Date(2027, 0, 9, 23, 59),
    new Date(2027, 0, 4, 0, 0),
    new Date(2027, 0, 3, 23, 59),
    new Date(2026, 11, 31, 23, 59),
    new Date(2026, 0, 3),
  ].map((date) => buildSummary({ createdAt: date.toISOString() }));

  it('are grouped and labelled by local calendar day', () => {
    const labels = groupScansByDate(summaries, now).map(({ title, data }) => [
      title,
      data.map(({ createdAt }) => formatScanDate(createdAt, now)),
    ]);
    expect(labels).toEqual([
      ['This week', ['Today', 'Yesterday', 'Monday']],
      ['January 2027', ['3 Jan']],
      ['December 2026', ['31 Dec']],
      ['January 2026', ['3 Jan 2026']],
    ]);
  });
});
