export type { AnalysisFailure } from './analysisStore';
export type { BillingStatus } from './billingStore';
export { createAppStores } from './createAppStores';
export type { ScanSummary } from './scanStore';
export type { ThemePreference } from './settingsStore';
export * from './StoreProvider';
export { useCurrentSnapshot, useDishSnapshot } from './useDishSnapshot';
export { useScan } from './useScan';
export { useScanSummaries } from './useScanSummaries';
