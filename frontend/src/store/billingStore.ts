import { createStore, type StoreApi } from 'zustand/vanilla';

import { verifyReceipt } from '../services/api/endpoints/billing';
import { getErrorMessage } from '../services/api/errorMessages';
import { hasErrorCode } from '../services/api/errors';
import type { Billing, Entitlement, Plan } from '../services/billing/billing';
import type { DataStores } from './createDataStores';

const OPERATION_TIMEOUT_MS = 30_000;
const PREMIUM_MESSAGE = 'Premium is on. Scan as many menus as you like.';

type BusyStatus = 'loadingPlans' | 'purchasing' | 'restoring' | 'verifying';
/** `unverified`: paid, but the server could not check it. `rejected`: the server refused it. */
export type BillingStatus =
  | BusyStatus
  | 'idle'
  | 'plansUnavailable'
  | 'cancelled'
  | 'pending'
  | 'purchaseFailed'
  | 'restoreFailed'
  | 'nothingToRestore'
  | 'unverified'
  | 'rejected'
  | 'timedOut';

const FAILURE_STATUSES: Record<BusyStatus, BillingStatus> = {
  loadingPlans: 'plansUnavailable',
  purchasing: 'purchaseFailed',
  restoring: 'restoreFailed',
  verifying: 'unverified',
};

interface BillingState extends Pick<Billing, 'storeName' | 'subscriptionsUrl'> {
  plans: Plan[];
  /** The progress or outcome of the latest operation. */
  status: BillingStatus;
  /** The server's reason while `status` is `rejected`. */
  rejectionMessage?: string;
  loadPlans: () => Promise<void>;
  purchasePlan: (planId: string) => Promise<void>;
  restorePurchases: () => Promise<void>;
  /** Repeats the latest operation. After a payment, that is the verification alone. */
  retryOperation: () => Promise<void>;
}

type Operation = () => Promise<Partial<BillingState>>;

function isReceiptRejection(error: unknown): boolean {
  return hasErrorCode(error, 'receipt_invalid', 'receipt_expired', 'receipt_in_use');
}

/** Creates the Paywall's store, which also verifies unfinished purchases and renewals unasked. */
export function createBillingStore(
  billing: Billing,
  { apiClient, account, sync, messages }: DataStores
): StoreApi<BillingState> {
  let latestOperationId = 0;
  /** The `getVerificationKey` of the last entitlement that the server accepted or refused. */
  let settledVerificationKey: string | undefined;

  /** Includes the tier because Google Play keeps one receipt across renewals. */
  function getVerificationKey({ receipt }: Entitlement): string {
    const { user, tier } = account.getState();
    return JSON.stringify([user?.id, tier, receipt]);
  }

  /** A timeout does not abort `operation`, since a payment sheet can stay open for longer. */
  async function runOperation(status: BusyStatus, operation: Operation): Promise<void> {
    const operationId = ++latestOperationId;
    function setStateIfLatest(state: Partial<BillingState>): void {
      if (operationId === latestOperationId) store.setState(state);
    }
    store.setState({ status, retryOperation: () => runOperation(status, operation) });
    const timer = setTimeout(() => setStateIfLatest({ status: 'timedOut' }), OPERATION_TIMEOUT_MS);
    const outcome = await operation().catch(() => ({ status: FAILURE_STATUSES[status] }));
    clearTimeout(timer);
    setStateIfLatest(outcome);
  }

  async function verifyEntitlement(entitlement: Entitlement): Promise<Partial<BillingState>> {
    let outcome: Partial<BillingState> = { status: 'idle' };
    try {
      await verifyReceipt(apiClient, entitlement);
      // The store delivers an unfinished purchase again at the next start.
      await billing.finishPurchase(entitlement).catch(() => undefined);
      await account.getState().refreshAccount();
    } catch (error) {
      if (!isReceiptRejection(error)) throw error;
      outcome = { status: 'rejected', rejectionMessage: getErrorMessage(error) };
    }
    settledVerificationKey = getVerificationKey(entitlement);
    return outcome;
  }

  /** Supersedes the calling operation, whose outcome is then empty. */
  async function startVerification(entitlement: Entitlement): Promise<Partial<BillingState>> {
    await runOperation('verifying', () => verifyEntitlement(entitlement));
    return {};
  }

  async function verifyDeviceEntitlement(): Promise<void> {
    if (!account.getState().user || !sync.getState().isOnline) return;
    const entitlement = await billing.getEntitlement();
    if (entitlement && getVerificationKey(entitlement) !== settledVerificationKey) {
      await verifyEntitlement(entitlement);
    }
  }

  /** A failure is silent: the next trigger tries again, and Restore purchases reports errors. */
  function verifyInBackground(): void {
    verifyDeviceEntitlement().catch(() => undefined);
  }

  const store = createStore<BillingState>()(() => ({
    storeName: billing.storeName,
    subscriptionsUrl: billing.subscriptionsUrl,
    plans: [],
    status: 'idle',
    retryOperation: () => Promise.resolve(),

    loadPlans: () =>
      runOperation('loadingPlans', async () => {
        const plans = await billing.getPlans();
        return { plans, status: plans.length > 0 ? 'idle' : 'plansUnavailable' };
      }),

    purchasePlan: (planId) =>
      runOperation('purchasing', async () => {
        const { user } = account.getState();
        if (!user) throw new Error('purchasePlan requires a signed-in user.');
        const result = await billing.purchase(planId, user.id);
        return result.status === 'purchased' ? startVerification(result.entitlement) : result;
      }),

    restorePurchases: () =>
      runOperation('restoring', async () => {
        const entitlement = await billing.restore();
        return entitlement ? startVerification(entitlement) : { status: 'nothingToRestore' };
      }),
  }));

  billing.subscribe(verifyInBackground);
  sync.subscribe(({ isOnline }, previous) => {
    if (isOnline && !previous.isOnline) verifyInBackground();
  });
  account.subscribe(({ user, tier }, previous) => {
    if (user?.id !== previous.user?.id) verifyInBackground();
    else if (tier === previous.tier) return;
    else if (tier === 'free') verifyInBackground();
    else messages.getState().showMessage({ text: PREMIUM_MESSAGE });
  });
  return store;
}
