import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, useStyles, type Theme } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
}

export function Chip({ label, selected, onPress, role = 'checkbox' }: ChipProps) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected]}
    >
      {selected && <Icon name="checkmark" size={14} color="onAccent" />}
      <Text variant="bodySmall" color={selected ? 'onAccent' : 'text'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 2,
      maxWidth: '100%',
      minHeight: MIN_TOUCH_SIZE,
      paddingHorizontal: spacing.xl,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
    },
    // The padding shrinks by the width of the check mark, so a selection never reflows the row.
    selected: {
      paddingHorizontal: spacing.md,
      borderColor: colors.primary,
      backgroundColor: colors.primary,
    },
    label: { flexShrink: 1, fontWeight: '500' },
  });
