import Constants from 'expo-constants';

import { LegalLinks } from '@/components/app/LegalLinks';
import { Text } from '@/components/base';
import { Screen, ScreenHeader } from '@/components/layout';
import { ONBOARDING_SECTION_IDS, PREMIUM_SECTION_IDS } from '@/components/profile/profileSections';
import { useAccountStore } from '@/store';
import { useTheme } from '@/theme';

import { AccountActions } from './AccountActions';
import { AccountCard } from './AccountCard';
import { LearnedDislikes } from './LearnedDislikes';
import { SectionRow } from './SectionRow';
import { SettingsGroup } from './SettingsGroup';
import { ThemeSetting } from './ThemeSetting';

export function ProfileScreen() {
  const { spacing } = useTheme();
  const tier = useAccountStore((state) => state.tier);
  return (
    <Screen header={<ScreenHeader title="Profile" />} contentStyle={{ gap: spacing.xxl }}>
      <AccountCard />
      <SettingsGroup title="How you eat">
        {ONBOARDING_SECTION_IDS.map((sectionId) => (
          <SectionRow key={sectionId} sectionId={sectionId} />
        ))}
      </SettingsGroup>
      <SettingsGroup title="Premium options">
        {PREMIUM_SECTION_IDS.map((sectionId) => (
          <SectionRow key={sectionId} sectionId={sectionId} locked={tier === 'free'} />
        ))}
      </SettingsGroup>
      <LearnedDislikes />
      <ThemeSetting />
      <AccountActions />
      <LegalLinks />
      <Text variant="caption" color="textSecondary" align="center">
        Dishvane {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
