import { restaurantNameSchema, type Scan } from '@dishvane/core';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IconButton, Text, TextField, Touchable } from '@/components/base';
import { formatDishCount, getLanguageName, getRestaurantLabel } from '@/components/scan/scanLabels';
import { useScanStore } from '@/store';
import { MIN_TOUCH_SIZE, useStyles, type Theme } from '@/theme';

function formatSummary({ language, dishes }: Scan): string {
  const languageName = getLanguageName(language);
  return `${languageName ? `${languageName} menu` : 'Menu'} · ${formatDishCount(dishes.length)}`;
}

/** The restaurant name, which a tap turns into a text field, above the language and dish count. */
export const RestaurantTitle = memo(function RestaurantTitle({ scan }: { scan: Scan }) {
  const styles = useStyles(createStyles);
  const renameScan = useScanStore((state) => state.renameScan);
  const [draftName, setDraftName] = useState<string | null>(null);
  const savedName = scan.restaurantName ? getRestaurantLabel(scan.restaurantName) : '';

  if (draftName !== null) {
    const saveName = () => {
      if (draftName !== savedName) renameScan(scan.id, draftName);
      setDraftName(null);
    };
    return (
      <TextField
        label="Restaurant name"
        labelHidden
        placeholder="Restaurant name"
        value={draftName}
        onChangeText={setDraftName}
        onBlur={saveName}
        maxLength={restaurantNameSchema.maxLength ?? undefined}
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
        trailing={
          <IconButton icon="checkmark" label="Save name" color="primary" onPress={saveName} />
        }
      />
    );
  }

  const title = savedName || 'Add a name';
  return (
    <Touchable
      aria-label={`${title}, ${formatSummary(scan)}. Edit restaurant name`}
      onPress={() => setDraftName(savedName)}
      style={styles.title}
    >
      <View style={styles.nameRow}>
        <Text variant="title" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.name}>
          {title}
        </Text>
        <Icon name="pencil" size={16} color="textSecondary" />
      </View>
      <Text
        variant="bodySmall"
        color="textSecondary"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {formatSummary(scan)}
      </Text>
    </Touchable>
  );
});

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    title: { minHeight: MIN_TOUCH_SIZE },
    nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    name: { flexShrink: 1 },
  });
