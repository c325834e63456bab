import type { Dish, ScoreTerm } from '@dishvane/core';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/base';
import { useStyles, type Theme } from '@/theme';

import { DetailCard } from './DetailCard';

function formatPoints({ kind, points }: ScoreTerm): string {
  if (kind === 'base') return String(points);
  return points < 0 ? `−${-points}` : `+${points}`;
}

/** The full explanation, and the terms that add up to the score. */
export function ScoreCard({ dish }: { dish: Dish }) {
  const styles = useStyles(createStyles);
  return (
    <DetailCard title={`Why it scores ${dish.score}`}>
      <Text variant="bodySmall">{dish.explanation.join(' ')}</Text>
      <View style={styles.terms}>
        {dish.terms.map((term, index) => (
          <View key={index} accessible style={styles.term}>
            <Text variant="bodySmall" color="textSecondary" style={styles.label}>
              {term.label}
            </Text>
            <Text variant="bodySmall">{formatPoints(term)}</Text>
          </View>
        ))}
        <View accessible style={styles.term}>
          <Text variant="label" style={styles.label}>
            Your score
          </Text>
          <Text variant="label">{dish.score}</Text>
        </View>
      </View>
    </DetailCard>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    terms: {
      gap: spacing.xs,
      paddingTop: spacing.sm,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
    },
    term: { flexDirection: 'row', gap: spacing.lg },
    label: { flex: 1 },
  });
