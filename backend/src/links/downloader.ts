import { ScanError } from '@dishvane/core';
import { createLimitError, createLinkError } from '@dishvane/menu-extraction';
import { type Agent, fetch, parseMIMEType, type Response } from 'undici';

import { getDirectUrl } from './directUrl';
import { createGuardedAgent, type LinkNetwork } from './network';

const MAX_DOWNLOAD_MEGABYTES = 20;
const MAX_REDIRECT_COUNT = 5;
const TIMEOUT_SECONDS = 15;
const REDIRECT_STATUSES = new Set([301, 302, 303, 307, 308]);
const REQUEST_HEADERS = {
  accept: 'text/html, application/pdf, image/jpeg, image/png, image/webp, */*;q=0.5',
  'user-agent': 'Mozilla/5.0 (compatible; Dishvane/1.0)',
};

export interface Download {
  /** The address after redirects. */
  url: string;
  file: Buffer;
  charset?: string;
}

function describeStatus(status: number): string {
  if (status === 404 || status === 410) return "This page doesn't exist any more";
  return [401, 403, 429].includes(status)
    ? "This website doesn't let us read it"
    : 'This website has a problem';
}

/** Downloads the files of one scan, which share its limits on size and time. */
export class Downloader {
  private readonly agent: Agent;
  private readonly signal?: AbortSignal;
  private remainingBytes = MAX_DOWNLOAD_MEGABYTES * 2 ** 20;
  private remainingMs = TIMEOUT_SECONDS * 1000;

  constructor(network: LinkNetwork, signal?: AbortSignal) {
    this.agent = createGuardedAgent(network);
    this.signal = signal;
  }

  /** Downloads `urls` in parallel. Rejects with a `link_unreadable` error if any of them fails. */
  async downloadAll(urls: readonly string[]): Promise<Download[]> {
    const controller = new AbortController();
    const signal = AbortSignal.any([controller.signal, ...(this.signal ? [this.signal] : [])]);
    const timeoutMessage = `This website took more than ${TIMEOUT_SECONDS} seconds, which is our limit.`;
    const timer = setTimeout(
      () => controller.abort(createLinkError(timeoutMessage)),
      this.remainingMs
    );
    const startedAtMs = performance.now();
    try {
      return await Promise.all(
        urls.map((url) => this.download(getDirectUrl(new URL(url)), signal))
      );
    } catch (error) {
      signal.throwIfAborted();
      if (error instanceof ScanError) throw error;
      // `fetch` wraps the error of the address guard.
      if (error instanceof Error && error.cause instanceof ScanError) throw error.cause;
      throw createLinkError("We couldn't reach this website.", error);
    } finally {
      clearTimeout(timer);
      controller.abort();
      this.remainingMs = Math.max(0, this.remainingMs - (performance.now() - startedAtMs));
    }
  }

  close(): Promise<void> {
    return this.agent.destroy();
  }

  private async download(url: URL, signal: AbortSignal, redirectCount = 0): Promise<Download> {
    if (!/^https?:$/.test(url.protocol))
      throw createLinkError("This link doesn't lead to a web page.");
    if (url.username || url.password)
      throw createLinkError("We don't open links that contain a user name or password.");
    const response = await fetch(url, {
      dispatcher: this.agent,
      headers: REQUEST_HEADERS,
      redirect: 'manual',
      signal,
    });
    if (response.ok) {
      const mimeType = parseMIMEType(response.headers.get('content-type') ?? '');
      const charset = mimeType === 'failure' ? undefined : mimeType.parameters.get('charset');
      return { url: url.href, file: await this.readBody(response), charset };
    }
    await response.body?.cancel();
    const location = response.headers.get('location');
    if (!location || !REDIRECT_STATUSES.has(response.status))
      throw createLinkError(`${describeStatus(response.status)} (error ${response.status}).`);
    if (redirectCount === MAX_REDIRECT_COUNT)
      throw createLimitError('This link', MAX_REDIRECT_COUNT, 'redirects');
    // Header values arrive as Latin-1, and servers send unescaped paths in UTF-8.
    return this.download(
      new URL(Buffer.from(location, 'latin1').toString(), url),
      signal,
      redirectCount + 1
    );
  }

  /** `fetch` has decompressed the chunks, so the limit applies to their real size. */
  private async readBody({ body, headers }: Response): Promise<Buffer> {
    const createSizeError = () => createLimitError('This menu', MAX_DOWNLOAD_MEGABYTES, 'MB');
    if (Number(headers.get('content-length')) > this.remainingBytes) throw createSizeError();
    const chunks: Uint8Array[] = [];
    for await (const chunk of (body ?? []) as AsyncIterable<Uint8Array>) {
      this.remainingBytes -= chunk.length;
      if (this.remainingBytes < 0) throw createSizeError();
      chunks.push(chunk);
    }
    return Buffer.concat(chunks);
  }
}
