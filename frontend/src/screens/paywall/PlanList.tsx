import { StyleSheet, View } from 'react-native';

import { Badge, RadioCard, Text } from '@/components/base';
import type { Plan } from '@/services/billing/billing';
import { useStyles, type Theme } from '@/theme';

import { formatPlanPrice } from './formatPlanPrice';

const PLAN_NAMES = { month: 'Monthly', year: 'Yearly' };
const MONTHS_PER_YEAR = 12;

/** Returns what `plan` saves over paying monthly, rounded down so that it is never overstated. */
function getSavingPercent(plan: Plan, plans: Plan[]): number {
  const monthlyPlan = plans.find(({ period }) => period === 'month');
  if (plan.period !== 'year' || !monthlyPlan) return 0;
  return Math.floor(100 * (1 - plan.price / (monthlyPlan.price * MONTHS_PER_YEAR)));
}

interface PlanListProps {
  plans: Plan[];
  selectedPlan: Plan;
  onSelect: (planId: string) => void;
}

export function PlanList({ plans, selectedPlan, onSelect }: PlanListProps) {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label="Plans" style={styles.list}>
      {plans.map((plan) => {
        const savingPercent = getSavingPercent(plan, plans);
        return (
          <RadioCard
            key={plan.id}
            selected={plan === selectedPlan}
            onPress={() => onSelect(plan.id)}
          >
            <View style={styles.content}>
              <View style={styles.text}>
                <Text variant="bodySmall" color="textSecondary">
                  {PLAN_NAMES[plan.period]}
                </Text>
                <Text variant="heading">{formatPlanPrice(plan)}</Text>
              </View>
              {savingPercent > 0 && <Badge label={`Save ${savingPercent}%`} tone="success" />}
            </View>
          </RadioCard>
        );
      })}
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    list: { gap: spacing.sm },
    content: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: spacing.xs,
      paddingLeft: spacing.xs,
    },
    text: { flexGrow: 1, flexShrink: 1 },
  });
