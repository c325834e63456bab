import { z } from 'zod';

import { userSchema } from '../model/user';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
/** RFC 5321, section 4.5.3.1.3, without the angle brackets. */
const MAX_EMAIL_LENGTH = 254;

const EMAIL_MESSAGE = 'Enter an email address like name@example.com.';
const CODE_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH}-digit code from the email.`;

/** Maps full-width forms to ASCII and removes the invisible marks that copied text carries. */
function normalizeTypedText(text: string): string {
  return text.normalize('NFKC').replace(/\p{Cf}/gu, '');
}

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .overwrite((text) => normalizeTypedText(text).trim().toLowerCase())
  .max(MAX_EMAIL_LENGTH, { error: EMAIL_MESSAGE, abort: true })
  .regex(z.regexes.html5Email, { error: EMAIL_MESSAGE, abort: true })
  .regex(/@.+\.[a-z][a-z0-9-]+$/, EMAIL_MESSAGE);

export const signInCodeSchema = z
  .string(CODE_MESSAGE)
  .overwrite((text) => normalizeTypedText(text).replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), CODE_MESSAGE);

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeVerificationSchema = z.object({ email: emailSchema, code: signInCodeSchema });

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;
