import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { Text, useAnnouncement } from '@/components/base';
import { useMessageStore } from '@/store';
import { MIN_TOUCH_SIZE, useStyles, type Theme } from '@/theme';

/** Clears the tab bar with its raised button, and a screen's footer. */
const BOTTOM_OFFSET = 84;

/** Shows the queued messages one at a time. */
export function MessageSnackbar() {
  const styles = useStyles(createStyles);
  const message = useMessageStore((state) => state.messages[0]);
  const dismissMessage = useMessageStore((state) => state.dismissMessage);
  useAnnouncement(message?.text);
  if (!message) return null;
  return (
    <Snackbar
      key={message.id}
      visible
      duration={message.action ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT}
      action={message.action && { ...message.action, contentStyle: styles.action }}
      onDismiss={() => dismissMessage(message.id)}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      <Text variant="bodySmall" color="white">
        {message.text}
      </Text>
    </Snackbar>
  );
}

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    wrapper: { bottom: BOTTOM_OFFSET },
    snackbar: { marginHorizontal: spacing.lg, borderRadius: radii.button },
    action: { minHeight: MIN_TOUCH_SIZE },
  });
