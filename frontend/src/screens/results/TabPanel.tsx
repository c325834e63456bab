import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useValueAfterFrame } from '@/hooks/useValueAfterFrame';

/** Fills its parent. While hidden, it renders in the background and keeps its scroll offset. */
export function TabPanel({ isSelected, children }: { isSelected: boolean; children: ReactNode }) {
  const delayedChildren = useValueAfterFrame(children, null);
  return (
    <View
      collapsable={false}
      aria-hidden={!isSelected}
      style={[StyleSheet.absoluteFill, !isSelected && styles.hidden]}
    >
      {isSelected ? children : delayedChildren}
    </View>
  );
}

const styles = StyleSheet.create({
  // Not `display: 'none'`: iOS would discard the scroll view, and a browser measures rows as empty.
  hidden: {
    opacity: 0,
    pointerEvents: 'none',
    ...(Platform.OS === 'web' && { visibility: 'hidden' }),
  },
});
