import { MAX_IMAGE_COUNT } from '@dishvane/core';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { CameraView } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, useState } from 'react';

import { IconButton, Text } from '@/components/base';
import { DiscardChangesDialog, Screen, ScreenHeader } from '@/components/layout';
import { useScanGuard } from '@/hooks/useScanGuard';
import { useAnalysisStore, useMessageStore, usePageStore } from '@/store';
import { ThemeProvider } from '@/theme';

import { CameraUnavailable } from './CameraUnavailable';
import { CaptureControls } from './CaptureControls';
import { PageStrip } from './PageStrip';
import { useCameraAccess } from './useCameraAccess';
import { Viewfinder } from './Viewfinder';

type CameraStatus = 'starting' | 'ready' | 'capturing' | 'failed';

const DISCARD_TEXT = {
  title: 'Discard your photos?',
  message: "This menu hasn't been analyzed yet.",
  cancelLabel: 'Keep scanning',
};

function ScanMenuContent() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const cameraAccess = useCameraAccess();
  const cameraRef = useRef<CameraView>(null);
  const [cameraStatus, setCameraStatus] = useState<CameraStatus>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { isOffline, guardScan } = useScanGuard();
  const showMessage = useMessageStore((state) => state.showMessage);
  const startAnalysis = useAnalysisStore((state) => state.startAnalysis);
  const { pageUris, pendingPageCount, addPages, clearPages } = usePageStore((state) => state);

  // The screen stays mounted below Analyzing and the Paywall, so the photos survive both.
  useEffect(() => clearPages, [clearPages]);

  // The camera unmounts while the screen is covered, and starts again on return.
  if (!isFocused && cameraStatus !== 'starting') setCameraStatus('starting');

  const pageCount = pageUris.length + pendingPageCount;
  const isFull = pageCount >= MAX_IMAGE_COUNT;
  const isCameraUnavailable = cameraAccess === 'denied' || cameraStatus === 'failed';
  const canAnalyze =
    pageUris.length > 0 && pendingPageCount === 0 && cameraStatus !== 'capturing' && !isOffline;

  async function takePhoto(): Promise<void> {
    setCameraStatus('capturing');
    const photo = await cameraRef.current?.takePictureAsync().catch(() => undefined);
    if (photo) void addPages([photo.uri]);
    else showMessage({ text: "The camera couldn't take that photo. Try again." });
    setCameraStatus('ready');
  }

  async function pickPhotos(): Promise<void> {
    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: MAX_IMAGE_COUNT - pageCount,
    }).catch(() => undefined);
    if (result) await addPages(result.assets?.map(({ uri }) => uri) ?? []);
    else showMessage({ text: "We couldn't open that from your library. Try another photo." });
  }

  function analyzePages(): void {
    // A second tap can arrive before the transition covers the button.
    if (!navigation.isFocused()) return;
    void startAnalysis({ source: 'photo', pageUris });
    navigation.navigate('Analyzing');
  }

  const onPickPhotos = isFull ? undefined : () => void pickPhotos();
  const header = (
    <ScreenHeader
      onClose={() => navigation.goBack()}
      trailing={
        <IconButton
          icon={isTorchOn ? 'flash' : 'flash-off-outline'}
          label="Torch"
          role="switch"
          aria-checked={isTorchOn}
          color={isTorchOn ? 'warning' : 'text'}
          disabled={isCameraUnavailable}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      }
    >
      <Text role="heading" variant="heading" align="center" maxFontSizeMultiplier={1.4}>
        {`Page ${Math.min(pageCount + 1, MAX_IMAGE_COUNT)} of ${MAX_IMAGE_COUNT}`}
      </Text>
    </ScreenHeader>
  );

  return (
    <Screen header={header} scrollable={false} contentStyle={{ justifyContent: 'flex-end' }}>
      {isFocused && <StatusBar style="light" />}
      {isCameraUnavailable && (
        <CameraUnavailable isDenied={cameraAccess === 'denied'} onPickPhotos={onPickPhotos} />
      )}
      {isFocused && cameraAccess === 'granted' && !isCameraUnavailable && (
        <Viewfinder
          ref={cameraRef}
          hint={isFull ? 'All pages added. Tap Analyze.' : 'Fill the frame with one page'}
          enableTorch={isTorchOn}
          onCameraReady={() => setCameraStatus('ready')}
          onMountError={() => setCameraStatus('failed')}
        />
      )}
      <PageStrip />
      <CaptureControls
        onPickPhotos={onPickPhotos}
        onTakePhoto={cameraStatus === 'ready' && !isFull ? () => void takePhoto() : undefined}
        onAnalyze={canAnalyze ? () => guardScan(analyzePages) : undefined}
      />
      {/* While Analyzing covers this screen, its result or its Cancel closes both. */}
      <DiscardChangesDialog hasChanges={isFocused && pageCount > 0} text={DISCARD_TEXT} />
    </Screen>
  );
}

export function ScanMenuScreen() {
  return (
    <ThemeProvider mode="dark">
      <ScanMenuContent />
    </ThemeProvider>
  );
}
