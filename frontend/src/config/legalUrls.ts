import { createContext } from 'react';

/** The pages that both stores require a subscription app to link to. */
export interface LegalUrls {
  terms: string;
  privacy: string;
}

export const LegalUrlsContext = createContext<LegalUrls | null>(null);
