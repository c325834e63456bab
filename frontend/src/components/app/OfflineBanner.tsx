import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text, useAnnouncement } from '@/components/base';
import { useSyncStore } from '@/store';
import { useStyles, type Theme } from '@/theme';

const OFFLINE_MESSAGE = "You're offline.";

export function OfflineBanner() {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isOnline = useSyncStore((state) => state.isOnline);
  useAnnouncement(isOnline ? null : OFFLINE_MESSAGE);
  if (isOnline) return null;
  return (
    <View role="alert" style={[styles.banner, { paddingTop: insets.top }]}>
      <StatusBar style="light" />
      <View style={styles.content}>
        <Icon name="cloud-offline-outline" size={16} color="white" />
        <Text variant="label" color="white">
          {OFFLINE_MESSAGE}
        </Text>
      </View>
    </View>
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
