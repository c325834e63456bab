export interface Closeable {
  close(): Promise<void>;
}

/** Returns one resource that closes `resources` concurrently. */
export function combineCloseables(resources: Closeable[]): Closeable {
  return {
    async close() {
      await Promise.all(resources.map((resource) => resource.close()));
    },
  };
}

/**
 * Closes `resource` and exits on SIGINT or SIGTERM, with status 1 if closing exceeds `timeoutMs`.
 * Later signals are ignored: npm forwards a signal that its process group has already received.
 */
export function closeOnSignal(resource: Closeable, timeoutMs: number): void {
  let isClosing = false;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      if (isClosing) return;
      isClosing = true;
      setTimeout(() => process.exit(1), timeoutMs);
      void resource.close().then(() => process.exit());
    });
  }
}

/** Joins the messages of `error` and its causes. Some socket errors have a code but no message. */
function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const message = error.message || ('code' in error ? String(error.code) : error.name);
  return error.cause === undefined ? message : `${message} Cause: ${describeError(error.cause)}`;
}

export function exitWithStartupError(error: unknown): never {
  process.stderr.write(`Dishvane cannot start: ${describeError(error)}\n`);
  process.exit(1);
}
