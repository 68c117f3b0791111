import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../theme';

/** Padding that keeps scrolling content inside the gutters and clear of the tab bar or home bar. */
export function useScreenPadding() {
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);

  return {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: (tabBarHeight ?? insets.bottom) + spacing.md,
  };
}
