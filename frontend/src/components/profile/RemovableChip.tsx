import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '@/components/base';
import { MIN_TOUCH_SIZE, useStyles, type Theme } from '@/theme';

export function RemovableChip({ label, onRemove }: { label: string; onRemove: () => void }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable aria-label={`Remove ${label}`} onPress={onRemove} style={styles.chip}>
      <Text variant="label" tone="primary" style={styles.label}>
        {label}
      </Text>
      <Icon name="close" size={16} tone="primary" />
    </Touchable>
  );
}

const createStyles = ({ radii, spacing, tones }: Theme) =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      maxWidth: '100%',
      minHeight: MIN_TOUCH_SIZE,
      paddingVertical: spacing.xs,
      paddingLeft: spacing.lg,
      paddingRight: spacing.md,
      borderRadius: radii.sheet,
      backgroundColor: tones.primary.fill,
    },
    label: { flexShrink: 1 },
  });
