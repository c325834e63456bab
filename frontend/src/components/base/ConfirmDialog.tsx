import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { ThemeProvider, useStyles, useTheme, type Theme } from '@/theme';

import { Button } from './Button';
import { Notice } from './Notice';
import { Text } from './Text';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** While true, the dialog cannot be dismissed. */
  loading?: boolean;
  error?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = false,
  loading = false,
  error,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { isDark } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <Portal>
      {/* A portal drops the context of a nested ThemeProvider, such as the camera's. */}
      <ThemeProvider mode={isDark ? 'dark' : 'light'}>
        <Modal
          visible={visible}
          dismissable={!loading}
          onDismiss={onCancel}
          overlayAccessibilityLabel="Dismiss dialog"
          contentContainerStyle={styles.surface}
        >
          <ScrollView role="dialog" aria-label={title} contentContainerStyle={styles.content}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text color="textSecondary">{message}</Text>
            {error ? <Notice role="alert" tone="danger" message={error} /> : null}
            <View style={styles.actions}>
              <Button
                label={confirmLabel}
                variant={destructive ? 'danger' : 'primary'}
                loading={loading}
                onPress={onConfirm}
              />
              <Button
                label={cancelLabel}
                variant="secondary"
                disabled={loading}
                onPress={onCancel}
              />
            </View>
          </ScrollView>
        </Modal>
      </ThemeProvider>
    </Portal>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    surface: {
      alignSelf: 'center',
      width: '88%',
      maxWidth: 400,
      maxHeight: '90%',
      borderRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    content: { gap: spacing.md, padding: spacing.xxl },
    actions: { gap: spacing.sm, marginTop: spacing.sm },
  });
