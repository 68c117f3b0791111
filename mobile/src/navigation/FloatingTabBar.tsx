import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { Animated, Platform, View } from 'react-native';

import { createThemedStyles, useTheme } from '../theme';
import { TabBarItem } from './TabBarItem';

// iOS derives no trait from `tablist`, and Android rejects `tabbar`.
const BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export function FloatingTabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const bottomOffset = Math.max(insets.bottom, spacing.md);
  const tabOptions = state.routes.map((route) => descriptors[route.key]?.options);

  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.container, { paddingBottom: bottomOffset }]}
    >
      <View style={styles.contentMask} />
      <Animated.View
        accessibilityRole={BAR_ROLE}
        style={[styles.bar, tabOptions[state.index]?.tabBarStyle]}
      >
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;

          function handlePress() {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!isSelected && !event.defaultPrevented) {
              navigation.navigate(route.name, route.params);
            }
          }

          return (
            <TabBarItem
              key={route.key}
              options={tabOptions[index] ?? {}}
              isSelected={isSelected}
              onPress={handlePress}
            />
          );
        })}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  // Hides scrolling content below the bar, where it could be seen but not used.
  contentMask: {
    position: 'absolute',
    top: radii.tabBar,
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
  },
  bar: {
    flexDirection: 'row',
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.tabBar,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
