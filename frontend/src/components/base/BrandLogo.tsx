import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useStyles, useTheme, type Theme } from '@/theme';
import { TILE_RADIUS_RATIO, VANE_PATH, VANE_STROKE_WIDTH } from '@/theme/brandMark';

import { GradientFill } from './GradientFill';
import { Text } from './Text';

const MARK_SIZE = 30;

export function BrandLogo() {
  const { white } = useTheme().colors;
  const styles = useStyles(createStyles);
  return (
    <View style={styles.logo}>
      <View aria-hidden style={styles.mark}>
        <GradientFill borderRadius={MARK_SIZE * TILE_RADIUS_RATIO} />
        <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
          <Path
            d={VANE_PATH}
            fill={white}
            stroke={white}
            strokeWidth={VANE_STROKE_WIDTH}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <Text variant="title">Dishvane</Text>
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    logo: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    mark: { width: MARK_SIZE, height: MARK_SIZE },
  });
