import { Button, Notice } from '@/components/base';
import type { Plan } from '@/services/billing/billing';
import { useBillingStore, useSyncStore, type BillingStatus } from '@/store';
import type { Tone } from '@/theme';

import { formatPlanPrice } from './formatPlanPrice';

const BUSY_LABELS: Partial<Record<BillingStatus, string>> = {
  loadingPlans: 'Loading plans…',
  purchasing: 'Waiting for the store…',
  restoring: 'Restoring…',
  verifying: 'Turning on Premium…',
};

const OUTCOMES: Partial<Record<BillingStatus, { tone: Tone; message: string; canRetry?: true }>> = {
  plansUnavailable: {
    tone: 'danger',
    message: "We couldn't get the plans from the store.",
    canRetry: true,
  },
  cancelled: { tone: 'neutral', message: "Purchase cancelled. You weren't charged." },
  pending: {
    tone: 'primary',
    message: "Your purchase is waiting for approval. Premium turns on as soon as it's approved.",
  },
  purchaseFailed: {
    tone: 'danger',
    message: "The store couldn't complete the purchase.",
    canRetry: true,
  },
  restoreFailed: {
    tone: 'danger',
    message: "The store couldn't restore your purchases.",
    canRetry: true,
  },
  nothingToRestore: {
    tone: 'neutral',
    message: "This phone's store account has no active subscription.",
  },
  unverified: {
    tone: 'warning',
    message: "We couldn't confirm your purchase yet. Retrying won't charge you again.",
    canRetry: true,
  },
  timedOut: { tone: 'warning', message: 'The store is taking too long to answer.', canRetry: true },
};

/** The outcome of the latest billing operation, and the main action that fits it. */
export function PurchaseControls({ plan }: { plan: Plan | undefined }) {
  const { status, rejectionMessage, purchasePlan, restorePurchases, retryOperation } =
    useBillingStore((state) => state);
  const isOffline = useSyncStore((state) => !state.isOnline);
  const busyLabel = BUSY_LABELS[status];
  const isBusy = busyLabel !== undefined;
  const outcome = OUTCOMES[status];
  const mainAction = outcome?.canRetry
    ? { label: 'Retry', run: retryOperation }
    : plan && { label: `Subscribe for ${formatPlanPrice(plan)}`, run: () => purchasePlan(plan.id) };
  return (
    <>
      {outcome && <Notice role="alert" tone={outcome.tone} message={outcome.message} />}
      {status === 'rejected' && <Notice role="alert" tone="danger" message={rejectionMessage} />}
      <Button
        label={busyLabel ?? mainAction?.label ?? 'Subscribe'}
        loading={isBusy}
        disabled={!isBusy && (isOffline || !mainAction)}
        onPress={() => void mainAction?.run()}
      />
      <Button
        label="Restore purchases"
        variant="text"
        size="small"
        disabled={isBusy || isOffline}
        onPress={() => void restorePurchases()}
      />
    </>
  );
}
