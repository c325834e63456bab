import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button, EmptyState } from '@/components/base';
import { useTheme } from '@/theme';

import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface UnavailableScreenProps {
  status: 'loading' | 'missing';
  recordName: 'scan' | 'dish';
  onBack: () => void;
}

/** Replaces a screen whose stored record is still loading or no longer exists. */
export function UnavailableScreen({ status, recordName, onBack }: UnavailableScreenProps) {
  const { colors } = useTheme();
  return (
    <Screen header={<ScreenHeader onBack={onBack} />}>
      {status === 'loading' ? (
        <ActivityIndicator aria-label="Loading" color={colors.primary} style={styles.indicator} />
      ) : (
        <EmptyState
          icon="file-tray-outline"
          title={`This ${recordName} isn't on this phone`}
          message="It may have been deleted, here or on another device."
        >
          <Button label="Go back" variant="secondary" onPress={onBack} />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ indicator: { flex: 1 } });
