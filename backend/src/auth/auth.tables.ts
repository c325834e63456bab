export interface AuthTables {
  signInCodes: {
    emailHash: string;
    /** Identifies the network that requested the code. */
    networkHash: string;
    codeHash: string;
    /** Attempts from the requesting network. */
    attemptCount: number;
    /** Attempts from all other networks together. */
    foreignAttemptCount: number;
    expiresAt: Date;
  };
  sessions: {
    tokenHash: string;
    userId: string;
    lastUsedAt: Date;
  };
}
