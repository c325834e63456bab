import { ApiError } from '../http/apiError';

export type ReserveBytes = (byteCount: number) => void;

/** Bounds the memory that the uploads in progress hold together. */
export class UploadMemoryBudget {
  private availableBytes: number;

  constructor(totalBytes: number) {
    this.availableBytes = totalBytes;
  }

  /** Runs `upload`, and releases all that it reserved when it ends. */
  async withReservation<Result>(
    upload: (reserve: ReserveBytes) => Promise<Result>
  ): Promise<Result> {
    let reservedBytes = 0;
    try {
      return await upload((byteCount) => {
        if (byteCount > this.availableBytes) throw new ApiError('server_busy');
        this.availableBytes -= byteCount;
        reservedBytes += byteCount;
      });
    } finally {
      this.availableBytes += reservedBytes;
    }
  }
}
