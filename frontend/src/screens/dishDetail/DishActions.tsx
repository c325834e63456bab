import type { DishSnapshot, FeedbackValue } from '@dishvane/core';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '@/components/base';
import { formatMenuName } from '@/components/dish/formatMenuName';
import { useMessageStore, useSavedStore } from '@/store';
import { useStyles, type Theme } from '@/theme';

const MAX_FONT_SCALE = 1.4;
const FEEDBACK_MESSAGES: Record<FeedbackValue, string> = {
  up: 'Got it. Dishes like this will rank higher.',
  down: 'Got it. Dishes like this will score lower.',
};

export function DishActions({ snapshot }: { snapshot: DishSnapshot }) {
  const { dish, restaurantName } = snapshot;
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const showMessage = useMessageStore((state) => state.showMessage);
  const dismissMessage = useMessageStore((state) => state.dismissMessage);
  const voteMessageIdRef = useRef<number>(null);
  const setFeedback = useSavedStore((state) => state.setFeedback);
  const addOrder = useSavedStore((state) => state.addOrder);
  const vote = useSavedStore((state) => state.feedback[dish.id]?.value);
  const isOrdered = useSavedStore((state) =>
    Object.values(state.orders).some((order) => order.snapshot?.dish.id === dish.id)
  );

  const toggleVote = (value: FeedbackValue) => {
    setFeedback(dish, value === vote ? null : value);
    if (voteMessageIdRef.current !== null) dismissMessage(voteMessageIdRef.current);
    if (value !== vote && dish.isRecognized)
      voteMessageIdRef.current = showMessage({ text: FEEDBACK_MESSAGES[value] });
  };

  return (
    <View style={styles.actions}>
      {(['up', 'down'] as const).map((value) => (
        <IconButton
          key={value}
          icon={value === vote ? `thumbs-${value}` : `thumbs-${value}-outline`}
          label={`Thumbs ${value}`}
          role="checkbox"
          aria-checked={value === vote}
          color={value === vote ? 'primary' : 'text'}
          variant="outlined"
          onPress={() => toggleVote(value)}
        />
      ))}
      {isOrdered ? (
        <Button
          label="In My Orders"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          icon="checkmark"
          variant="secondary"
          onPress={() =>
            navigation.navigate(
              'Tabs',
              { screen: 'Saved', params: { tab: 'orders' } },
              { pop: true }
            )
          }
          style={styles.orderButton}
        />
      ) : (
        <Button
          label="Add to My Orders"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onPress={() =>
            addOrder(
              {
                dishName: formatMenuName(dish.name),
                restaurantName: restaurantName ?? '',
                note: '',
              },
              snapshot
            )
          }
          style={styles.orderButton}
        />
      )}
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    actions: { flexDirection: 'row', gap: spacing.sm },
    orderButton: { flex: 1, paddingHorizontal: spacing.sm },
  });
