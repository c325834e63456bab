import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  SafeAreaProvider,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { Icon, Text, useAnnouncement } from '@/components/base';
import { useSyncStore } from '@/store';
import { useStyles, type Theme } from '@/theme';

const OFFLINE_MESSAGE = "You're offline.";

/** Shows a banner above `children` while the phone is offline. */
export function OfflineBanner({ children }: { children: ReactNode }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isOnline = useSyncStore((state) => state.isOnline);
  useAnnouncement(isOnline ? null : OFFLINE_MESSAGE);
  const contentInsets = useMemo(
    () => (isOnline ? insets : { ...insets, top: 0 }),
    [isOnline, insets]
  );
  return (
    <>
      {!isOnline && (
        <View role="alert" style={[styles.banner, { paddingTop: insets.top }]}>
          <StatusBar style="light" />
          <View style={styles.content}>
            <Icon name="cloud-offline-outline" size={16} color="white" />
            <Text variant="label" color="white">
              {OFFLINE_MESSAGE}
            </Text>
          </View>
        </View>
      )}
      {/* Measures the frame below the banner, which `Screen` needs to avoid the keyboard. */}
      <SafeAreaProvider>
        <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      </SafeAreaProvider>
    </>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    banner: { backgroundColor: colors.inverseSurface },
    content: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      minHeight: 32,
    },
  });
