import { FREE_SCANS_PER_MONTH } from '@dishvane/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { LegalLinks } from '@/components/app/LegalLinks';
import { Text } from '@/components/base';
import { Screen, ScreenHeader } from '@/components/layout';
import type { MainScreenProps } from '@/navigation/types';
import { useAccountStore, useBillingStore, useStores } from '@/store';
import { useTheme } from '@/theme';

import { BenefitsCard } from './BenefitsCard';
import { PlanList } from './PlanList';
import { PurchaseControls } from './PurchaseControls';

export function PaywallScreen({ navigation }: MainScreenProps<'Paywall'>) {
  const { spacing } = useTheme();
  const { account, sync } = useStores();
  const { plans, storeName, loadPlans } = useBillingStore((state) => state);
  const isLimitReached = useAccountStore((state) => state.remainingScanCount === 0);
  const [selectedPlanId, setSelectedPlanId] = useState<string>();
  const plan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];

  useEffect(() => {
    void loadPlans();
    // After a 402, the stored tier and usage are out of date.
    void sync.getState().synchronize();
  }, [loadPlans, sync]);

  useFocusEffect(
    useCallback(
      () =>
        account.subscribe(({ tier }, previous) => {
          if (tier === 'premium' && previous.tier === 'free') navigation.goBack();
        }),
      [account, navigation]
    )
  );

  return (
    <Screen
      header={<ScreenHeader title="Dishvane Premium" onClose={() => navigation.goBack()} />}
      footer={<PurchaseControls plan={plan} />}
      contentStyle={{ gap: spacing.lg, paddingTop: spacing.sm, paddingBottom: 0 }}
    >
      <Text color="textSecondary">
        {isLimitReached
          ? `You've used your ${FREE_SCANS_PER_MONTH} free scans this month.`
          : 'Get more from every menu.'}{' '}
        Allergen warnings come with every scan, on any plan.
      </Text>
      <BenefitsCard />
      {plan && (
        <>
          <PlanList plans={plans} selectedPlan={plan} onSelect={setSelectedPlanId} />
          <Text variant="caption" color="textSecondary" align="center">
            {plan.displayPrice} is charged to your {storeName} account now and renews every{' '}
            {plan.period}, unless you cancel in that account's settings at least 24 hours before the{' '}
            {plan.period} ends.
          </Text>
        </>
      )}
      <LegalLinks />
    </Screen>
  );
}
