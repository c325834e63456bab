import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useStyles, useTheme, type Theme } from '@/theme';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The outlined input that `TextField` and `SearchField` share. */
export function InputBox({
  invalid = false,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: InputBoxProps) {
  const { colors, isDark } = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const accentColor = invalid ? colors.danger : colors.primary;
  return (
    <View
      style={[
        styles.box,
        (isFocused || invalid) && { borderColor: accentColor },
        isFocused && { boxShadow: `0 0 0 1px ${accentColor}` },
      ]}
    >
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        aria-invalid={invalid}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.outline}
        cursorColor={colors.primary}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, style]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing, typography }: Theme) =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radii.input,
      backgroundColor: colors.surface,
    },
    leading: { paddingLeft: spacing.md },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 48,
      padding: spacing.md,
      fontSize: typography.body.fontSize,
      color: colors.text,
      // `box` draws the focus ring.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: { minHeight: 96, textAlignVertical: 'top' },
  });
