const INITIAL_PAGE_DURATION_MS = 2000;
/** The average is a plain mean up to this many samples, and a moving average afterwards. */
const MAX_SAMPLE_COUNT = 8;
/** Limits the effect of one hung scan on the average. */
const MAX_SAMPLE_RATIO = 4;

interface RunningScan {
  startedAtMs: number;
  pageCount: number;
}

/** Estimates the pages per second of a consumer with `slotCount` concurrent scans. */
export class ThroughputEstimator {
  private readonly runningScans = new Set<RunningScan>();
  private pageDurationMs = INITIAL_PAGE_DURATION_MS;
  private sampleCount = 1;

  constructor(private readonly slotCount: number) {}

  recordStart(scan: RunningScan): void {
    this.runningScans.add(scan);
  }

  /** An incomplete scan gives only a lower bound, so it can raise the average but not lower it. */
  recordEnd(scan: RunningScan, nowMs: number, isComplete: boolean): void {
    this.runningScans.delete(scan);
    const durationMs = (nowMs - scan.startedAtMs) / scan.pageCount;
    if (!isComplete && durationMs < this.pageDurationMs) return;
    const sampleMs = Math.min(durationMs, MAX_SAMPLE_RATIO * this.pageDurationMs);
    this.sampleCount = Math.min(this.sampleCount + 1, MAX_SAMPLE_COUNT);
    this.pageDurationMs += (sampleMs - this.pageDurationMs) / this.sampleCount;
  }

  /** A slot whose scan has already taken longer than the average counts at that lower speed. */
  getPagesPerSecond(nowMs: number): number {
    let pagesPerMs = (this.slotCount - this.runningScans.size) / this.pageDurationMs;
    for (const { startedAtMs, pageCount } of this.runningScans) {
      pagesPerMs += 1 / Math.max(this.pageDurationMs, (nowMs - startedAtMs) / pageCount);
    }
    return 1000 * pagesPerMs;
  }
}
