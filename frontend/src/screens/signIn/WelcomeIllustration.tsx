import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, GradientFill, Icon, Ring, Text } from '@/components/base';
import { useStyles, useTheme, type Theme } from '@/theme';

const EXAMPLE_DISHES = [
  {
    name: 'Lubina a la plancha',
    finding: 'Grilled sea bass · Top pick',
    icon: 'checkmark-circle',
    score: 95,
    color: 'success',
    minWindowHeight: 0,
  },
  {
    name: 'Tarta de chocolate',
    finding: 'May have nuts · Ask staff',
    icon: 'help-circle',
    score: 60,
    color: 'warning',
    minWindowHeight: 780,
  },
  {
    name: 'Satay de pollo',
    finding: 'Usually has peanuts',
    icon: 'warning',
    score: 0,
    color: 'danger',
    minWindowHeight: 640,
  },
] as const;

/** A picture of scored dishes. Its text is decorative, so it ignores the font scale. */
export function WelcomeIllustration() {
  const { radii } = useTheme();
  const styles = useStyles(createStyles);
  const { height } = useWindowDimensions();
  const dishes = EXAMPLE_DISHES.filter(({ minWindowHeight }) => height >= minWindowHeight);
  return (
    <View aria-hidden style={styles.panel}>
      <GradientFill borderRadius={radii.sheet} />
      <View style={[styles.circle, styles.topCircle]} />
      <View style={[styles.circle, styles.bottomCircle]} />
      {dishes.map(({ name, finding, icon, score, color }, index) => (
        <Card key={name} style={[styles.card, index % 2 === 0 ? styles.evenCard : styles.oddCard]}>
          <View style={styles.text}>
            <Text variant="heading" allowFontScaling={false}>
              {name}
            </Text>
            <View style={styles.finding}>
              <Icon name={icon} size={14} color={color} />
              <Text variant="captionStrong" color={color} allowFontScaling={false}>
                {finding}
              </Text>
            </View>
          </View>
          <Ring value={score} label="Score" color={color} size={48} />
        </Card>
      ))}
    </View>
  );
}

const createStyles = ({ colors, radii, shadows, spacing }: Theme) =>
  StyleSheet.create({
    panel: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xl,
      padding: spacing.lg,
      borderRadius: radii.sheet,
      overflow: 'hidden',
    },
    circle: {
      position: 'absolute',
      width: 260,
      height: 260,
      borderWidth: 36,
      borderColor: colors.whiteOverlay,
      borderRadius: radii.pill,
      opacity: 0.5,
    },
    topCircle: { top: -110, right: -90 },
    bottomCircle: { bottom: -140, left: -100 },
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      width: '100%',
      maxWidth: 292,
      paddingVertical: spacing.md,
      boxShadow: shadows.primary,
    },
    evenCard: { transform: [{ rotate: '-2deg' }, { translateX: -spacing.xs }] },
    oddCard: { transform: [{ rotate: '1.5deg' }, { translateX: spacing.xs }] },
    text: { flex: 1, gap: spacing.xs },
    finding: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  });
