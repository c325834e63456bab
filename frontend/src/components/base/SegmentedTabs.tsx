import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, useStyles, type Theme } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedTabsProps<Value extends string> {
  tabs: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: SegmentedTabsProps<Value>) {
  const styles = useStyles(createStyles);
  return (
    <View role="tablist" style={styles.track}>
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={styles.tab}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? 'primary' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={1.4}
              >
                {tab.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const SEGMENT_INSET = 3;

const createStyles = ({ colors, radii, shadows, spacing }: Theme) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      borderRadius: radii.button,
      backgroundColor: colors.surfaceMuted,
    },
    tab: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: SEGMENT_INSET },
    segment: {
      flexGrow: 1,
      justifyContent: 'center',
      padding: spacing.xs,
      borderRadius: radii.button - SEGMENT_INSET,
    },
    selected: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.card },
  });
