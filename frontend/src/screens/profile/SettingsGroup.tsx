import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card, Text } from '@/components/base';
import { useStyles, type Theme } from '@/theme';

/** A titled card with a divider between its children. */
export function SettingsGroup({ title, children }: { title: string; children: ReactNode }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.group}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Card style={styles.card}>
        {Children.map(Children.toArray(children), (child, index) => (
          <>
            {index > 0 && <Divider bold />}
            {child}
          </>
        ))}
      </Card>
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    group: { gap: spacing.sm, marginTop: spacing.md },
    card: { paddingVertical: 0 },
  });
