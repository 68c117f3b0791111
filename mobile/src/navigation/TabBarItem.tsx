import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { Text, Touchable } from '../components/ui';
import { createThemedStyles, useTheme } from '../theme';

const ICON_SIZE = 22;

interface TabBarItemProps {
  options: BottomTabNavigationOptions;
  isSelected: boolean;
  onPress: () => void;
}

/** Like a native tab, its label has a fixed size, and iOS enlarges it on a long press. */
export function TabBarItem({ options, isSelected, onPress }: TabBarItemProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { title, tabBarIcon, tabBarBadge, tabBarAccessibilityLabel } = options;
  const color = isSelected ? 'primary' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-label={tabBarAccessibilityLabel ?? title}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={onPress}
      style={styles.item}
    >
      <View style={styles.icon}>
        {isSelected && <View style={styles.selectionIndicator} />}
        <View>{tabBarIcon?.({ focused: isSelected, color: colors[color], size: ICON_SIZE })}</View>
        {tabBarBadge !== undefined && (
          <View style={styles.badge}>
            <Text weight="bold" color="onPrimary" allowFontScaling={false} style={styles.label}>
              {tabBarBadge}
            </Text>
          </View>
        )}
      </View>
      <Text
        weight={isSelected ? 'bold' : 'medium'}
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.label}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  item: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  icon: { width: 54, height: 32, alignItems: 'center', justifyContent: 'center' },
  selectionIndicator: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  badge: {
    position: 'absolute',
    top: -2,
    left: 34,
    minWidth: 16,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
  label: { fontSize: 11, lineHeight: 16, textAlign: 'center' },
}));
