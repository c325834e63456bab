import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, IconTile, Text } from '@/components/base';
import { useAccountStore } from '@/store';
import { useStyles, type Theme } from '@/theme';

export function AccountCard() {
  const styles = useStyles(createStyles);
  const user = useAccountStore((state) => state.user);
  const isPremium = useAccountStore((state) => state.tier === 'premium');
  if (!user) return null;
  return (
    <Card style={styles.card}>
      <IconTile icon="person" />
      <View style={styles.details}>
        <Text variant="button" numberOfLines={1} ellipsizeMode="middle" selectable>
          {user.email}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          Joined {format(user.createdAt, 'MMMM yyyy')}
        </Text>
        <View style={styles.tier}>
          {isPremium && user.premiumUntil ? (
            <Badge
              tone="primary"
              icon="sparkles"
              label={`Premium until ${format(user.premiumUntil, 'd MMM yyyy')}`}
            />
          ) : (
            <Badge label="Free plan" />
          )}
        </View>
      </View>
    </Card>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    details: { flex: 1 },
    tier: { flexDirection: 'row', marginTop: spacing.xs },
  });
