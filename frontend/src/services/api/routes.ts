export const API_ROUTES = {
  health: '/health',
  codeRequest: '/auth/code/request',
  codeVerify: '/auth/code/verify',
  session: '/auth/session',
  account: '/me',
  scans: '/scans',
  scan: (scanId: string) => `/scans/${encodeURIComponent(scanId)}`,
  scanCancel: (scanId: string) => `/scans/${encodeURIComponent(scanId)}/cancel`,
  uploadCancel: '/scans/cancel',
  billingVerify: '/billing/verify',
  syncEdits: '/sync/edits',
  syncChanges: '/sync/changes',
} as const;
