import { capitalize, isSoftDislike, SOFT_DISLIKE_PREFIX } from '@dishvane/core';
import { getFoodName } from '@dishvane/food-analysis/profile';
import { StyleSheet, View } from 'react-native';

import { ChipGroup, Text } from '@/components/base';
import { RemovableChip } from '@/components/profile/RemovableChip';
import { useAccountStore } from '@/store';
import { useStyles, type Theme } from '@/theme';

import { SettingsGroup } from './SettingsGroup';

export function LearnedDislikes() {
  const styles = useStyles(createStyles);
  const dislikes = useAccountStore((state) => state.profile.dislikes);
  const updateProfile = useAccountStore((state) => state.updateProfile);
  const softDislikes = dislikes.filter(isSoftDislike);
  return (
    <SettingsGroup title="Learned dislikes">
      <View style={styles.content}>
        <Text variant="bodySmall" color="textSecondary">
          {softDislikes.length > 0
            ? 'From the dishes you gave a thumbs-down. Dishes with these score a little lower.'
            : 'Give a dish a thumbs-down, and dishes like it score a little lower next time.'}
        </Text>
        {softDislikes.length > 0 && (
          <ChipGroup label="Learned dislikes">
            {softDislikes.map((softDislike) => (
              <RemovableChip
                key={softDislike}
                label={capitalize(getFoodName(softDislike.slice(SOFT_DISLIKE_PREFIX.length)))}
                onRemove={() =>
                  updateProfile({ dislikes: dislikes.filter((dislike) => dislike !== softDislike) })
                }
              />
            ))}
          </ChipGroup>
        )}
      </View>
    </SettingsGroup>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ content: { gap: spacing.md, paddingVertical: spacing.lg } });
