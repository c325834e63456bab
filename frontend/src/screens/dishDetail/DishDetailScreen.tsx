import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/base';
import { formatSubtitle } from '@/components/dish/dishText';
import { FavoriteButton } from '@/components/dish/FavoriteButton';
import { formatMenuName } from '@/components/dish/formatMenuName';
import { ScoreRing } from '@/components/dish/ScoreRing';
import { Deferred, Screen, ScreenHeader } from '@/components/layout';
import { UnavailableScreen } from '@/components/layout/UnavailableScreen';
import type { MainScreenProps } from '@/navigation/types';
import { useDishSnapshot } from '@/store';
import { useStyles, type Theme } from '@/theme';

import { AllergenCard } from './AllergenCard';
import { DetailCard } from './DetailCard';
import { DishActions } from './DishActions';
import { NutritionCard } from './NutritionCard';
import { ScoreCard } from './ScoreCard';
import { StaffCard } from './StaffCard';
import { Warnings } from './Warnings';

export function DishDetailScreen({ navigation, route }: MainScreenProps<'DishDetail'>) {
  const styles = useStyles(createStyles);
  const result = useDishSnapshot(route.params);
  const goBack = () => navigation.goBack();
  if (result.status !== 'ready') {
    return <UnavailableScreen status={result.status} recordName="dish" onBack={goBack} />;
  }

  const { snapshot } = result;
  const { dish } = snapshot;
  const { summary } = dish.analysis;
  const subtitle = formatSubtitle(dish);
  return (
    <Screen
      header={<ScreenHeader onBack={goBack} trailing={<FavoriteButton snapshot={snapshot} />} />}
      footer={<DishActions snapshot={snapshot} />}
      contentStyle={styles.content}
    >
      <View style={styles.summary}>
        <View style={styles.names}>
          <Text role="heading" variant="display" style={styles.name}>
            {formatMenuName(dish.name)}
          </Text>
          {subtitle !== '' && (
            <Text variant="bodySmall" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </View>
        <ScoreRing dish={dish} size={68} animated />
      </View>
      <Warnings dish={dish} />
      {summary !== null && <Text variant="bodySmall">{summary}</Text>}
      {dish.description !== '' && (
        <Text variant="bodySmall" color="textSecondary">
          <Text variant="label">On the menu: </Text>
          {dish.description}
        </Text>
      )}
      {dish.exclusions.length === 0 && <ScoreCard dish={dish} />}
      {dish.tips.length > 0 && (
        <DetailCard title="When you order" icon="bulb-outline">
          {dish.tips.map((tip) => (
            <Text key={tip} variant="bodySmall">
              {tip}
            </Text>
          ))}
        </DetailCard>
      )}
      <AllergenCard snapshot={snapshot} />
      <NutritionCard dish={dish} />
      <Deferred>
        <StaffCard snapshot={snapshot} />
        {dish.exclusions.length > 0 && <ScoreCard dish={dish} />}
      </Deferred>
    </Screen>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    content: { paddingTop: 0 },
    summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    names: { flex: 1, gap: spacing.xs },
    name: { fontSize: 24, lineHeight: 30 },
  });
