import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useStyles, type Theme } from '@/theme';

import { Card } from './Card';
import { Icon } from './Icon';

interface RadioCardProps {
  selected: boolean;
  onPress: () => void;
  /** Laid out in a row, before the radio mark. */
  children: ReactNode;
}

export function RadioCard({ selected, onPress, children }: RadioCardProps) {
  const styles = useStyles(createStyles);
  return (
    <Card
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[styles.card, selected && styles.selected]}
    >
      {children}
      <Icon
        name={selected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={selected ? 'primary' : 'outline'}
      />
    </Card>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.md,
      borderWidth: 2,
      borderColor: 'transparent',
    },
    selected: { borderColor: colors.primary },
  });
