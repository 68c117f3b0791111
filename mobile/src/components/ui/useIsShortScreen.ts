import { useSafeAreaFrame } from 'react-native-safe-area-context';

const SHORT_SCREEN_HEIGHT = 700;

/** Whether large illustrations should shrink to leave room for the screen's main action. */
export function useIsShortScreen(): boolean {
  return useSafeAreaFrame().height < SHORT_SCREEN_HEIGHT;
}
