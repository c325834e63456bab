import { ScrollView, StyleSheet } from 'react-native';

import { Button, EmptyState } from '@/components/base';
import { useStores } from '@/store';

interface CameraUnavailableProps {
  isDenied: boolean;
  /** Omitted when the scan has all its pages. */
  onPickPhotos?: () => void;
}

export function CameraUnavailable({ isDenied, onPickPhotos }: CameraUnavailableProps) {
  const { openSettings } = useStores();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="camera-outline"
        title={isDenied ? 'Camera access is off' : "The camera won't start"}
        message={
          isDenied
            ? 'Dishvane needs the camera to photograph a menu. Allow it in Settings, or use photos you already have.'
            : 'Another app may be using it. You can use photos you already have.'
        }
      >
        {isDenied && <Button label="Open Settings" onPress={() => void openSettings()} />}
        {onPickPhotos && (
          <Button label="Use my photos" icon="images" variant="secondary" onPress={onPickPhotos} />
        )}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
