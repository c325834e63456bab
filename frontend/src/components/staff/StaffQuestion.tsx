import { buildStaffQuestion, isLanguageCode } from '@dishvane/core';
import { getFoodName } from '@dishvane/food-analysis/profile';
import { useMemo } from 'react';

import { Text } from '@/components/base';
import { resolveExclusions } from '@/services/offline/resolveExclusions';
import { useAccountStore } from '@/store';

interface StaffQuestionProps {
  menuLanguage: string;
  isEnlarged?: boolean;
}

/** The diner's allergies, restrictions and diet in the menu's language, above their English. */
export function StaffQuestion({ menuLanguage, isEnlarged }: StaffQuestionProps) {
  const profile = useAccountStore((state) => state.effectiveProfile);
  const resolvedProfile = useMemo(() => resolveExclusions(profile), [profile]);
  const language = isLanguageCode(menuLanguage) ? menuLanguage : 'en';
  return (
    <>
      {buildStaffQuestion(resolvedProfile, language, getFoodName).map((paragraph) => (
        <Text
          key={paragraph}
          variant={isEnlarged ? 'display' : 'body'}
          accessibilityLanguage={language}
        >
          {paragraph}
        </Text>
      ))}
      {language !== 'en' && (
        <Text variant={isEnlarged ? 'body' : 'bodySmall'} color="textSecondary">
          {buildStaffQuestion(resolvedProfile, 'en', getFoodName).join(' ')}
        </Text>
      )}
    </>
  );
}
