import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const DEFAULT_REQUIRED_HEIGHT = 700;

/**
 * Whether a screen should use its compact layout to leave room for its main action.
 * `requiredHeight` is what the full layout needs at the default text size.
 */
export function useIsShortScreen(requiredHeight = DEFAULT_REQUIRED_HEIGHT): boolean {
  const { fontScale } = useWindowDimensions();
  // Text smaller than the default frees no room, because controls keep their minimum size.
  return useSafeAreaFrame().height < requiredHeight * Math.max(fontScale, 1);
}
