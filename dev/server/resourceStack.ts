import type { Closeable } from '@dishvane/backend';

/** Closes resources in the reverse order of their creation, as `AsyncDisposableStack` of Node 24. */
export class ResourceStack implements Closeable {
  private readonly resources: Closeable[] = [];

  /** Returns the result of `start` with a `close` method. If `start` fails, closes what it opened. */
  static async open<Result extends object>(
    start: (resources: ResourceStack) => Promise<Result>
  ): Promise<Result & Closeable> {
    const resources = new ResourceStack();
    try {
      return { ...(await start(resources)), close: () => resources.close() };
    } catch (error) {
      await resources.close();
      throw error;
    }
  }

  add<Resource extends Closeable>(resource: Resource): Resource {
    this.resources.push(resource);
    return resource;
  }

  async close(): Promise<void> {
    for (const resource of this.resources.splice(0).reverse()) await resource.close();
  }
}
