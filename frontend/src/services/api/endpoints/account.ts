import { accountSchema, type Account } from '@dishvane/core';

import { emptyResponseSchema, type ApiClient } from '../client';
import { API_ROUTES } from '../routes';

export function fetchAccount(client: ApiClient): Promise<Account> {
  return client.request({ method: 'GET', url: API_ROUTES.account, schema: accountSchema });
}

export function deleteAccount(client: ApiClient): Promise<void> {
  return client.request({ method: 'DELETE', url: API_ROUTES.account, schema: emptyResponseSchema });
}
