import type { DishSnapshot } from '@dishvane/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text, Touchable } from '@/components/base';
import { formatSubtitle } from '@/components/dish/dishText';
import { ScoreRing } from '@/components/dish/ScoreRing';
import { useCurrentSnapshot } from '@/store';
import { useStyles, type Theme } from '@/theme';

interface SavedCardProps {
  title: string;
  /** Null for an order that was added by hand. */
  snapshot: DishSnapshot | null;
  footerText: string;
  /** The buttons beside `footerText`. */
  children: ReactNode;
}

/** A favorite or an order, scored with today's allergies and restrictions. */
export function SavedCard({ title, snapshot, footerText, children }: SavedCardProps) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const dish = useCurrentSnapshot(snapshot)?.dish;
  const subtitle = dish && formatSubtitle(dish);
  const warningColor = dish?.verdict === 'avoid' ? 'danger' : 'warning';
  const hasExclusion = Boolean(dish?.exclusions.length);
  return (
    <Card style={styles.card}>
      {dish ? (
        <Touchable
          onPress={() =>
            navigation.navigate('DishDetail', { dishId: dish.id, scanId: dish.scanId })
          }
          style={styles.summary}
        >
          <View style={styles.text}>
            <Text variant="heading">{title}</Text>
            {subtitle !== '' && (
              <Text variant="bodySmall" color="textSecondary">
                {subtitle}
              </Text>
            )}
            <View style={styles.reason}>
              {hasExclusion && <Icon name="warning" size={18} color={warningColor} />}
              <Text
                variant={hasExclusion ? 'label' : 'bodySmall'}
                color={hasExclusion ? warningColor : 'text'}
                style={styles.text}
              >
                {dish.reason}
              </Text>
            </View>
          </View>
          <ScoreRing dish={dish} />
        </Touchable>
      ) : (
        <View style={styles.summary}>
          <View style={styles.text}>
            <Text variant="heading">{title}</Text>
            <Text variant="bodySmall" color="textSecondary">
              Added by you, so not checked for allergens.
            </Text>
          </View>
        </View>
      )}
      <View style={styles.footer}>
        <Text variant="bodySmall" color="textSecondary" style={styles.footerText}>
          {footerText}
        </Text>
        {children}
      </View>
    </Card>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    card: { marginVertical: spacing.md / 2, marginHorizontal: spacing.lg, padding: 0 },
    summary: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      gap: spacing.md,
      padding: spacing.lg,
    },
    text: { flex: 1 },
    reason: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.sm },
    footerText: { flex: 1, paddingVertical: spacing.md },
    footer: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.lg,
      paddingRight: spacing.sm,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
    },
  });
