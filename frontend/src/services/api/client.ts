import { apiErrorSchema } from '@dishvane/core';
import axios, { type AxiosError, type AxiosRequestConfig } from 'axios';
import { z } from 'zod';

import { ApiError } from './errors';

const DEFAULT_TIMEOUT_MS = 30_000;

/** The body of a 204 response. It rejects the 200 page of a captive portal. */
export const emptyResponseSchema = z.literal('').transform((): void => undefined);

interface ApiRequest<Body> extends Pick<
  AxiosRequestConfig<unknown>,
  'data' | 'params' | 'headers' | 'timeout' | 'signal' | 'onUploadProgress'
> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  schema: z.ZodType<Body>;
}

export interface ApiClient {
  /** Resolves to the body as parsed by `schema`, or rejects with an `ApiError`. Never retries. */
  request: <Body>(request: ApiRequest<Body>) => Promise<Body>;
  setToken: (token: string | null) => void;
}

function convertAxiosError(error: AxiosError): ApiError {
  const options = { cause: error };
  if (error.response) {
    const { data: body } = apiErrorSchema.safeParse(error.response.data);
    return new ApiError(body?.code ?? 'invalid_response', body?.message ?? error.message, options);
  }
  if (error.code === 'ERR_CANCELED')
    return new ApiError('request_cancelled', error.message, options);
  const code = error.code === 'ETIMEDOUT' ? 'request_timeout' : 'network_error';
  return new ApiError(code, error.message, options);
}

/** `onUnauthorized` is called when the server refuses the current token. */
export function createApiClient(apiUrl: string, onUnauthorized: () => void): ApiClient {
  // No default Content-Type: with application/json, axios drops the files of a FormData body.
  const httpClient = axios.create({
    baseURL: apiUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  let currentToken: string | null = null;

  async function sendRequest(config: AxiosRequestConfig<unknown>): Promise<unknown> {
    const token = currentToken;
    const headers = { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) };
    try {
      return (await httpClient.request<unknown>({ ...config, headers })).data;
    } catch (error) {
      if (!axios.isAxiosError(error)) throw error;
      const apiError = convertAxiosError(error);
      if (apiError.code === 'unauthorized' && token === currentToken) onUnauthorized();
      throw apiError;
    }
  }

  return {
    async request({ schema, ...config }) {
      const result = schema.safeParse(await sendRequest(config));
      if (result.success) return result.data;
      const message = `The response to ${config.method} ${config.url} does not match its schema.`;
      throw new ApiError('invalid_response', message, { cause: result.error });
    },
    setToken(token) {
      currentToken = token;
    },
  };
}
