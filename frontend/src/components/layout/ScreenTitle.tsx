import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/base';
import { useStyles, type Theme } from '@/theme';

/** The large heading at the top of a screen's scrolling content. */
export function ScreenTitle({ title, description }: { title: string; description: ReactNode }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.container}>
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text color="textSecondary">{description}</Text>
    </View>
  );
}

const createStyles = ({ spacing }: Theme) => StyleSheet.create({ container: { gap: spacing.sm } });
