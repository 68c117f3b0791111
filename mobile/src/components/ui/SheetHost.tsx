import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { createThemedStyles } from '../../theme';
import { SheetPanel } from './SheetPanel';
import { useSheetStore } from './sheetStore';

/** Draws the newest open `BottomSheet` over `children`, and hides them from screen readers. */
export function SheetHost({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const sheets = [...useSheetStore((state) => state.sheets)];
  const hasOpenSheet = sheets.length > 0;

  return (
    <View style={styles.host}>
      {/* Without `collapsable`, toggling `aria-hidden` would reparent the native screens. */}
      <View aria-hidden={hasOpenSheet} collapsable={false} style={styles.content}>
        {children}
      </View>
      {hasOpenSheet && (
        <Animated.View
          entering={FadeIn}
          exiting={FadeOut}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
      )}
      {sheets.map(([sheetId, content], index) => (
        <SheetPanel key={sheetId} isActive={index === sheets.length - 1} {...content} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  host: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
  backdrop: { backgroundColor: colors.backdrop },
}));
