import { ScanError, type AnalyzedMenu, type ScanStage } from '@dishvane/core';
import workerpool from 'workerpool';

import type { AnalysisInput, Analyzer } from './analyzer';

/** An error's class does not survive the trip between processes, so a `ScanError` is a result. */
export type AnalysisResult =
  { menu: AnalyzedMenu } | { error: Pick<ScanError, 'code' | 'message'> };

function emitStage(stage: ScanStage): void {
  workerpool.workerEmit(stage);
}

/** Runs the analyses that the parent process's `AnalyzerPool` sends. */
export function serveAnalyzer(analyzer: Analyzer): void {
  workerpool.worker({
    async analyze(input: AnalysisInput): Promise<AnalysisResult> {
      emitStage('reading');
      try {
        return { menu: await analyzer(input, { onStage: emitStage }) };
      } catch (error) {
        if (!(error instanceof ScanError)) throw error;
        return { error: { code: error.code, message: error.message } };
      }
    },
  });
}
