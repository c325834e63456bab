import { useField } from 'formik';
import { StyleSheet } from 'react-native';

import { Text, TextField } from '@/components/base';
import type { NumberFieldName } from '@/forms/profileForm';
import { useStyles, type Theme } from '@/theme';

interface NumberFieldProps {
  name: NumberFieldName;
  label: string;
  unit: string;
  hint?: string;
}

export function NumberField({ name, label, unit, hint }: NumberFieldProps) {
  const styles = useStyles(createStyles);
  const [field, meta, helpers] = useField<string>(name);
  return (
    <TextField
      label={label}
      hint={hint}
      error={meta.touched ? meta.error : null}
      value={field.value}
      onChangeText={(text) => void helpers.setValue(text)}
      onBlur={() => void helpers.setTouched(true)}
      inputMode="numeric"
      enterKeyHint="done"
      trailing={
        <Text color="textSecondary" style={styles.unit}>
          {unit}
        </Text>
      }
    />
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ unit: { paddingRight: spacing.md } });
