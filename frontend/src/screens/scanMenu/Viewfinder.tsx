import { CameraView, type CameraViewProps } from 'expo-camera';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/base';
import { useStyles, type Theme } from '@/theme';

interface ViewfinderProps extends Pick<
  CameraViewProps,
  'enableTorch' | 'onCameraReady' | 'onMountError'
> {
  ref: Ref<CameraView>;
  hint: string;
}

export function Viewfinder({ hint, ...cameraProps }: ViewfinderProps) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.container}>
      <CameraView facing="back" style={StyleSheet.absoluteFill} {...cameraProps} />
      <View style={styles.guide} />
      <View style={styles.hint}>
        <Text variant="bodySmall" color="white" align="center" maxFontSizeMultiplier={1.4}>
          {hint}
        </Text>
      </View>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    container: {
      flex: 1,
      overflow: 'hidden',
      gap: spacing.md,
      padding: spacing.xl,
      paddingBottom: spacing.md,
    },
    guide: {
      flex: 1,
      borderWidth: 3,
      borderColor: colors.white,
      borderRadius: radii.card,
      // Dims everything outside the guide.
      boxShadow: '0 0 0 200px rgba(0, 0, 0, 0.4)',
    },
    hint: {
      alignSelf: 'center',
      paddingVertical: spacing.xs,
      paddingHorizontal: spacing.md,
      borderRadius: radii.card,
      backgroundColor: colors.scrim,
    },
  });
