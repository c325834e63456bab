import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card } from '@/components/base';
import { Section } from '@/components/layout';

/** A titled card with a divider between its children. */
export function SettingsGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Section title={title}>
      <Card style={styles.card}>
        {Children.map(Children.toArray(children), (child, index) => (
          <>
            {index > 0 && <Divider bold />}
            {child}
          </>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0 } });
