import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';

/**
 * Calls `stop` when the screen loses focus or unmounts, and when the app leaves the foreground.
 * `stop` must be a stable reference.
 */
export function useStopWhenInactive(stop: () => void): void {
  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState !== 'active') {
          stop();
        }
      });
      return () => {
        subscription.remove();
        stop();
      };
    }, [stop]),
  );
}
