import {
  buildStaffQuestion,
  isLanguageCode,
  type DishSnapshot,
  type LanguageCode,
} from '@dishvane/core';
import { getFoodName } from '@dishvane/food-analysis/profile';
import { useMemo, useState } from 'react';

import { Button, Text } from '@/components/base';
import { formatMenuName } from '@/components/dish/formatMenuName';
import { FullScreenModal, Screen, ScreenHeader } from '@/components/layout';
import { resolveExclusions } from '@/services/offline/resolveExclusions';
import { useAccountStore } from '@/store';

import { DetailCard } from './DetailCard';

function StaffQuestion({ language, isEnlarged }: { language: LanguageCode; isEnlarged: boolean }) {
  const profile = useAccountStore((state) => state.effectiveProfile);
  const resolvedProfile = useMemo(() => resolveExclusions(profile), [profile]);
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

export function StaffCard({ snapshot }: { snapshot: DishSnapshot }) {
  const [isEnlarged, setIsEnlarged] = useState(false);
  const language = isLanguageCode(snapshot.language) ? snapshot.language : 'en';
  const closeModal = () => setIsEnlarged(false);
  return (
    <DetailCard title="Show the staff" icon="chatbubble-ellipses-outline">
      <StaffQuestion language={language} isEnlarged={false} />
      <Button
        label="Show full screen"
        icon="expand"
        variant="secondary"
        size="small"
        onPress={() => setIsEnlarged(true)}
      />
      <FullScreenModal label="Show the staff" visible={isEnlarged} onClose={closeModal}>
        <Screen
          header={<ScreenHeader title={formatMenuName(snapshot.dish.name)} onClose={closeModal} />}
        >
          <StaffQuestion language={language} isEnlarged />
        </Screen>
      </FullScreenModal>
    </DetailCard>
  );
}
