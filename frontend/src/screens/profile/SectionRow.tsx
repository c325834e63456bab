import {
  capitalize,
  CUISINE_NAMES,
  formatInteger,
  formatList,
  getAllergenName,
  isSoftDislike,
  type ProfileFields,
} from '@dishvane/core';
import { useNavigation } from '@react-navigation/native';

import type { IconName } from '@/components/base';
import {
  DIET_OPTIONS,
  FREQUENCY_OPTIONS,
  GOAL_OPTIONS,
  STRICTNESS_OPTIONS,
} from '@/components/profile/profileOptions';
import type { ProfileSectionId } from '@/forms/profileForm';
import { useAccountStore } from '@/store';

import { SettingsRow } from './SettingsRow';

interface SectionSummary {
  label: string;
  icon: IconName;
  /** Returns the lines of the summary. Empty lines are left out. */
  getLines: (profile: ProfileFields) => (string | null)[];
}

function describeList(prefix: string, items: string[]): string | null {
  return items.length > 0 ? `${prefix} ${formatList(items)}` : null;
}

const SECTION_SUMMARIES: Record<ProfileSectionId, SectionSummary> = {
  diet: {
    label: 'Diet style',
    icon: 'restaurant-outline',
    getLines: ({ dietStyle }) => [DIET_OPTIONS[dietStyle].label],
  },
  allergies: {
    label: 'Allergies and restrictions',
    icon: 'warning-outline',
    getLines: ({ allergens, restrictions }) => [
      capitalize(formatList(allergens.map(getAllergenName))) || 'No allergies',
      describeList('Restrictions:', restrictions),
    ],
  },
  goal: {
    label: 'Goal',
    icon: 'flag-outline',
    getLines: ({ goal, calorieTarget }) => [
      GOAL_OPTIONS[goal].label,
      calorieTarget === null ? null : `${formatInteger(calorieTarget)} kcal a day`,
    ],
  },
  tastes: {
    label: 'Tastes',
    icon: 'happy-outline',
    getLines: ({ likes, dislikes }) => [
      describeList('Likes', likes),
      describeList(
        'Dislikes',
        dislikes.filter((dislike) => !isSoftDislike(dislike))
      ),
    ],
  },
  frequency: {
    label: 'Eating out',
    icon: 'calendar-clear-outline',
    getLines: ({ eatOutFrequency }) => [FREQUENCY_OPTIONS[eatOutFrequency].label],
  },
  macros: {
    label: 'Macro targets',
    icon: 'pie-chart-outline',
    getLines: ({ macroTargets: targets }) =>
      targets
        ? [`Protein ${targets.proteinG} g · Carbs ${targets.carbsG} g · Fat ${targets.fatG} g`]
        : [],
  },
  cuisines: {
    label: 'Cuisine dislikes',
    icon: 'earth-outline',
    getLines: ({ cuisineDislikes }) => [formatList(cuisineDislikes.map((id) => CUISINE_NAMES[id]))],
  },
  strictness: {
    label: 'Strictness',
    icon: 'options-outline',
    getLines: ({ strictness }) => [STRICTNESS_OPTIONS[strictness].label],
  },
};

interface SectionRowProps {
  sectionId: ProfileSectionId;
  /** A locked row opens the Paywall. */
  locked?: boolean;
}

/** Summarizes one section of the profile and opens its editor. */
export function SectionRow({ sectionId, locked = false }: SectionRowProps) {
  const navigation = useNavigation();
  const profile = useAccountStore((state) => state.profile);
  const { label, icon, getLines } = SECTION_SUMMARIES[sectionId];
  const summary = getLines(profile).filter(Boolean).join('\n') || 'Not set';
  return (
    <SettingsRow
      icon={icon}
      label={label}
      value={locked ? 'Unlock with Premium' : summary}
      locked={locked}
      onPress={() =>
        locked ? navigation.navigate('Paywall') : navigation.navigate('EditProfile', { sectionId })
      }
    />
  );
}
