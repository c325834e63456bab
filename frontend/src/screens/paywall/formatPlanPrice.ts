import type { Plan } from '@/services/billing/billing';

export function formatPlanPrice({ displayPrice, period }: Plan): string {
  return `${displayPrice} a ${period}`;
}
