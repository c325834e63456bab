import type { Scan } from '@dishvane/core';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

import { receivedScanSchema } from '../receivedScanSchema';

/** Android cannot read an AsyncStorage row of 2 MB or more. */
const MAX_UNCOMPRESSED_BYTES = 1.75 * 2 ** 20;

/**
 * Returns `scan` as JSON, or as Base64 of deflated JSON if that exceeds `MAX_UNCOMPRESSED_BYTES`.
 * Smaller scans are not compressed, because both directions block the JavaScript thread.
 */
export function encodeScan(scan: Scan): string {
  const json = JSON.stringify(scan);
  const bytes = strToU8(json);
  if (bytes.length <= MAX_UNCOMPRESSED_BYTES) return json;
  return btoa(strFromU8(deflateSync(bytes, { level: 1 }), true));
}

/** Inverts `encodeScan`. Throws if `text` is corrupt. */
export function decodeScan(text: string): Scan {
  const json = text.startsWith('{') ? text : strFromU8(inflateSync(strToU8(atob(text), true)));
  return receivedScanSchema.parse(JSON.parse(json));
}
