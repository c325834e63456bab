import {
  cancelledUploadSchema,
  createdScanSchema,
  SCAN_TIMEOUT_MS,
  type Scan,
  type ScanStage,
} from '@dishvane/core';
import { z } from 'zod';

import { receivedScanSchema } from '../../receivedScanSchema';
import type { ApiClient } from '../client';
import { API_ROUTES } from '../routes';

const POLL_TIMEOUT_MS = 15_000;
const CANCEL_TIMEOUT_MS = 5000;

interface CreateScanOptions {
  idempotencyKey: string;
  signal: AbortSignal;
  onProgress: (uploadedFraction: number) => void;
}

export function createScan(
  client: ApiClient,
  data: FormData | { source: 'link'; url: string },
  { idempotencyKey, signal, onProgress }: CreateScanOptions
) {
  return client.request({
    method: 'POST',
    url: API_ROUTES.scans,
    schema: createdScanSchema,
    data,
    headers: { 'Idempotency-Key': idempotencyKey },
    timeout: SCAN_TIMEOUT_MS,
    signal,
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
  });
}

/** A long poll: the server answers when the scan leaves `stage`, or after 2 seconds. */
export function pollScan(
  client: ApiClient,
  scanId: string,
  { stage, signal }: { stage?: ScanStage; signal: AbortSignal }
): Promise<Scan> {
  return client.request({
    method: 'GET',
    url: API_ROUTES.scan(scanId),
    schema: receivedScanSchema,
    params: { stage },
    timeout: POLL_TIMEOUT_MS,
    signal,
  });
}

export function cancelScan(client: ApiClient, scanId: string) {
  return client.request({
    method: 'POST',
    url: API_ROUTES.scanCancel(scanId),
    schema: z.unknown(),
    timeout: CANCEL_TIMEOUT_MS,
  });
}

/** Cancels a scan whose id has not arrived. The reply has a `scanId` if it is already done. */
export function cancelUpload(client: ApiClient, idempotencyKey: string) {
  return client.request({
    method: 'POST',
    url: API_ROUTES.uploadCancel,
    schema: cancelledUploadSchema,
    headers: { 'Idempotency-Key': idempotencyKey },
    timeout: CANCEL_TIMEOUT_MS,
  });
}
