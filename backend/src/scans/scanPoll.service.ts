import { POLL_INTERVAL_MS, scanSchema, type Scan, type ScanStage } from '@dishvane/core';

import type { Database } from '../database/schema';
import { ApiError } from '../http/apiError';
import type { RouteContext } from '../http/routePlugin';
import { getDishesJson } from './dish.repository';
import { escapeNonAscii } from './escapeNonAscii';
import { findScansWithoutDishes } from './scan.repository';

const scanFieldsSchema = scanSchema.omit({ dishes: true });

async function getScan(database: Database, userId: string, scanId: string): Promise<Scan> {
  const [scan] = await findScansWithoutDishes(database, userId, [scanId]);
  if (!scan) throw new ApiError('not_found');
  return scan;
}

/**
 * Returns an analyzing scan after its next change or POLL_INTERVAL_MS, and any other at once.
 * `dishes` is empty: `serializeScan` adds them.
 */
export async function pollScan(
  { database, scanProgress }: Pick<RouteContext, 'database' | 'scanProgress'>,
  userId: string,
  scanId: string,
  knownStage?: ScanStage
): Promise<Scan> {
  // Subscribing before the first read catches a change that commits during that read.
  const subscription = scanProgress.subscribe(scanId);
  try {
    const scan = await getScan(database, userId, scanId);
    if (scan.status !== 'analyzing' || (knownStage && knownStage !== scan.stage)) return scan;
    const hasChanged = await subscription.waitForChange(POLL_INTERVAL_MS);
    return hasChanged ? await getScan(database, userId, scanId) : scan;
  } finally {
    subscription.unsubscribe();
  }
}

/**
 * Returns the JSON of `scan` with its stored dishes. Their text is inserted as it is, since parsing
 * and serializing a large menu again would block the event loop for tens of milliseconds.
 */
export async function serializeScan(database: Database, scan: Scan): Promise<string> {
  const fieldsJson = escapeNonAscii(JSON.stringify(scanFieldsSchema.parse(scan)));
  const dishesJson = scan.status === 'done' ? await getDishesJson(database, scan.id) : '[]';
  return `${fieldsJson.slice(0, -1)},"dishes":${dishesJson}}`;
}
