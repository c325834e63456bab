import { randomUUID } from 'node:crypto';

import { expect, onTestFinished, vi } from 'vitest';

import { createDataStores, type DataStores } from '@/store/createDataStores';

const WAIT_OPTIONS = { timeout: 30_000, interval: 10 };

/** The app's real data layer on in-memory storage that can fill up, fail or lose power. */
export class SimulatedPhone {
  stores: DataStores;
  rows = new Map<string, string>();
  readKeys: string[] = [];
  /** A write that contains a row for which this returns true fails, as on a full disk. */
  isRowRefused: (key: string) => boolean = () => false;
  /** The number of storage writes that succeed before all later ones are lost. */
  remainingWriteCount = Infinity;
  private isOnline = true;
  private processId = 0;

  constructor(
    private readonly apiUrl: string,
    public token: string | null = null
  ) {
    onTestFinished(() => this.kill());
  }

  get auth() {
    return this.stores.auth.getState();
  }
  get account() {
    return this.stores.account.getState();
  }
  get scans() {
    return this.stores.scans.getState();
  }
  get saved() {
    return this.stores.saved.getState();
  }
  get sync() {
    return this.stores.sync.getState();
  }
  get messageTexts() {
    return this.stores.messages.getState().messages.map(({ text }) => text);
  }

  /** Starts the app, after killing it if it is running. */
  async launch() {
    await this.kill();
    this.readKeys = [];
    this.remainingWriteCount = Infinity;
    this.stores = createDataStores({
      apiUrl: this.apiUrl,
      tokenStorage: {
        getToken: async () => this.token,
        setToken: async (token) => void (this.token = token),
        clearToken: async () => void (this.token = null),
      },
      keyValueStorage: this.createStorage(),
      connectivity: {
        subscribe: (listener) => {
          listener(this.isOnline);
          return () => undefined;
        },
      },
      generateId: randomUUID,
      clock: { now: () => new Date() },
    });
    await this.stores.start();
    return this;
  }

  /** Ends the process one event-loop turn later, with no chance to write anything more. */
  async kill() {
    await new Promise(setImmediate);
    this.processId += 1;
    await this.stores?.sync
      .getState()
      .closeSession({ keepsQueue: true })
      .catch(() => undefined);
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.stores?.sync.getState().setOnline(isOnline);
  }

  pressUndo() {
    const { messages, dismissMessage } = this.stores.messages.getState();
    messages[0].action.onPress();
    dismissMessage(messages[0].id);
  }

  /** Goes online and waits until the queue is empty and all changes are stored. */
  async synchronize() {
    this.setOnline(true);
    await vi.waitFor(async () => {
      await this.sync.flushEdits();
      expect(await this.sync.session.requestRound()).toBe(false);
      expect(this.sync.replicaState.pendingEdits).toEqual([]);
    }, WAIT_OPTIONS);
  }

  async readScan(scanId: string) {
    await this.scans.loadScan(scanId);
    return this.sync.replicaState.cachedScans[scanId];
  }

  findKeys(keyPart: string) {
    return [...this.rows.keys()].filter((key) => key.includes(keyPart));
  }

  private createStorage() {
    const { processId } = this;
    const beginWrite = () => {
      this.remainingWriteCount -= 1;
      if (processId !== this.processId || this.remainingWriteCount < 0)
        throw new Error('The process has ended.');
    };
    return {
      getAllKeys: async () => [...this.rows.keys()].sort(),
      multiGet: async (keys) => {
        this.readKeys.push(...keys);
        return keys.map((key) => [key, this.rows.get(key) ?? null]);
      },
      multiSet: async (entries) => {
        beginWrite();
        if (entries.some(([key]) => this.isRowRefused(key))) throw new Error('SQLITE_FULL');
        for (const [key, value] of entries) this.rows.set(key, value);
      },
      multiRemove: async (keys) => {
        beginWrite();
        for (const key of keys) this.rows.delete(key);
      },
    };
  }
}

/** Returns a phone that is signed in with `token` and has downloaded the account. */
export async function startPhone({ url, token }: { url: string; token: string }) {
  const phone = await new SimulatedPhone(url, token).launch();
  await phone.synchronize();
  return phone;
}
