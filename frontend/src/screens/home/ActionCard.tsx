import { StyleSheet, View } from 'react-native';

import { Card, GradientFill, Icon, IconTile, Text, type IconName } from '@/components/base';
import { useStyles, useTheme, type Theme } from '@/theme';

interface ActionCardProps {
  title: string;
  description: string;
  icon: IconName;
  variant: 'primary' | 'secondary';
  isOffline: boolean;
  onPress: () => void;
}

export function ActionCard({
  title,
  description,
  icon,
  variant,
  isOffline,
  onPress,
}: ActionCardProps) {
  const { radii } = useTheme();
  const styles = useStyles(createStyles);
  const isPrimary = variant === 'primary';
  const hasGradient = isPrimary && !isOffline;
  const descriptionColor = hasGradient ? 'white' : 'textSecondary';
  return (
    <Card
      disabled={isOffline}
      onPress={onPress}
      style={[
        styles.card,
        isPrimary && styles.primary,
        hasGradient && styles.gradient,
        isOffline && styles.disabled,
      ]}
    >
      {hasGradient && <GradientFill borderRadius={radii.sheet} />}
      <View style={styles.text}>
        <Text
          variant={isPrimary ? 'title' : 'heading'}
          color={isPrimary || isOffline ? descriptionColor : 'text'}
        >
          {title}
        </Text>
        <Text variant="bodySmall" color={descriptionColor}>
          {isOffline ? 'Needs a connection' : description}
        </Text>
      </View>
      {isPrimary || isOffline ? (
        <View
          style={[styles.tile, isPrimary && styles.primaryTile, hasGradient && styles.gradientTile]}
        >
          <Icon name={icon} size={isPrimary ? 28 : 24} color={hasGradient ? 'white' : 'outline'} />
        </View>
      ) : (
        <IconTile icon={icon} />
      )}
    </Card>
  );
}

const createStyles = ({ colors, radii, shadows, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.xl,
    },
    primary: { paddingVertical: spacing.xxl, borderRadius: radii.sheet },
    gradient: { backgroundColor: colors.brand, boxShadow: shadows.primary },
    disabled: { backgroundColor: colors.surfaceMuted, boxShadow: 'none' },
    text: { flex: 1, gap: 2 },
    tile: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 48,
      height: 48,
      borderRadius: radii.card,
    },
    primaryTile: { width: 56, height: 56 },
    gradientTile: { backgroundColor: colors.whiteOverlay },
  });
