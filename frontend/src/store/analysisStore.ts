import type { Scan, ScanErrorCode } from '@dishvane/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getErrorMessage } from '../services/api/errorMessages';
import { hasErrorCode } from '../services/api/errors';
import {
  createScanSubmission,
  type ScanInput,
  type ScanProgress,
  type ScanSubmission,
  type SubmissionDependencies,
} from '../services/capture/scanSubmission';
import type { DataStores } from './createDataStores';

const TIMEOUT_MESSAGE = 'The analysis took longer than a minute.';
const UNSENT_CANCEL_MESSAGE =
  "We couldn't reach the server to cancel. If the scan finishes, you'll find it in History.";

export interface AnalysisFailure {
  /** `request_failed`: the outcome on the server is unknown. */
  code: ScanErrorCode | 'request_failed';
  message: string;
}

type Analysis =
  | { status: 'running'; progress: ScanProgress }
  | { status: 'failed'; failure: AnalysisFailure }
  | { status: 'done'; scanId: string }
  | { status: 'cancelled' };

interface AnalysisState {
  analysis: Analysis;
  input: ScanInput | null;
  isCancelling: boolean;
  /** Resolves when the analysis has left the `running` status. No action rejects. */
  startAnalysis: (input: ScanInput) => Promise<void>;
  retryAnalysis: () => Promise<void>;
  cancelAnalysis: () => Promise<void>;
}

function convertScan({ id, status, errorCode, errorMessage }: Scan): Analysis {
  if (status === 'done') return { status, scanId: id };
  return {
    status: 'failed',
    failure: { code: errorCode ?? 'timeout', message: errorMessage ?? TIMEOUT_MESSAGE },
  };
}

function getFailureCode(error: unknown): AnalysisFailure['code'] {
  if (hasErrorCode(error, 'limit_reached')) return 'limit_reached';
  return hasErrorCode(error, 'invalid_image', 'image_too_large')
    ? 'invalid_image'
    : 'request_failed';
}

export function createAnalysisStore(
  dependencies: SubmissionDependencies,
  { sync, scans, messages }: Pick<DataStores, 'sync' | 'scans' | 'messages'>
): StoreApi<AnalysisState> {
  let submission: ScanSubmission | undefined;
  let abortController = new AbortController();

  return createStore<AnalysisState>()((set, get) => {
    async function runSubmission({ runScan }: ScanSubmission): Promise<void> {
      abortController.abort();
      abortController = new AbortController();
      const { signal } = abortController;
      const setAnalysis = (analysis: Analysis) => {
        if (!signal.aborted) set({ analysis });
      };
      const onProgress = (progress: ScanProgress) => setAnalysis({ status: 'running', progress });

      onProgress({ stage: 'uploading', uploadedFraction: 0 });
      // The server scores with its own copy of the profile, so queued edits go first.
      await sync.getState().flushEdits();
      try {
        const scan = await runScan({ signal, onProgress });
        scans.getState().saveScan(scan);
        setAnalysis(convertScan(scan));
      } catch (error) {
        setAnalysis({
          status: 'failed',
          failure: { code: getFailureCode(error), message: getErrorMessage(error) },
        });
        // A refusal can mean that another phone has used the free scans.
        void sync.getState().synchronize();
      }
    }

    return {
      analysis: { status: 'cancelled' },
      input: null,
      isCancelling: false,

      startAnalysis(input) {
        set({ input });
        submission = createScanSubmission(dependencies, input);
        return runSubmission(submission);
      },

      async retryAnalysis() {
        if (submission) await runSubmission(submission);
      },

      async cancelAnalysis() {
        if (!submission || get().isCancelling) return;
        abortController.abort();
        set({ isCancelling: true });
        const isCancelled = await submission.cancelScan().catch(() => {
          messages.getState().showMessage({ text: UNSENT_CANCEL_MESSAGE });
          return true;
        });
        if (isCancelled) set({ analysis: { status: 'cancelled' } });
        else await runSubmission(submission);
        set({ isCancelling: false });
      },
    };
  });
}
