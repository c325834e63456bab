import { useRef } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { Icon, Text, Touchable } from '@/components/base';
import { usePageStore } from '@/store';
import { MIN_TOUCH_SIZE, useStyles, type Theme } from '@/theme';

export const THUMBNAIL_SIZE = { width: 52, height: 68 };
/** The space around the photo into which the remove button extends. */
const REMOVE_BUTTON_OVERHANG = 20;
const SLOT_WIDTH = THUMBNAIL_SIZE.width + REMOVE_BUTTON_OVERHANG;
const MIN_DRAG_DISTANCE = 8;

const MOVE_ACTIONS = [
  { name: 'moveEarlier', label: 'Move earlier' },
  { name: 'moveLater', label: 'Move later' },
];

interface PageThumbnailProps {
  uri: string;
  index: number;
  onPreview: () => void;
}

export function PageThumbnail({ uri, index, onPreview }: PageThumbnailProps) {
  const styles = useStyles(createStyles);
  const movePage = usePageStore((state) => state.movePage);
  const removePage = usePageStore((state) => state.removePage);
  const dragOffset = useSharedValue(0);
  /** The thumbnail follows the finger, so the release of a drag would also count as a press. */
  const wasDraggedRef = useRef(false);
  const pageNumber = index + 1;

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE])
    .onBegin(() => {
      wasDraggedRef.current = false;
    })
    .onUpdate(({ translationX }) => {
      wasDraggedRef.current = true;
      dragOffset.set(translationX);
    })
    .onEnd(({ translationX }) => movePage(uri, index + Math.round(translationX / SLOT_WIDTH)))
    .onFinalize(() => dragOffset.set(0));
  const dragStyle = useAnimatedStyle(() => {
    const isDragging = dragOffset.get() !== 0;
    return {
      zIndex: isDragging ? 1 : 0,
      transform: [{ translateX: dragOffset.get() }, { scale: isDragging ? 1.1 : 1 }],
    };
  });

  return (
    <Animated.View style={[styles.slot, dragStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <Touchable
            aria-label={`Preview page ${pageNumber}`}
            accessibilityActions={MOVE_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              movePage(uri, index + (nativeEvent.actionName === 'moveEarlier' ? -1 : 1))
            }
            onPress={() => wasDraggedRef.current || onPreview()}
          >
            <Image source={{ uri }} style={styles.photo} />
            <View style={styles.number}>
              <Text variant="captionStrong" color="white" allowFontScaling={false}>
                {pageNumber}
              </Text>
            </View>
          </Touchable>
        </View>
      </GestureDetector>
      <Touchable
        aria-label={`Remove page ${pageNumber}`}
        onPress={() => removePage(uri)}
        style={styles.removeButton}
      >
        <View style={styles.removeIcon}>
          <Icon name="close" size={14} color="white" />
        </View>
      </Touchable>
    </Animated.View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    slot: { paddingTop: REMOVE_BUTTON_OVERHANG, paddingRight: REMOVE_BUTTON_OVERHANG },
    photo: { ...THUMBNAIL_SIZE, borderRadius: radii.input },
    number: {
      position: 'absolute',
      left: spacing.xs,
      bottom: spacing.xs,
      minWidth: 18,
      alignItems: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.brand,
    },
    removeButton: {
      position: 'absolute',
      top: 0,
      right: 0,
      width: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
    },
    removeIcon: {
      padding: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: colors.inverseSurface,
    },
  });
