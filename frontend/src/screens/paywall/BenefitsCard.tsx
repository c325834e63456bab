import { StyleSheet, View } from 'react-native';

import { GradientFill, Icon, Text } from '@/components/base';
import { useStyles, useTheme, type Theme } from '@/theme';

const BENEFITS = [
  { icon: 'infinite', title: 'Unlimited scans', detail: 'Photos and links, as many as you like' },
  { icon: 'flash', title: 'Faster analysis', detail: 'Your menus go first at busy times' },
  { icon: 'sparkles', title: 'Meal combinations', detail: 'Dishes that add up to your targets' },
  { icon: 'options', title: 'The full profile', detail: 'Macros, cuisines and strictness' },
] as const;

export function BenefitsCard() {
  const { radii } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.card}>
      <GradientFill borderRadius={radii.sheet} />
      {BENEFITS.map(({ icon, title, detail }) => (
        <View key={title} accessible style={styles.benefit}>
          <View style={styles.tile}>
            <Icon name={icon} color="white" />
          </View>
          <View style={styles.text}>
            <Text variant="button" color="white">
              {title}
            </Text>
            <Text variant="bodySmall" color="white">
              {detail}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ colors, radii, shadows, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      gap: spacing.md,
      padding: spacing.xl,
      borderRadius: radii.sheet,
      backgroundColor: colors.brand,
      boxShadow: shadows.primary,
    },
    benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    tile: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 40,
      height: 40,
      borderRadius: radii.button,
      backgroundColor: colors.whiteOverlay,
    },
    text: { flex: 1 },
  });
