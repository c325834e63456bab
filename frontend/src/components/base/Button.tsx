import { ActivityIndicator, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, useStyles, useTheme, type ColorName, type Theme } from '@/theme';

import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const CONTENT_COLORS = {
  primary: 'white',
  secondary: 'text',
  text: 'primary',
  danger: 'onAccent',
} satisfies Record<string, ColorName>;

interface ButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  /** Limits the label's font scale, for a button that shares a row of fixed width. */
  maxFontSizeMultiplier?: number;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  loading = false,
  maxFontSizeMultiplier,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const { colors, radii } = useTheme();
  const styles = useStyles(createStyles);
  const color = disabled ? 'textSecondary' : CONTENT_COLORS[variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isSmall && styles.small,
        variant !== 'text' && (disabled ? styles.disabled : styles[variant]),
        style,
      ]}
      {...props}
    >
      {variant === 'primary' && !disabled && <GradientFill borderRadius={radii.button} />}
      {loading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !loading && <Icon name={icon} size={isSmall ? 16 : 20} color={color} />}
      <Text
        variant={isSmall ? 'label' : 'button'}
        color={color}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      minHeight: 52,
      paddingVertical: spacing.sm,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.button,
    },
    small: { minHeight: MIN_TOUCH_SIZE, gap: spacing.xs, paddingHorizontal: spacing.md },
    primary: { backgroundColor: colors.brand },
    secondary: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
    danger: { backgroundColor: colors.danger },
    disabled: { backgroundColor: colors.surfaceMuted },
    label: { flexShrink: 1 },
  });
