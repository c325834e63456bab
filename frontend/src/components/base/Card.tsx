import { StyleSheet, View, type ViewProps } from 'react-native';

import { useStyles, type Theme } from '@/theme';

import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** Makes the whole card a button. */
  onPress?: () => void;
  onPressIn?: () => void;
  disabled?: boolean;
}

export function Card({ onPress, onPressIn, disabled, style, ...props }: CardProps) {
  const styles = useStyles(createStyles);
  return onPress ? (
    <Touchable
      disabled={disabled}
      onPressIn={onPressIn}
      onPress={() => onPress()}
      style={[styles.card, style]}
      {...props}
    />
  ) : (
    <View style={[styles.card, style]} {...props} />
  );
}

const createStyles = ({ colors, radii, shadows, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      padding: spacing.lg,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
    },
  });
