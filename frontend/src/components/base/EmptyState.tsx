import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useStyles, type Theme } from '@/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** The window height, at a font scale of 1, below which the buttons need the icon's space. */
const MIN_HEIGHT_FOR_ICON = 600;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const styles = useStyles(createStyles);
  const { height, fontScale } = useWindowDimensions();
  const showsIcon = !children || height / fontScale >= MIN_HEIGHT_FOR_ICON;
  return (
    <View style={styles.container}>
      {showsIcon && <IconTile icon={icon} size={64} />}
      <Text role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text variant="bodySmall" color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.xxl,
      paddingHorizontal: spacing.lg,
    },
    title: { marginTop: spacing.sm },
    actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.lg },
  });
