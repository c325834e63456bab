import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text } from '@/components/base';
import { useStyles, type Theme } from '@/theme';

interface ScreenHeaderProps {
  /** Large on a tab, and smaller beside a Back or Close button. */
  title?: string;
  onBack?: () => void;
  onClose?: () => void;
  /** Replaces `title`. */
  children?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, onBack, onClose, children, trailing }: ScreenHeaderProps) {
  const styles = useStyles(createStyles);
  const hasLeadingButton = Boolean(onBack ?? onClose);
  return (
    <View style={[styles.header, hasLeadingButton && styles.withLeadingButton]}>
      {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
      {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
      <View style={styles.content}>
        {children ??
          (title ? (
            <Text role="heading" variant={hasLeadingButton ? 'title' : 'display'}>
              {title}
            </Text>
          ) : null)}
      </View>
      {trailing}
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      minHeight: 56,
      paddingTop: spacing.sm,
      paddingHorizontal: spacing.lg,
    },
    withLeadingButton: { paddingLeft: spacing.xs },
    content: { flex: 1 },
  });
