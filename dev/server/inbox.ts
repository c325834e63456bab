import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';

import type { Closeable } from '@dishvane/backend';
import { emailSchema, SIGN_IN_CODE_LENGTH } from '@dishvane/core';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const MAIL_TIMEOUT_MS = 30_000;
const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

export type CodeListener = (email: string, code: string) => void;

export interface Inbox extends Closeable {
  smtpUrl: string;
  /** Returns the latest code for `email` that no earlier call has returned, waiting if necessary. */
  waitForCode(email: string): Promise<string>;
}

/** Starts an SMTP server on loopback that keeps the sign-in codes and delivers nothing. */
export async function startInbox(onCode?: CodeListener): Promise<Inbox> {
  const unreadCodes = new Map<string, string>();
  const arrivals = new EventEmitter();

  function storeCode(email: string, text: string): void {
    const code = CODE_PATTERN.exec(text)?.[0];
    if (!code) return;
    unreadCodes.set(email, code);
    arrivals.emit(email);
    onCode?.(email, code);
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ text = '' }) => {
        for (const { address } of envelope.rcptTo) storeCode(address, text);
        callback();
      }, callback);
    },
  });
  // A client that disconnects during a message emits 'error', which would end the process.
  server.on('error', () => undefined);
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  async function waitForCode(email: string): Promise<string> {
    const address = emailSchema.parse(email);
    const code = unreadCodes.get(address);
    unreadCodes.delete(address);
    if (code) return code;
    await once(arrivals, address, { signal: AbortSignal.timeout(MAIL_TIMEOUT_MS) });
    return waitForCode(email);
  }

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    waitForCode,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
