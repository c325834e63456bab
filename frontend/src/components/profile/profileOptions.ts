import type { DietStyle, EatOutFrequency, Goal, Strictness } from '@dishvane/core';

import type { IconName } from '@/components/base';

export interface ProfileOption {
  label: string;
  description: string;
  icon: IconName;
}

export const DIET_OPTIONS: Record<DietStyle, ProfileOption> = {
  balanced: { label: 'Balanced', description: 'A bit of everything', icon: 'restaurant' },
  low_calorie: { label: 'Low-calorie', description: 'Dishes up to 600 kcal', icon: 'flame' },
  keto: { label: 'Keto', description: 'Up to 20 g of carbs a dish', icon: 'fish' },
  vegetarian: { label: 'Vegetarian', description: 'No meat or seafood', icon: 'nutrition' },
  vegan: { label: 'Vegan', description: 'No animal products', icon: 'leaf' },
};

export const GOAL_OPTIONS: Record<Goal, ProfileOption> = {
  lose_weight: { label: 'Lose weight', description: 'Lighter dishes first', icon: 'trending-down' },
  maintain: { label: 'Maintain', description: 'Well-rounded meals first', icon: 'scale' },
  gain_muscle: { label: 'Gain muscle', description: 'Most protein first', icon: 'barbell' },
  general_health: { label: 'General health', description: 'Most nutritious first', icon: 'heart' },
  manage_condition: {
    label: 'Manage a condition',
    description: 'Less salt, sugar and saturated fat',
    icon: 'pulse',
  },
};

export const FREQUENCY_OPTIONS: Record<EatOutFrequency, ProfileOption> = {
  rarely: { label: 'Rarely', description: "It's a treat", icon: 'sparkles' },
  weekly: { label: 'About once a week', description: 'A regular outing', icon: 'calendar-clear' },
  several_weekly: {
    label: 'Several times a week',
    description: 'Lunches and dinners out',
    icon: 'calendar',
  },
  daily: { label: 'Every day', description: "It's how I eat", icon: 'repeat' },
};

export const STRICTNESS_OPTIONS: Record<Strictness, ProfileOption> = {
  strict: { label: 'Strict', description: 'A diet conflict costs 40 points', icon: 'shield' },
  flexible: { label: 'Flexible', description: 'A diet conflict costs 20 points', icon: 'options' },
};
