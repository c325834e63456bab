import { useCallback, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { FieldScrollContext } from '@/components/base/FieldScrollContext';
import { useStyles, type Theme } from '@/theme';

/** Shown below a field where it fits, for the explanation that follows the field. */
const FIELD_BOTTOM_MARGIN = 96;

interface ScreenScrollViewProps {
  contentStyle: StyleProp<ViewStyle>;
  hasFooter: boolean;
  children: ReactNode;
}

/** Keeps the active field above the keyboard, and draws a divider where content is cut off. */
export function ScreenScrollView({ contentStyle, hasFooter, children }: ScreenScrollViewProps) {
  const styles = useStyles(createStyles);
  const viewportRef = useRef<View>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const activeFieldRef = useRef<View>(null);
  const metrics = useRef({ offset: 0, viewportHeight: Infinity, contentHeight: 0 }).current;
  const [isTopClipped, setIsTopClipped] = useState(false);
  const [isBottomClipped, setIsBottomClipped] = useState(false);

  function updateMetrics(changes: Partial<typeof metrics>) {
    const { offset, viewportHeight, contentHeight } = Object.assign(metrics, changes);
    setIsTopClipped(offset > 1);
    setIsBottomClipped(hasFooter && contentHeight - offset - viewportHeight > 1);
  }

  const scrollToField = useCallback(
    (field: View | null) => {
      activeFieldRef.current = field;
      field?.measureInWindow((_fieldX, fieldY, _fieldWidth, fieldHeight) =>
        viewportRef.current?.measureInWindow((_x, viewportY, _width, viewportHeight) => {
          const fieldTop = fieldY - viewportY;
          const overflow = fieldTop + fieldHeight + FIELD_BOTTOM_MARGIN - viewportHeight;
          const distance = Math.min(fieldTop, Math.max(0, overflow));
          if (distance !== 0) scrollViewRef.current?.scrollTo({ y: metrics.offset + distance });
        })
      );
    },
    [metrics]
  );

  return (
    <View
      ref={viewportRef}
      onLayout={({ nativeEvent: { layout } }) => {
        // The keyboard shrinks the viewport after the field has received the focus.
        if (layout.height < metrics.viewportHeight) scrollToField(activeFieldRef.current);
        updateMetrics({ viewportHeight: layout.height });
      }}
      style={[
        styles.viewport,
        isTopClipped && styles.topEdge,
        isBottomClipped && styles.bottomEdge,
      ]}
    >
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y })}
        onContentSizeChange={(_width, contentHeight) => updateMetrics({ contentHeight })}
        contentContainerStyle={contentStyle}
      >
        <FieldScrollContext value={scrollToField}>{children}</FieldScrollContext>
      </ScrollView>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    viewport: { flex: 1, borderTopWidth: 1, borderBottomWidth: 1, borderColor: 'transparent' },
    topEdge: { borderTopColor: colors.divider },
    bottomEdge: { borderBottomColor: colors.divider },
  });
