export interface AuthTables {
  signInCodes: {
    emailHash: string;
    codeHash: string;
    attemptCount: number;
    expiresAt: Date;
  };
  sessions: {
    tokenHash: string;
    userId: string;
    lastUsedAt: Date;
  };
}
