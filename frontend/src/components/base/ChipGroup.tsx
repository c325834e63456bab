import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles, type Theme } from '@/theme';

/** A wrapping row of chips. `label` is its accessible name. */
export function ChipGroup({ label, children }: { label: string; children: ReactNode }) {
  const styles = useStyles(createStyles);
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm } });
