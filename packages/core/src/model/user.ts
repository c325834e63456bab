import { utc } from '@date-fns/utc';
import { formatISO } from 'date-fns/formatISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { z } from 'zod';

export const FREE_SCANS_PER_MONTH = 3;

export const tierSchema = z.enum(['free', 'premium']);
export type Tier = z.infer<typeof tierSchema>;

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  createdAt: z.iso.datetime(),
  tier: tierSchema,
  premiumUntil: z.iso.datetime().nullable(),
  /** True once the diner has saved an answer to the allergy question. */
  isOnboarded: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const usageSchema = z.object({ periodStart: z.iso.date(), scansUsed: z.int().min(0) });
type Usage = z.infer<typeof usageSchema>;

/** Returns the first day of the UTC calendar month that contains `now`, as YYYY-MM-DD. */
export function getPeriodStart(now: Date): string {
  return formatISO(startOfMonth(now, { in: utc }), { representation: 'date' });
}

export function getTier(premiumUntil: Date | string | null, now: Date): Tier {
  return premiumUntil !== null && new Date(premiumUntil) > now ? 'premium' : 'free';
}

/** Returns the free scans left at `now`. A `usage` from an earlier month counts as zero. */
export function getRemainingScanCount(usage: Usage, now: Date): number {
  const scansUsed = usage.periodStart < getPeriodStart(now) ? 0 : usage.scansUsed;
  return Math.max(0, FREE_SCANS_PER_MONTH - scansUsed);
}
