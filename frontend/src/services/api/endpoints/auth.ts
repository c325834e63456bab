import { sessionSchema, type Session } from '@dishvane/core';

import { emptyResponseSchema, type ApiClient } from '../client';
import { API_ROUTES } from '../routes';

export function requestSignInCode(client: ApiClient, email: string): Promise<void> {
  return client.request({
    method: 'POST',
    url: API_ROUTES.codeRequest,
    data: { email },
    schema: emptyResponseSchema,
  });
}

export function verifySignInCode(client: ApiClient, email: string, code: string): Promise<Session> {
  return client.request({
    method: 'POST',
    url: API_ROUTES.codeVerify,
    data: { email, code },
    schema: sessionSchema,
  });
}

export function revokeSession(client: ApiClient): Promise<void> {
  return client.request({ method: 'DELETE', url: API_ROUTES.session, schema: emptyResponseSchema });
}
