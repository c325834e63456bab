import { MAX_IMAGE_COUNT } from '@dishvane/core';
import { StyleSheet, View } from 'react-native';

import { BrandLogo, Text } from '@/components/base';
import { Screen, ScreenHeader } from '@/components/layout';
import { useScanGuard } from '@/hooks/useScanGuard';
import { useStyles, type Theme } from '@/theme';

import { ActionCard } from './ActionCard';
import { RecentScans } from './RecentScans';
import { ScanCounter } from './ScanCounter';
import { useHistoryPreload } from './useHistoryPreload';

export function HomeScreen() {
  const styles = useStyles(createStyles);
  const { isOffline, openScanScreen } = useScanGuard();
  useHistoryPreload();
  return (
    <Screen
      header={
        <ScreenHeader>
          <BrandLogo />
        </ScreenHeader>
      }
      contentStyle={styles.content}
    >
      <View style={styles.actions}>
        <Text role="heading" variant="display">
          What's on the menu?
        </Text>
        <ActionCard
          title="Scan menu"
          description={`Photograph up to ${MAX_IMAGE_COUNT} pages`}
          icon="camera"
          variant="primary"
          isOffline={isOffline}
          onPress={() => openScanScreen('ScanMenu')}
        />
        <ActionCard
          title="Analyze link"
          description="Paste or share an online menu"
          icon="link"
          variant="secondary"
          isOffline={isOffline}
          onPress={() => openScanScreen('AnalyzeLink')}
        />
      </View>
      <ScanCounter />
      <RecentScans />
    </Screen>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    // The 44-point buttons of the rows below provide the vertical spacing.
    content: { gap: 0, paddingTop: spacing.sm },
    actions: { gap: spacing.md, marginBottom: spacing.sm },
  });
