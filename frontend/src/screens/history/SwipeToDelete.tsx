import { useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon, Text, Touchable } from '@/components/base';
import { Slot, SlotContext } from '@/components/layout/Slot';
import { useStyles, type Theme } from '@/theme';

const BUTTON_WIDTH = 76;
const OPEN_OFFSET = -88;
const ACTIVATION_DISTANCE = 12;
/** A release opens the row if its velocity would carry it past halfway within this time. */
const PROJECTION_SECONDS = 0.1;

interface SwipeToDeleteProps {
  /** The row closes when this changes, so that an open button never passes to another item. */
  itemId: string;
  onDelete: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Reveals a Delete button. The library's `Swipeable` is too slow to mount once per list row. */
export function SwipeToDelete({ itemId, onDelete, style, children }: SwipeToDeleteProps) {
  const styles = useStyles(createStyles);
  const [isRevealed, setIsRevealed] = useState(false);
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const { panGesture, closeRow } = useMemo(() => {
    const closeRow = () => {
      'worklet';
      offset.set(
        withTiming(0, undefined, (isFinished) => {
          if (isFinished) scheduleOnRN(setIsRevealed, false);
        })
      );
    };
    const panGesture = Gesture.Pan()
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onStart(() => scheduleOnRN(setIsRevealed, true))
      .onChange(({ changeX }) => offset.set(clamp(offset.get() + changeX, OPEN_OFFSET, 0)))
      .onEnd(({ velocityX }) => {
        const projectedOffset = offset.get() + velocityX * PROJECTION_SECONDS;
        if (projectedOffset < OPEN_OFFSET / 2) offset.set(withTiming(OPEN_OFFSET));
        else closeRow();
      });
    return { panGesture, closeRow };
  }, [offset]);

  useLayoutEffect(() => {
    offset.set(0);
    setIsRevealed(false);
  }, [itemId, offset]);

  return (
    <View style={style}>
      {isRevealed && (
        <Touchable onPress={onDelete} style={styles.deleteButton}>
          <Icon name="trash" size={22} color="onAccent" />
          <Text variant="captionStrong" color="onAccent" maxFontSizeMultiplier={1.4}>
            Delete
          </Text>
        </Touchable>
      )}
      <SlotContext value={children}>
        <GestureDetector gesture={panGesture} touchAction="pan-y">
          <Animated.View style={offsetStyle}>
            <Slot />
            {isRevealed && (
              <Pressable
                role="button"
                aria-label="Hide Delete"
                onPress={closeRow}
                style={StyleSheet.absoluteFill}
              />
            )}
          </Animated.View>
        </GestureDetector>
      </SlotContext>
    </View>
  );
}

const createStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    deleteButton: {
      position: 'absolute',
      top: 0,
      right: 0,
      bottom: 0,
      width: BUTTON_WIDTH,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.card,
      backgroundColor: colors.danger,
    },
  });
