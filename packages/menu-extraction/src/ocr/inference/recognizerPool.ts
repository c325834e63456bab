import { Worker } from 'node:worker_threads';

import type { InferenceSession } from 'onnxruntime-node';

import { calculateSum } from '../../collections';
import { findMaximum } from '../statistics';

/** Gray levels in row-major order, from -1 for ink to 1 for the background. */
export interface GrayCrop {
  levels: Float32Array;
  width: number;
  height: number;
}

/** The CPU time per crop pixel of each recognition model, in arbitrary units. */
const MODEL_COSTS = { latin: 1, multilingual: 8 };

export interface RecognizerInput {
  model: keyof typeof MODEL_COSTS;
  crop: GrayCrop;
  /** The same region at the same width and a greater height; replaces PP-OCRv4's embedding. */
  tallCrop?: GrayCrop;
}

/** The classifiers of the head. `pretrained` is PP-OCRv4's own prediction of the base. */
export type Factor = 'base' | 'innerMark' | 'outerMark' | 'han' | 'pretrained';

/**
 * The most probable classes of each factor as row-major matrices. `pretrained` has a row per frame
 * of 8 crop pixels, `han` a row per entry of `hanFrames`, and the others a row per half frame.
 * The Latin model has no `han` rows, and its `pretrained` rows are blank.
 */
export interface RecognizerOutput extends Record<
  `${Factor}${'Classes' | 'Probabilities'}`,
  Float32Array
> {
  frameCount: number;
  /** The frames that may hold a Han character. */
  hanFrames: Float32Array;
  /** The probabilities that the glyphs are rotated counterclockwise by 0, 1, 2 or 3 × 90°. */
  orientations: Float32Array;
}

interface RecognizerWorkerData {
  latin: Uint8Array;
  backbone: Uint8Array;
  head: Uint8Array;
  sessionOptions: InferenceSession.SessionOptions;
}

interface PendingRequest {
  cost: number;
  resolve: (output: RecognizerOutput) => void;
  reject: (error: Error) => void;
}

/** A worker that answers in request order, restarts after a failure and lets an idle process exit. */
class RecognizerThread {
  private readonly createWorker: () => Worker;
  private readonly requests: PendingRequest[] = [];
  private worker: Worker | undefined;

  constructor(createWorker: () => Worker) {
    this.createWorker = createWorker;
  }

  get pendingCost(): number {
    return calculateSum(this.requests, ({ cost }) => cost);
  }

  runRecognizer(input: RecognizerInput): Promise<RecognizerOutput> {
    const worker = (this.worker ??= this.startWorker());
    const pixelCount = input.crop.levels.length + (input.tallCrop?.levels.length ?? 0);
    const cost = MODEL_COSTS[input.model] * pixelCount;
    worker.ref();
    worker.postMessage(input);
    return new Promise((resolve, reject) => this.requests.push({ cost, resolve, reject }));
  }

  private startWorker(): Worker {
    const worker = this.createWorker();
    worker.on('message', (output: RecognizerOutput) => {
      this.requests.shift()?.resolve(output);
      if (this.requests.length === 0) worker.unref();
    });
    worker.on('error', (error: Error) => {
      this.worker = undefined;
      for (const { reject } of this.requests.splice(0)) reject(error);
    });
    return worker;
  }
}

export type Recognizer = (input: RecognizerInput) => Promise<RecognizerOutput>;

/**
 * Distributes crops over `threadCount` workers. onnxruntime-node blocks its calling thread, and the
 * operators of one crop are too small to parallelize well.
 */
export function createRecognizerPool(
  workerPath: string,
  workerData: RecognizerWorkerData,
  threadCount: number
): Recognizer {
  const createWorker = (): Worker => new Worker(workerPath, { workerData, execArgv: [] });
  const threads = Array.from({ length: threadCount }, () => new RecognizerThread(createWorker));
  return (input) => findMaximum(threads, (thread) => -thread.pendingCost)!.runRecognizer(input);
}
