import { useEffect } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../services/context';
import { createThemedStyles } from '../../theme';
import { useHasOpenSheet } from './sheetStore';
import { Toast } from './Toast';
import { hideToast, useToastStore } from './toastStore';

const TOAST_DURATION_MS = 4500;
/** Clears both the tab bar and a pinned footer button. */
const BOTTOM_CLEARANCE = 88;

/** Displays the toasts of `showToast`. Mount it once, after `SheetHost`. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { haptics } = useServices();
  const toast = useToastStore((state) => state.toast);
  const hasOpenSheet = useHasOpenSheet();

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.kind !== 'info') {
      haptics.trigger(toast.kind);
    }
    const timeoutId = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast, haptics]);

  // The store outlives the host, so a remounted host would show the last toast again.
  useEffect(() => hideToast, []);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.host}>
      <View
        style={[
          styles.safeArea,
          hasOpenSheet && styles.aboveSheet,
          { marginTop: insets.top, marginBottom: insets.bottom },
        ]}
      >
        {toast && <Toast {...toast} />}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  host: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  safeArea: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingTop: spacing.sm,
    paddingBottom: BOTTOM_CLEARANCE,
    paddingHorizontal: spacing.gutter,
  },
  aboveSheet: { justifyContent: 'flex-start' },
}));
