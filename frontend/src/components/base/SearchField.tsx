import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" color="textSecondary" />}
      trailing={
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={20}
          color="textSecondary"
          onPress={() => onChangeText('')}
          style={value === '' && styles.hidden}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
