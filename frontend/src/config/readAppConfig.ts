import Constants from 'expo-constants';
import { z } from 'zod';

import type { LegalUrls } from './legalUrls';

const httpUrlSchema = z.url({ protocol: /^https?$/ });
const extraSchema = z.object({
  API_URL: httpUrlSchema,
  TERMS_URL: httpUrlSchema,
  PRIVACY_URL: httpUrlSchema,
});

/** Returns the settings that app.config.ts embedded. Throws if one is missing or invalid. */
export function readAppConfig(): { apiUrl: string; legalUrls: LegalUrls } {
  const { data: extra, error } = extraSchema.safeParse(Constants.expoConfig?.extra);
  if (error) throw new Error(`Invalid settings in frontend/.env:\n${z.prettifyError(error)}`);
  return {
    apiUrl: extra.API_URL.replace(/\/$/, ''),
    legalUrls: { terms: extra.TERMS_URL, privacy: extra.PRIVACY_URL },
  };
}
