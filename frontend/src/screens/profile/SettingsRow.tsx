import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable, type IconName } from '@/components/base';
import { useStyles, type Theme } from '@/theme';

interface SettingsRowProps {
  icon: IconName;
  label: string;
  value?: string;
  locked?: boolean;
  destructive?: boolean;
  onPress: () => void;
}

export function SettingsRow({
  icon,
  label,
  value,
  locked,
  destructive,
  onPress,
}: SettingsRowProps) {
  const styles = useStyles(createStyles);
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Icon name={icon} size={22} color={destructive ? 'danger' : 'primary'} />
      <View style={styles.text}>
        <Text variant="button" color={destructive ? 'danger' : 'text'}>
          {label}
        </Text>
        {value ? (
          <Text variant="bodySmall" color="textSecondary">
            {value}
          </Text>
        ) : null}
      </View>
      <Icon name={locked ? 'lock-closed' : 'chevron-forward'} size={18} color="outline" />
    </Touchable>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: 52,
      paddingVertical: spacing.md,
    },
    text: { flex: 1 },
  });
