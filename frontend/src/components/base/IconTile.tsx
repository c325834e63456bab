import { StyleSheet, View } from 'react-native';

import { useStyles, type Theme } from '@/theme';

import { Icon, type IconName } from './Icon';

/** A decorative icon on a tinted, rounded square of side `size`. */
export function IconTile({ icon, size = 48 }: { icon: IconName; size?: number }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3 }]}>
      <Icon name={icon} size={size / 2} color="primary" />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.primarySoft },
  });
