import {
  changesPageSchema,
  scanSchema,
  type ChangesPage,
  type QueuedEdit,
  type Scan,
} from '@dishvane/core';

import { emptyResponseSchema, type ApiClient } from '../client';
import { API_ROUTES } from '../routes';

export function sendEdit(client: ApiClient, edit: QueuedEdit, signal: AbortSignal): Promise<void> {
  return client.request({
    method: 'POST',
    url: API_ROUTES.syncEdits,
    data: edit,
    schema: emptyResponseSchema,
    signal,
  });
}

export function fetchChanges(
  client: ApiClient,
  cursor: number,
  signal: AbortSignal
): Promise<ChangesPage> {
  return client.request({
    method: 'GET',
    url: API_ROUTES.syncChanges,
    params: { cursor },
    schema: changesPageSchema,
    signal,
  });
}

export function fetchScan(client: ApiClient, scanId: string, signal: AbortSignal): Promise<Scan> {
  return client.request({
    method: 'GET',
    url: API_ROUTES.scan(scanId),
    schema: scanSchema,
    signal,
  });
}
