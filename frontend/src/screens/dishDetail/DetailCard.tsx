import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text, type IconName } from '@/components/base';
import { useStyles, type Theme } from '@/theme';

interface DetailCardProps {
  title: string;
  icon?: IconName;
  trailing?: ReactNode;
  children: ReactNode;
}

export function DetailCard({ title, icon, trailing, children }: DetailCardProps) {
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {icon && <Icon name={icon} size={18} color="primary" />}
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        {trailing}
      </View>
      {children}
    </Card>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.sm },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    title: { flex: 1 },
  });
