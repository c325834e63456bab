import type { AnalyzedMenu, ScanStage } from '@dishvane/core';

export type AnalysisInput = { source: 'photo'; images: Buffer[] } | { source: 'link'; url: string };

export interface AnalysisOptions {
  signal?: AbortSignal;
  /** An analysis starts in the stage `reading`; this reports each later stage. */
  onStage?: (stage: ScanStage) => void;
}

/** Rejects with `ScanError` for a menu that cannot be read, and promptly once `signal` aborts. */
export type Analyzer = (input: AnalysisInput, options?: AnalysisOptions) => Promise<AnalyzedMenu>;
