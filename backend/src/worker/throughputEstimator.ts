const INITIAL_PAGE_DURATION_MS = 2000;
/** The average is a plain mean up to this many samples, and a moving average afterwards. */
const MAX_SAMPLE_COUNT = 8;
/** Limits the effect of one hung scan on the average. */
const MAX_SAMPLE_RATIO = 4;
/** By default, a photo scan has twice as many threads as it has cores once every slot is busy. */
const MAX_SATURATION_SLOWDOWN = 2;

interface RunningScan {
  startedAtMs: number;
  pageCount: number;
}

/** Estimates the pages per second of a consumer whose `slotCount` slots are all busy. */
export class ThroughputEstimator {
  /** Maps each running scan to the highest number of busy slots during its run. */
  private readonly runningScans = new Map<RunningScan, number>();
  private pageDurationMs = INITIAL_PAGE_DURATION_MS;
  private sampleCount = 1;

  constructor(private readonly slotCount: number) {}

  recordStart(scan: RunningScan): void {
    this.runningScans.set(scan, 1);
    for (const [runningScan, busySlotCount] of this.runningScans) {
      this.runningScans.set(runningScan, Math.max(busySlotCount, this.runningScans.size));
    }
  }

  /** An incomplete scan gives only a lower bound, so it can raise the average but not lower it. */
  recordEnd(scan: RunningScan, nowMs: number, isComplete: boolean): void {
    const busySlotCount = this.runningScans.get(scan) ?? this.slotCount;
    this.runningScans.delete(scan);
    const slowdown = Math.min(this.slotCount / busySlotCount, MAX_SATURATION_SLOWDOWN);
    const durationMs = (slowdown * (nowMs - scan.startedAtMs)) / scan.pageCount;
    if (!isComplete && durationMs < this.pageDurationMs) return;
    const sampleMs = Math.min(durationMs, MAX_SAMPLE_RATIO * this.pageDurationMs);
    this.sampleCount = Math.min(this.sampleCount + 1, MAX_SAMPLE_COUNT);
    this.pageDurationMs += (sampleMs - this.pageDurationMs) / this.sampleCount;
  }

  /** A slot whose scan has already taken longer than the average counts at that lower speed. */
  getPagesPerSecond(nowMs: number): number {
    let pagesPerMs = (this.slotCount - this.runningScans.size) / this.pageDurationMs;
    for (const { startedAtMs, pageCount } of this.runningScans.keys()) {
      pagesPerMs += 1 / Math.max(this.pageDurationMs, (nowMs - startedAtMs) / pageCount);
    }
    return 1000 * pagesPerMs;
  }
}
