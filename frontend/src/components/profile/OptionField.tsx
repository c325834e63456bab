import { useField } from 'formik';
import { StyleSheet, View } from 'react-native';

import { IconTile, RadioCard, Text } from '@/components/base';
import type { ProfileFormValues } from '@/forms/profileForm';
import { useStyles, type Theme } from '@/theme';

import type { ProfileOption } from './profileOptions';

type OptionFieldName = 'dietStyle' | 'goal' | 'eatOutFrequency' | 'strictness';

interface OptionFieldProps<Name extends OptionFieldName> {
  name: Name;
  /** The accessible name of the group. */
  label: string;
  options: Record<ProfileFormValues[Name], ProfileOption>;
}

/** A single-choice field of the profile form. */
export function OptionField<Name extends OptionFieldName>({
  name,
  label,
  options,
}: OptionFieldProps<Name>) {
  const styles = useStyles(createStyles);
  const [field, , helpers] = useField<string>(name);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {Object.entries<ProfileOption>(options).map(([value, option]) => (
        <RadioCard
          key={value}
          selected={value === field.value}
          onPress={() => void helpers.setValue(value)}
        >
          <IconTile icon={option.icon} size={40} />
          <View style={styles.text}>
            <Text variant="button">{option.label}</Text>
            <Text variant="bodySmall" color="textSecondary">
              {option.description}
            </Text>
          </View>
        </RadioCard>
      ))}
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ group: { gap: spacing.sm }, text: { flex: 1 } });
