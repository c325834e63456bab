import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useStyles, type Theme } from '@/theme';

interface SegmentedProgressProps {
  value: number;
  total: number;
  style: StyleProp<ViewStyle>;
}

/** A bar of `total` segments with `value` filled. Decorative: adjacent text states the value. */
export function SegmentedProgress({ value, total, style }: SegmentedProgressProps) {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={[styles.bar, style]}>
      {Array.from({ length: total }, (_, index) => (
        <View key={index} style={[styles.segment, index < value && styles.filled]} />
      ))}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    bar: { flexDirection: 'row', gap: spacing.xs },
    segment: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
    filled: { backgroundColor: colors.primary },
  });
