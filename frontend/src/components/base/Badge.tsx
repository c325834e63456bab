import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles, useTheme, type Theme, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** `dashed` marks an uncertain finding. */
  variant?: 'filled' | 'dashed';
}

export const Badge = memo(function Badge({
  label,
  tone = 'neutral',
  icon,
  variant = 'filled',
}: BadgeProps) {
  const { text, fill } = useTheme().tones[tone];
  const styles = useStyles(createStyles);
  const variantStyle =
    variant === 'dashed' ? [styles.dashed, { borderColor: text }] : { backgroundColor: fill };
  return (
    <View style={[styles.badge, variantStyle]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="captionStrong" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
});

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    badge: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      maxWidth: '100%',
      minHeight: 24,
      paddingVertical: 2,
      paddingHorizontal: spacing.sm,
      borderWidth: 1,
      borderColor: 'transparent',
      borderRadius: radii.button,
    },
    dashed: { borderStyle: 'dashed' },
    label: { flexShrink: 1 },
  });
