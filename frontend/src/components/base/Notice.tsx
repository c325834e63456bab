import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles, useTheme, type Theme, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  primary: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'warning',
};

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  /** `alert` has the screen reader speak the notice when it appears. */
  role?: 'alert';
  children?: ReactNode;
}

export function Notice({ tone = 'neutral', icon, title, message, role, children }: NoticeProps) {
  const { softFill } = useTheme().tones[tone];
  const styles = useStyles(createStyles);
  useAnnouncement(role && [title, message].filter(Boolean).join('. '));
  return (
    <View role={role} style={[styles.notice, { backgroundColor: softFill }]}>
      <Icon name={icon ?? TONE_ICONS[tone]} tone={tone} />
      <View style={styles.content}>
        {title ? (
          <Text variant="button" tone={tone}>
            {title}
          </Text>
        ) : null}
        {message ? <Text variant="bodySmall">{message}</Text> : null}
        {children}
      </View>
    </View>
  );
}

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    notice: {
      flexDirection: 'row',
      gap: spacing.sm,
      padding: spacing.lg,
      borderRadius: radii.card,
    },
    content: { flex: 1, gap: spacing.xs },
  });
