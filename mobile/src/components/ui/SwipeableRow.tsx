import { useRef, type ReactNode } from 'react';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useServices } from '../../services/context';
import { createThemedStyles, useTheme, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface SwipeAction {
  label: string;
  icon: IconName;
  color: ColorName;
  onTrigger: () => void;
}

interface SwipeableRowProps {
  leftAction: SwipeAction;
  rightAction: SwipeAction;
  children: ReactNode;
}

interface ActionPanelProps {
  action: SwipeAction;
  side: 'left' | 'right';
  progress: SharedValue<number>;
}

function ActionPanel({ action, side, progress }: ActionPanelProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, progress.get()) }));

  return (
    <Animated.View
      aria-hidden
      style={[styles.panel, styles[side], { backgroundColor: colors[action.color] }, fadeStyle]}
    >
      <Icon name={action.icon} color="onPrimary" />
      <Text variant="caption" weight="semibold" color="onPrimary" allowFontScaling={false}>
        {action.label}
      </Text>
    </Animated.View>
  );
}

/**
 * Triggers the revealed action on release and closes, so a recycled list row is never left open.
 * `children` must offer the same actions to screen readers.
 */
export function SwipeableRow({ leftAction, rightAction, children }: SwipeableRowProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  const swipeableRef = useRef<SwipeableMethods>(null);

  function handleRelease(direction: SwipeDirection) {
    const action = direction === SwipeDirection.RIGHT ? leftAction : rightAction;
    swipeableRef.current?.close();
    haptics.trigger('selection');
    action.onTrigger();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootFriction={6}
      onSwipeableWillOpen={handleRelease}
      renderLeftActions={(progress) => (
        <ActionPanel action={leftAction} side="left" progress={progress} />
      )}
      renderRightActions={(progress) => (
        <ActionPanel action={rightAction} side="right" progress={progress} />
      )}
      containerStyle={styles.container}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  container: { overflow: 'visible' },
  panel: {
    width: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.card,
  },
  left: { marginRight: spacing.sm },
  right: { marginLeft: spacing.sm },
}));
