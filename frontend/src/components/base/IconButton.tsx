import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, useStyles, type ColorName, type Theme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  variant?: 'plain' | 'outlined';
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = 24,
  variant = 'plain',
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'outlined' && styles.outlined,
        props.disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const createStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    button: {
      minWidth: MIN_TOUCH_SIZE,
      minHeight: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.button,
    },
    outlined: {
      minWidth: 52,
      minHeight: 52,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    disabled: { opacity: 0.4 },
  });
