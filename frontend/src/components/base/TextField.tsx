import { use, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles, type Theme } from '@/theme';

import { FieldScrollContext } from './FieldScrollContext';
import { InputBox, type InputBoxProps } from './InputBox';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface TextFieldProps extends Omit<InputBoxProps, 'invalid'> {
  label: string;
  /** Keeps `label` as the accessible name only, for a field under its own heading. */
  labelHidden?: boolean;
  /** Replaces `hint` while it is set. */
  error?: string | null;
  hint?: string;
}

export function TextField({ label, labelHidden, error, hint, ...props }: TextFieldProps) {
  const styles = useStyles(createStyles);
  const fieldRef = useRef<View>(null);
  const scrollToField = use(FieldScrollContext);
  useAnnouncement(error);
  useEffect(() => {
    if (error) scrollToField?.(fieldRef.current);
  }, [error, scrollToField]);
  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      {!labelHidden && (
        <Text aria-hidden variant="label">
          {label}
        </Text>
      )}
      <InputBox
        aria-label={label}
        invalid={Boolean(error)}
        {...props}
        onFocus={(event) => {
          scrollToField?.(fieldRef.current);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          scrollToField?.(null);
          props.onBlur?.(event);
        }}
      />
      {error ? (
        <Text role="alert" variant="bodySmall" color="danger">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const createStyles = ({ spacing }: Theme) => StyleSheet.create({ field: { gap: spacing.sm } });
