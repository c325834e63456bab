import { openBrowserAsync } from 'expo-web-browser';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/base';
import { useStores } from '@/store';

const LINKS = [
  { name: 'terms', label: 'Terms of use' },
  { name: 'privacy', label: 'Privacy policy' },
] as const;

export function LegalLinks() {
  const { legalUrls } = useStores();
  return (
    <View style={styles.row}>
      {LINKS.map(({ name, label }) => (
        <Button
          key={name}
          role="link"
          label={label}
          variant="text"
          size="small"
          onPress={() => void openBrowserAsync(legalUrls[name])}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
