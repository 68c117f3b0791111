import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '../../theme';
import { ListItem, type ListItemProps } from './ListItem';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;
const UNCHECKED_THUMB_SCALE = 0.7;
const TOGGLE_TIMING = { duration: 160 };

interface SwitchRowProps extends Pick<
  ListItemProps,
  'title' | 'subtitle' | 'leading' | 'disabled'
> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the switch, so it has one touch target and one screen-reader element. */
export function SwitchRow({ value, onValueChange, ...itemProps }: SwitchRowProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, TOGGLE_TIMING) },
      { scale: withTiming(value ? 1 : UNCHECKED_THUMB_SCALE, TOGGLE_TIMING) },
    ],
  }));

  return (
    <ListItem
      {...itemProps}
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, value && styles.checkedThumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.textSecondary,
  },
  checkedThumb: { backgroundColor: colors.onPrimary },
}));
