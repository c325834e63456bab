import { describe, expect, it } from 'vitest';

import { ThroughputEstimator } from '../throughputEstimator';

function createEstimator(pageDurationMs) {
  const estimator = new ThroughputEstimator(2);
  for (let scanCount = 0; scanCount < 60; scanCount += 1) {
    estimator.recordEnd({ startedAtMs: 0, pageCount: 4 }, 4 * pageDurationMs, true);
  }
  return estimator;
}

describe('ThroughputEstimator', () => {
  it.each([
    [500, 4],
    [10_000, 0.2],
  ])('converges for pages of %i ms', (pageDurationMs, expectedPagesPerSecond) => {
    expect(createEstimator(pageDurationMs).getPagesPerSecond(0)).toBeCloseTo(
      expectedPagesPerSecond
    );
  });

  it('discounts the slot of a hung scan, and recovers most of it when the scan ends', () => {
    const estimator = createEstimator(1000);
    const scan = { startedAtMs: 0, pageCount: 1 };
    estimator.recordStart(scan);
    expect(estimator.getPagesPerSecond(50_000)).toBeCloseTo(1.02);
    estimator.recordEnd(scan, 60_000, false);
    expect(estimator.getPagesPerSecond(60_000)).toBeGreaterThan(1.4);
  });

  it.each([
    [1, 1],
    [2, 2],
  ])(
    'expects scans that ran %i at a time to give %i pages a second',
    (scanCount, expectedPagesPerSecond) => {
      const estimator = new ThroughputEstimator(2);
      for (let roundCount = 0; roundCount < 60; roundCount += 1) {
        const scans = Array.from({ length: scanCount }, () => ({ startedAtMs: 0, pageCount: 1 }));
        scans.forEach((scan) => estimator.recordStart(scan));
        scans.forEach((scan) => estimator.recordEnd(scan, 1000, true));
      }
      expect(estimator.getPagesPerSecond(0)).toBeCloseTo(expectedPagesPerSecond);
    }
  );

  it('is not raised by a scan that was cancelled early', () => {
    const estimator = createEstimator(1000);
    estimator.recordEnd({ startedAtMs: 0, pageCount: 1 }, 10, false);
    expect(estimator.getPagesPerSecond(0)).toBeCloseTo(2);
  });
});
