import { randomUUID } from 'node:crypto';

import {
  createdScanSchema,
  PREMIUM_PRODUCT_IDS,
  scanSchema,
  sessionSchema,
  type Scan,
  type Session,
} from '@dishvane/core';

import type { Inbox } from './inbox';

const PREMIUM_DURATION_MS = 30 * 86_400_000;

interface ApiResponse {
  status: number;
  headers: Headers;
  body: unknown;
}

/** A link, or the images of a photo scan. */
type ScanInput = string | Buffer[];
type RequestHeaders = Record<string, string>;

function createScanBody(input: ScanInput): unknown {
  if (typeof input === 'string') return { source: 'link', url: input };
  const form = new FormData();
  form.set('source', 'photo');
  for (const image of input) {
    form.append('images', new Blob([image], { type: 'image/jpeg' }), 'page.jpg');
  }
  return form;
}

function getSuccessBody({ status, body }: ApiResponse): unknown {
  if (status >= 300) throw new Error(`Request failed with ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** A plain HTTP client of the API, for tests and benchmarks. */
export class ApiClient {
  constructor(
    readonly url: string,
    readonly token?: string
  ) {}

  /** Sends `body` as JSON unless it is FormData. Resolves for every status. */
  async request(
    method: string,
    path: string,
    body?: unknown,
    headers: RequestHeaders = {}
  ): Promise<ApiResponse> {
    const isForm = body instanceof FormData;
    const response = await fetch(this.url + path, {
      method,
      body: isForm ? body : JSON.stringify(body),
      headers: {
        ...(!isForm && { 'content-type': 'application/json' }),
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...headers,
      },
    });
    const text = await response.text();
    const { status } = response;
    return { status, headers: response.headers, body: text ? JSON.parse(text) : undefined };
  }

  /** Returns the response's body, and rejects unless its status is 2xx. */
  async fetchBody(method: string, path: string, body?: unknown): Promise<unknown> {
    return getSuccessBody(await this.request(method, path, body));
  }

  postScan(input: ScanInput, headers?: RequestHeaders): Promise<ApiResponse> {
    return this.request('POST', '/scans', createScanBody(input), headers);
  }

  /** Returns the id of the new scan. */
  async startScan(input: ScanInput): Promise<string> {
    return createdScanSchema.parse(getSuccessBody(await this.postScan(input))).id;
  }

  /** Polls until the scan is done, failed or cancelled. */
  async waitForScan(scanId: string): Promise<Scan> {
    const scan = scanSchema.parse(await this.fetchBody('GET', `/scans/${scanId}`));
    return scan.status === 'analyzing' ? this.waitForScan(scanId) : scan;
  }

  async runScan(input: ScanInput): Promise<Scan> {
    return this.waitForScan(await this.startScan(input));
  }

  /** Posts a fake receipt, which only a development server accepts. */
  async buyPremium(expiresAt = new Date(Date.now() + PREMIUM_DURATION_MS)): Promise<void> {
    const productId = PREMIUM_PRODUCT_IDS.monthly;
    const receipt = JSON.stringify({ purchaseId: randomUUID(), productId, expiresAt });
    await this.fetchBody('POST', '/billing/verify', { platform: 'ios', receipt });
  }
}

export type SignedInClient = ApiClient & Session;

/** Signs in with a mailed code. Without `email`, it creates a new account. */
export async function signInWithInbox(
  url: string,
  inbox: Inbox,
  email = `diner-${randomUUID()}@example.com`
): Promise<SignedInClient> {
  const client = new ApiClient(url);
  await client.fetchBody('POST', '/auth/code/request', { email });
  const code = await inbox.waitForCode(email);
  const session = await client.fetchBody('POST', '/auth/code/verify', { email, code });
  return Object.assign(new ApiClient(url), sessionSchema.parse(session));
}
