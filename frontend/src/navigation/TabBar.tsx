import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import { selectionAsync } from 'expo-haptics';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable, type IconName } from '@/components/base';
import { useStyles, type Theme } from '@/theme';

import { ScanButton } from './ScanButton';
import type { TabParamList } from './types';

const TAB_ICONS = {
  Home: 'home',
  History: 'time',
  Saved: 'heart',
  Profile: 'person',
} as const satisfies Record<keyof TabParamList, IconName>;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles(createStyles);

  function selectTab({ key, name, params }: Route<string>) {
    void selectionAsync();
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name, params);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textSecondary';
          // BottomTabBarProps is not generic over the navigator's parameter list.
          const icon = TAB_ICONS[route.name as keyof TabParamList];
          return (
            <Fragment key={route.key}>
              {index === state.routes.length / 2 && <View style={styles.tab} />}
              <Touchable
                role="tab"
                aria-selected={isSelected}
                onPress={() => selectTab(route)}
                style={styles.tab}
              >
                <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
                <Text
                  variant={isSelected ? 'captionStrong' : 'caption'}
                  color={color}
                  maxFontSizeMultiplier={1.3}
                >
                  {route.name}
                </Text>
              </Touchable>
            </Fragment>
          );
        })}
      </View>
      <ScanButton />
    </View>
  );
}

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    bar: {
      borderTopWidth: 1,
      borderTopColor: colors.divider,
      backgroundColor: colors.surface,
      boxShadow: shadows.bar,
    },
    tabs: { flexDirection: 'row' },
    tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: 60 },
  });
