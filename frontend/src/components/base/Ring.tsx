import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, type CircleProps } from 'react-native-svg';

import { useTheme, type ColorName } from '@/theme';

import { Text } from './Text';

const MAX_VALUE = 100;
/** Lets most of the screen transition finish first. */
const ANIMATION_DELAY_MS = 150;
const ANIMATION_CONFIG = { duration: 500, easing: Easing.out(Easing.cubic) };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ArcProps extends CircleProps {
  /** The circumference. */
  strokeDasharray: number;
  strokeDashoffset: number;
}

/** Grows from length 0. With reduced motion, Reanimated jumps to the end. */
function AnimatedArc({ strokeDashoffset, ...props }: ArcProps) {
  const offset = useSharedValue(props.strokeDasharray);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: offset.get() }));
  useEffect(() => {
    offset.set(withDelay(ANIMATION_DELAY_MS, withTiming(strokeDashoffset, ANIMATION_CONFIG)));
  }, [offset, strokeDashoffset]);
  return <AnimatedCircle {...props} animatedProps={animatedProps} />;
}

interface RingProps {
  /** From 0 to 100. */
  value: number;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  size?: number;
  animated?: boolean;
}

export const Ring = memo(function Ring({
  value,
  label,
  color = 'primary',
  size = 52,
  animated,
}: RingProps) {
  const stroke = useTheme().colors[color];
  const strokeWidth = Math.round(size / 11);
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, fill: 'none', stroke, strokeWidth };
  const Arc = animated ? AnimatedArc : Circle;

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
          <Arc
            {...circle}
            strokeLinecap="round"
            strokeDasharray={circumference}
            strokeDashoffset={circumference * (1 - value / MAX_VALUE)}
          />
        )}
      </Svg>
      <Text
        variant="title"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: Math.round(size / 3), lineHeight: size * 0.42 }}
      >
        {value}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
