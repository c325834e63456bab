import { StyleSheet, View } from 'react-native';

import { Button, IconButton, Touchable } from '@/components/base';
import { useStyles, type Theme } from '@/theme';

/** An omitted handler disables its control. */
interface CaptureControlsProps {
  onPickPhotos?: () => void;
  onTakePhoto?: () => void;
  onAnalyze?: () => void;
}

export function CaptureControls({ onPickPhotos, onTakePhoto, onAnalyze }: CaptureControlsProps) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.controls}>
      <View style={styles.leading}>
        <IconButton
          icon="images"
          label="Choose from library"
          variant="outlined"
          disabled={!onPickPhotos}
          onPress={() => onPickPhotos?.()}
        />
      </View>
      <Touchable
        aria-label="Take photo"
        disabled={!onTakePhoto}
        onPress={onTakePhoto}
        style={[styles.shutter, !onTakePhoto && styles.disabled]}
      >
        <View style={styles.shutterCenter} />
      </Touchable>
      <View style={styles.trailing}>
        <Button
          label="Analyze"
          disabled={!onAnalyze}
          onPress={() => onAnalyze?.()}
          maxFontSizeMultiplier={1.2}
          style={styles.analyzeButton}
        />
      </View>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    controls: { flexDirection: 'row', alignItems: 'center', padding: spacing.lg },
    leading: { flex: 1, alignItems: 'flex-start' },
    trailing: { flex: 1, alignItems: 'flex-end' },
    analyzeButton: { width: '90%', maxWidth: 112, paddingHorizontal: spacing.xs },
    shutter: {
      width: 72,
      height: 72,
      padding: 3,
      borderWidth: 4,
      borderColor: colors.white,
      borderRadius: radii.pill,
    },
    shutterCenter: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.white },
    disabled: { opacity: 0.3 },
  });
