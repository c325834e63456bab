import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { TabScreenProps } from '@/navigation/types';

const PRELOAD_DELAY_MS = 300;

/** Mounts History in the background, after the calling tab has been painted. */
export function useHistoryPreload(): void {
  const navigation = useNavigation<TabScreenProps<'Home'>['navigation']>();
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => navigation.preload('History'), PRELOAD_DELAY_MS);
      return () => clearTimeout(timer);
    }, [navigation])
  );
}
