import { View } from 'react-native';

import { Chip, ChipGroup } from '@/components/base';
import { useSettingsStore, type ThemePreference } from '@/store';
import { useTheme } from '@/theme';

import { SettingsGroup } from './SettingsGroup';

const THEME_OPTIONS: { value: ThemePreference; label: string }[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function ThemeSetting() {
  const { spacing } = useTheme();
  const themePreference = useSettingsStore((state) => state.themePreference);
  const setThemePreference = useSettingsStore((state) => state.setThemePreference);
  return (
    <SettingsGroup title="Theme">
      <View style={{ paddingVertical: spacing.lg }}>
        <ChipGroup label="Theme">
          {THEME_OPTIONS.map(({ value, label }) => (
            <Chip
              key={value}
              role="radio"
              label={label}
              selected={value === themePreference}
              onPress={() => setThemePreference(value)}
            />
          ))}
        </ChipGroup>
      </View>
    </SettingsGroup>
  );
}
