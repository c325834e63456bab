import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme, type ColorName } from '@/theme';

import { Text } from './Text';

const MAX_VALUE = 100;

interface RingProps {
  /** From 0 to 100. */
  value: number;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  size?: number;
}

export function Ring({ value, label, color = 'primary', size = 52 }: RingProps) {
  const stroke = useTheme().colors[color];
  const strokeWidth = Math.round(size / 11);
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, fill: 'none', stroke, strokeWidth };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={MAX_VALUE}
      aria-valuenow={value}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.arc}>
        <Circle {...circle} strokeOpacity={0.16} />
        {value > 0 && (
          <Circle
            {...circle}
            strokeLinecap="round"
            strokeDasharray={[(circumference * value) / MAX_VALUE, circumference]}
          />
        )}
      </Svg>
      <Text
        variant="title"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: size * 0.33, lineHeight: size * 0.42 }}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
