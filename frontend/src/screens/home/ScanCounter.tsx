import { FREE_SCANS_PER_MONTH } from '@dishvane/core';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button, SegmentedProgress, Text } from '@/components/base';
import { useAccountStore } from '@/store';
import { useStyles, type Theme } from '@/theme';

/** The free scans left this month. Renders nothing for a premium account. */
export function ScanCounter() {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const remainingScanCount = useAccountStore((state) => state.remainingScanCount);
  if (remainingScanCount === null) return null;
  return (
    <View style={styles.row}>
      <SegmentedProgress
        value={remainingScanCount}
        total={FREE_SCANS_PER_MONTH}
        style={styles.segments}
      />
      <Text variant="bodySmall" color="textSecondary" style={styles.count}>
        {remainingScanCount} of {FREE_SCANS_PER_MONTH} left this month
      </Text>
      <Button
        label="Go unlimited"
        variant="text"
        size="small"
        onPress={() => navigation.navigate('Paywall')}
        style={styles.link}
      />
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    segments: { flexGrow: 1, minWidth: 32, maxWidth: 68 },
    count: { flexShrink: 1 },
    link: { maxWidth: '45%', marginLeft: 'auto', paddingHorizontal: 0 },
  });
