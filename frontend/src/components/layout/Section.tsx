import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/base';
import { useStyles, type Theme } from '@/theme';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.section}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

const createStyles = ({ spacing }: Theme) => StyleSheet.create({ section: { gap: spacing.md } });
