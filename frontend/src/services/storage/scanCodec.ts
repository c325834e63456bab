import { scanSchema, type Scan } from '@dishvane/core';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

/** Higher levels block the JavaScript thread longer for a few percent in size. */
const COMPRESSION_LEVEL = 3;

/** Returns `scan` as Base64 of deflated JSON, because AsyncStorage holds only text. */
export function encodeScan(scan: Scan): string {
  const bytes = deflateSync(strToU8(JSON.stringify(scan)), { level: COMPRESSION_LEVEL });
  return btoa(strFromU8(bytes, true));
}

/** Inverts `encodeScan`. Throws if `text` is corrupt. */
export function decodeScan(text: string): Scan {
  const bytes = inflateSync(strToU8(atob(text), true));
  return scanSchema.parse(JSON.parse(strFromU8(bytes)));
}
