import {
  buildStaffQuestion,
  isLanguageCode,
  type DishSnapshot,
  type LanguageCode,
} from '@dishvane/core';
import { getFoodName, resolveProfile } from '@dishvane/food-analysis/profile';
import { useMemo, useState } from 'react';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Button, Text } from '@/components/base';
import { Screen, ScreenHeader } from '@/components/layout';
import { useAccountStore } from '@/store';

import { DetailCard } from './DetailCard';

function StaffQuestion({ language, isEnlarged }: { language: LanguageCode; isEnlarged: boolean }) {
  const profile = useAccountStore((state) => state.effectiveProfile);
  const resolvedProfile = useMemo(() => resolveProfile(profile), [profile]);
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
      <Modal
        visible={isEnlarged}
        animationType="fade"
        aria-label="Show the staff"
        onRequestClose={closeModal}
      >
        <SafeAreaProvider>
          <Screen header={<ScreenHeader title={snapshot.dish.name} onClose={closeModal} />}>
            <StaffQuestion language={language} isEnlarged />
          </Screen>
        </SafeAreaProvider>
      </Modal>
    </DetailCard>
  );
}
