import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { GradientFill, Icon, Touchable } from '@/components/base';
import { useScanGuard } from '@/hooks/useScanGuard';
import { useStyles, type Theme } from '@/theme';

const DIAMETER = 64;

/** The raised button in the centre of the tab bar. */
export const ScanButton = memo(function ScanButton() {
  const styles = useStyles(createStyles);
  const { isOffline, openScanScreen } = useScanGuard();
  return (
    <Touchable
      aria-label="Open camera"
      disabled={isOffline}
      onPress={() => {
        void impactAsync(ImpactFeedbackStyle.Light);
        openScanScreen('ScanMenu');
      }}
      style={[styles.button, !isOffline && styles.enabled]}
    >
      {!isOffline && <GradientFill borderRadius={DIAMETER / 2} />}
      <Icon name="camera" size={28} color={isOffline ? 'outline' : 'white'} />
    </Touchable>
  );
});

const createStyles = ({ colors, shadows, spacing }: Theme) =>
  StyleSheet.create({
    button: {
      position: 'absolute',
      top: -spacing.xl,
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      width: DIAMETER,
      height: DIAMETER,
      borderRadius: DIAMETER / 2,
      backgroundColor: colors.surfaceMuted,
    },
    enabled: { backgroundColor: colors.brand, boxShadow: shadows.primary },
  });
