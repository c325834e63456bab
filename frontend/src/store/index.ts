export { createAppStores, type AppStores } from './createAppStores';
export type { ScanSummary } from './scanStore';
export type { ThemePreference } from './settingsStore';
export * from './StoreProvider';
export { useCurrentSnapshot, useDishSnapshot } from './useDishSnapshot';
export { useScan } from './useScan';
