import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@dishvane/core';
import { createTransport } from 'nodemailer';
import { z } from 'zod';

import { ApiError } from '../http/apiError';

const SMTP_TIMEOUT_MS = 8000;

const smtpErrorSchema = z
  .object({ code: z.string(), command: z.string(), responseCode: z.number() })
  .partial()
  .catch({});

export interface SignInMailer {
  sendCode(email: string, code: string): Promise<void>;
}

/** Drops the SMTP server's reply text, which can quote the recipient and the message. */
function convertSmtpError(error: unknown): ApiError {
  const details = smtpErrorSchema.parse(error);
  if (details.command === 'RCPT TO' && (details.responseCode ?? 0) >= 500) {
    const message = "We couldn't send an email to that address. Check it and try again.";
    return new ApiError('invalid_request', { message });
  }
  const cause = new Error(`SMTP delivery failed: ${JSON.stringify(details)}`);
  return new ApiError('mail_unavailable', { cause });
}

export function createSignInMailer(smtpUrl: string, sender: string): SignInMailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendCode(email, code) {
      const paragraphs = [
        `Your Dishvane sign-in code is ${code}`,
        `It works once, for the next ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
        "If you didn't ask for it, you can ignore this email.",
      ];
      try {
        await transport.sendMail({
          from: sender,
          to: { name: '', address: email },
          subject: `${code} is your Dishvane code`,
          text: `${paragraphs.join('\n\n')}\n`,
          headers: { 'Auto-Submitted': 'auto-generated' },
        });
      } catch (error) {
        throw convertSmtpError(error);
      }
    },
  };
}
